import { compareText } from '../../src/domain/comparators'
import type { Photo } from '../../src/domain/photo'
import {
    resolveReportPhotos,
    type ReportCriteria,
} from '../../src/domain/reportFilter'
import { buildPhoto } from './photos'
import { buildReport } from './reports'

/** Noon on 8 January in the time zone of the test run. */
export const NOW_MS = new Date('2027-01-08T12:00:00').getTime()
export const ROLLING_FILTERS = [
    ['last1', 1],
    ['last7', 7],
    ['last30', 30],
] as const

export function buildAgedPhoto(ageMs: number, overrides: Partial<Photo> = {}) {
    const date = new Date(NOW_MS - ageMs)
    return buildPhoto({
        capturedAt: date.toISOString(),
        utcOffsetMinutes: -date.getTimezoneOffset(),
        ...overrides,
    })
}

export function buildPhotoLookup(photos: Photo[]) {
    const newestFirst = [...photos].sort((first, second) =>
        compareText(second.capturedAt, first.capturedAt),
    )
    return {
        days: [...new Set(newestFirst.map((photo) => photo.localDate))].map(
            (localDate) => ({
                localDate,
                photos: newestFirst.filter(
                    (photo) => photo.localDate === localDate,
                ),
            }),
        ),
        getPhoto: (id: string) => photos.find((photo) => photo.id === id),
    }
}

export function resolvePhotos(
    photos: Photo[],
    criteria: Partial<ReportCriteria>,
) {
    return resolveReportPhotos(
        buildPhotoLookup(photos),
        buildReport(criteria),
        NOW_MS,
    ).photos
}
