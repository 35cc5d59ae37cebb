import type { PhotoChange } from '../db/photoTable'
import type { Photo } from '../domain/photo'
import type { PhotoDay } from '../domain/photoLibrary'
import { getCollisionKey, type PhotoName } from '../domain/storagePaths'

/** In-memory lookups over the loaded records. A change costs time in the size of the affected days only. */
interface PhotoIndex {
    readonly applyChange: (change: PhotoChange) => void
    readonly getPhoto: (id: string) => Photo | undefined
    readonly countPhotosNamed: (name: PhotoName) => number
    /** Newest first. */
    readonly getDays: () => readonly PhotoDay[]
}

/** The first index at which `isBefore` is false, in `items` that are partitioned by it. */
function findPartitionIndex<Item>(
    items: readonly Item[],
    isBefore: (item: Item) => boolean,
): number {
    let low = 0
    let high = items.length
    while (low < high) {
        const middle = Math.floor((low + high) / 2)
        if (isBefore(items[middle] as Item)) {
            low = middle + 1
        } else {
            high = middle
        }
    }
    return low
}

/** Applies the part of `change` that concerns `day`. An updated record keeps its index among equal times. */
function getChangedPhotos(day: PhotoDay, change: PhotoChange): Photo[] {
    const removed = new Set(change.removed)
    const addedById = new Map(
        change.added
            .filter((photo) => photo.localDate === day.localDate)
            .map((photo) => [photo.id, photo]),
    )

    const photos: Photo[] = []
    for (const photo of day.photos) {
        const replacement = addedById.get(photo.id)
        if (replacement?.capturedAt === photo.capturedAt) {
            photos.push(replacement)
            addedById.delete(photo.id)
        } else if (!removed.has(photo)) {
            photos.push(photo)
        }
    }
    for (const photo of addedById.values()) {
        const index = findPartitionIndex(
            photos,
            ({ capturedAt }) => capturedAt > photo.capturedAt,
        )
        photos.splice(index, 0, photo)
    }
    return photos
}

export function createPhotoIndex(): PhotoIndex {
    const photosById = new Map<string, Photo>()
    const photoCountsByName = new Map<string, number>()
    const days: PhotoDay[] = []

    function adjustNameCount(photo: Photo, difference: number): void {
        const key = getCollisionKey(photo)
        photoCountsByName.set(
            key,
            (photoCountsByName.get(key) ?? 0) + difference,
        )
    }

    function updateDay(localDate: string, change: PhotoChange): void {
        const index = findPartitionIndex(
            days,
            (day) => day.localDate > localDate,
        )
        const day = days[index]?.localDate === localDate ? days[index] : null
        const photos = getChangedPhotos(
            day ?? { localDate, photos: [] },
            change,
        )
        const replacements = photos.length > 0 ? [{ localDate, photos }] : []
        days.splice(index, day ? 1 : 0, ...replacements)
    }

    function applyChange(change: PhotoChange): void {
        const localDates = new Set<string>()
        for (const photo of change.removed) {
            photosById.delete(photo.id)
            adjustNameCount(photo, -1)
            localDates.add(photo.localDate)
        }
        for (const photo of change.added) {
            photosById.set(photo.id, photo)
            adjustNameCount(photo, 1)
            localDates.add(photo.localDate)
        }
        for (const localDate of localDates) {
            updateDay(localDate, change)
        }
    }

    return {
        applyChange,
        getPhoto: (id) => photosById.get(id),
        countPhotosNamed: (name) =>
            photoCountsByName.get(getCollisionKey(name)) ?? 0,
        getDays: () => days.slice(),
    }
}
