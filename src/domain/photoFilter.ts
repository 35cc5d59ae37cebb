import { isAwaitingScan, type Photo } from './photo'
import { memoizeByIdentity } from './memoize'
import type { PhotoDay } from './photoLibrary'
import { parseSearchTerms, searchPhotoDay } from './photoSearch'

export const PHOTO_CATEGORIES = ['all', 'pending', 'imported'] as const

export type PhotoCategory = (typeof PHOTO_CATEGORIES)[number]

/** An absent field does not restrict. Photos in the recycle bin never match. */
export interface PhotoFilter {
    readonly category?: PhotoCategory
    readonly projectName?: string
    readonly directoryName?: string
    readonly query?: string
}

export interface PhotoSection {
    /** `YYYY-MM-DD`, or `null` for the undated section. */
    readonly date: string | null
    readonly photos: readonly Photo[]
}

/** Returns the matching photos of a day. */
export type DayFilter = (day: PhotoDay) => readonly Photo[]

/** The result is cached per day, so a library change re-filters only the changed day. */
export function createDayFilter({
    category,
    projectName,
    directoryName,
    query = '',
}: PhotoFilter): DayFilter {
    const terms = parseSearchTerms(query)
    const isMatch = (photo: Photo): boolean =>
        photo.deletedAt === null &&
        (category !== 'pending' || isAwaitingScan(photo)) &&
        (category !== 'imported' || photo.source === 'imported') &&
        (projectName === undefined || photo.projectName === projectName) &&
        (directoryName === undefined || photo.directoryName === directoryName)
    return memoizeByIdentity((day: PhotoDay) =>
        searchPhotoDay(day, terms).filter(isMatch),
    )
}

export interface SectionPage {
    readonly sections: readonly PhotoSection[]
    /** True if `minPhotoCount` was reached, so older days were not examined. */
    readonly isTruncated: boolean
}

/** Collects whole days, newest first, until they hold `minPhotoCount` matches. */
export function collectSections(
    days: readonly PhotoDay[],
    filterDay: DayFilter,
    minPhotoCount: number,
): SectionPage {
    const sections: PhotoSection[] = []
    let photoCount = 0
    for (const day of days) {
        if (photoCount >= minPhotoCount) {
            return { sections, isTruncated: true }
        }
        const photos = filterDay(day)
        if (photos.length > 0) {
            sections.push({ date: day.localDate, photos })
            photoCount += photos.length
        }
    }
    return { sections, isTruncated: false }
}

/** The match that follows (`step` 1) or precedes (`step` -1) `photo` in gallery order. `photo` itself need not match. */
export function findAdjacentPhoto(
    days: readonly PhotoDay[],
    filterDay: DayFilter,
    photo: Photo,
    step: 1 | -1,
): Photo | undefined {
    const dayIndex = days.findIndex(
        ({ localDate }) => localDate === photo.localDate,
    )
    const candidateDays =
        step === 1
            ? days.slice(dayIndex)
            : days.slice(0, dayIndex + 1).reverse()
    for (const day of candidateDays) {
        const matches = new Set(filterDay(day))
        if (matches.size > 0) {
            const photos = step === 1 ? day.photos : [...day.photos].reverse()
            // 0 in every day except that of `photo`.
            const startIndex = photos.findIndex(({ id }) => id === photo.id) + 1
            const adjacentPhoto = photos
                .slice(startIndex)
                .find((candidate) => matches.has(candidate))
            if (adjacentPhoto) {
                return adjacentPhoto
            }
        }
    }
    return undefined
}
