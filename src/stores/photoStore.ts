import PQueue from 'p-queue'
import { createStore } from 'zustand/vanilla'
import { deleteJsonFile, writeJsonFile } from '../db/jsonFile'
import {
    createPhotoTable,
    NO_CHANGE,
    type PhotoChange,
    type PhotoTransform,
} from '../db/photoTable'
import type { Photo } from '../domain/photo'
import type { PhotoLibrary } from '../domain/photoLibrary'
import { getSidecarPath, type PhotoName } from '../domain/storagePaths'
import type { Services } from '../services/services'
import type { ReadonlyStore } from './persistedStore'
import { createPhotoIndex } from './photoIndex'

/** Bounds the new records that the subscribers' selectors filter in one task. */
const MAX_SHARDS_PER_NOTIFICATION = 16

/** The state changes only after the write has succeeded. A change that spans shards is atomic per shard. */
export interface PhotoStore extends ReadonlyStore<PhotoLibrary> {
    readonly loadNewestShard: () => Promise<void>
    /** The first call starts loading the older shards, one per task. */
    readonly waitForAllShards: () => Promise<void>
    readonly getPhoto: (id: string) => Photo | undefined
    /** The records of `ids`, in that order. Unknown ids are skipped. */
    readonly loadPhotos: (ids: readonly string[]) => Promise<Photo[]>
    /** Counts the loaded records with this name, ignoring case and including the recycle bin. */
    readonly countPhotosNamed: (name: PhotoName) => number
    readonly getDamagedShardKeys: () => readonly string[]
    /** Rejects if an id already exists. */
    readonly addPhotos: (photos: readonly Photo[]) => Promise<void>
    /** `updatePhoto` receives the latest record, and returns it to skip the write. Unknown ids are skipped. */
    readonly updatePhotos: (
        ids: readonly string[],
        updatePhoto: (photo: Photo) => Photo,
    ) => Promise<void>
    /** Removes records and sidecars, but no image. */
    readonly removePhotos: (ids: readonly string[]) => Promise<void>
    /** Rewrites the sidecar from the current record. Every change already does this. */
    readonly writeSidecar: (id: string) => Promise<void>
}

export function createPhotoStore(
    services: Pick<Services, 'keyValueStorage' | 'fileSystem' | 'logger'>,
): PhotoStore {
    const { fileSystem, logger } = services
    const { setState, ...store } = createStore<PhotoLibrary>(() => ({
        days: [],
        isFullyLoaded: false,
    }))
    const table = createPhotoTable(services)
    const photoIndex = createPhotoIndex()
    const sidecarQueue = new PQueue({ concurrency: 1 })
    let olderShardIndices: readonly number[] | null = null
    let olderShardsLoad: Promise<void> | null = null

    async function loadNewestShard(): Promise<void> {
        const [newestIndex, ...olderIndices] = await table.openTable()
        if (newestIndex !== undefined) {
            photoIndex.applyChange(await table.loadShard(newestIndex))
        }
        olderShardIndices = olderIndices
        setState({
            days: photoIndex.getDays(),
            isFullyLoaded: olderIndices.length === 0,
        })
    }

    async function loadShards(shardIndices: readonly number[]): Promise<void> {
        // The interval doubles at first, so that the newest photos appear early.
        let nextNotificationCount = 1
        for (const [loadIndex, shardIndex] of shardIndices.entries()) {
            photoIndex.applyChange(await table.loadShard(shardIndex))
            if (loadIndex + 1 === nextNotificationCount) {
                nextNotificationCount += Math.min(
                    nextNotificationCount,
                    MAX_SHARDS_PER_NOTIFICATION,
                )
                setState({ days: photoIndex.getDays() })
            }
        }
        if (!store.getState().isFullyLoaded) {
            setState({ days: photoIndex.getDays(), isFullyLoaded: true })
        }
    }

    async function waitForAllShards(): Promise<void> {
        if (!olderShardIndices) {
            throw new Error(
                'waitForAllShards was called before loadNewestShard',
            )
        }
        olderShardsLoad ??= loadShards(olderShardIndices)
        await olderShardsLoad
    }

    async function loadPhotos(ids: readonly string[]): Promise<Photo[]> {
        if (!ids.every((id) => photoIndex.getPhoto(id))) {
            await waitForAllShards()
        }
        return ids.flatMap((id) => photoIndex.getPhoto(id) ?? [])
    }

    function writeSidecar(id: string): Promise<void> {
        return sidecarQueue.add(async () => {
            const photo = photoIndex.getPhoto(id)
            if (photo) {
                await writeJsonFile(fileSystem, getSidecarPath(id), photo)
            }
        })
    }

    /** Publishes the changes that `writeShards` reports, also if it then fails, and mirrors them to sidecars. */
    async function commitChanges(
        writeShards: (onChange: (change: PhotoChange) => void) => Promise<void>,
    ): Promise<void> {
        const changes: PhotoChange[] = []
        try {
            await writeShards((change) => {
                photoIndex.applyChange(change)
                changes.push(change)
            })
        } finally {
            if (changes.some((change) => change !== NO_CHANGE)) {
                setState({ days: photoIndex.getDays() })
            }
            for (const { id } of changes.flatMap(({ added }) => added)) {
                // The shard is authoritative, so a failed sidecar does not fail the change.
                await writeSidecar(id).catch(logger.logError)
            }
        }
    }

    function addPhotos(photos: readonly Photo[]): Promise<void> {
        return commitChanges(async (onChange) => {
            let addedCount = 0
            while (addedCount < photos.length) {
                const change = await table.appendPhotos(
                    photos.slice(addedCount),
                )
                addedCount += change.added.length
                onChange(change)
            }
        })
    }

    async function transformPhotos(
        ids: readonly string[],
        transformPhoto: PhotoTransform,
    ): Promise<void> {
        await loadPhotos(ids)
        const idSet = new Set(ids)
        await commitChanges(async (onChange) => {
            for (const shardIndex of table.getShardIndices(ids)) {
                onChange(
                    await table.transformShard(shardIndex, (photo) =>
                        idSet.has(photo.id) ? transformPhoto(photo) : photo,
                    ),
                )
            }
        })
    }

    async function removePhotos(ids: readonly string[]): Promise<void> {
        await sidecarQueue.add(() => {
            for (const id of ids) {
                deleteJsonFile(fileSystem, getSidecarPath(id))
            }
        })
        await transformPhotos(ids, () => null)
    }

    return {
        ...store,
        loadNewestShard,
        waitForAllShards,
        getPhoto: photoIndex.getPhoto,
        loadPhotos,
        countPhotosNamed: photoIndex.countPhotosNamed,
        getDamagedShardKeys: table.getDamagedKeys,
        addPhotos,
        updatePhotos: transformPhotos,
        removePhotos,
        writeSidecar,
    }
}
