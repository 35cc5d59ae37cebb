import { getDeviceDateTime, MS_PER_DAY } from './dateTime'
import type { Photo } from './photo'
import { memoizeByIdentity } from './memoize'
import type { PhotoDay, PhotoLibrary } from './photoLibrary'
import type { ReportDraft, ReportFilter } from './report'

export const REPORT_FILTER_TYPES = [
    'today',
    'last1',
    'last7',
    'last30',
    'range',
    'manual',
] as const satisfies ReportFilter['type'][]

const ROLLING_DAY_COUNTS = { last1: 1, last7: 7, last30: 30 }
const DEFAULT_RANGE_DAY_COUNT = 7

/** The fields of a draft that decide which photos it lists. */
export type ReportCriteria = Pick<
    ReportDraft,
    | 'filter'
    | 'projectFilter'
    | 'importedPhotoIds'
    | 'pinnedPhotoIds'
    | 'excludedPhotoIds'
>

export interface ResolvedReport {
    readonly photos: readonly Photo[]
    /** Photos that match but that the user removed from the report. */
    readonly excludedCount: number
}

interface PhotoLookup extends Pick<PhotoLibrary, 'days'> {
    readonly getPhoto: (id: string) => Photo | undefined
}

/** Inclusive bounds on calendar dates or timestamps. Both sort lexicographically. */
interface Interval {
    readonly from: string
    readonly to: string
}

interface Period {
    readonly dates: Interval
    /** Set for a rolling filter, whose `dates` are the days that overlap it. */
    readonly timestamps?: Interval
}

function getDeviceDate(timestampMs: number): string {
    return getDeviceDateTime(new Date(timestampMs)).date
}

/** @param currentDate `YYYY-MM-DD`; the last day of a new range. */
export function createReportFilter(
    type: ReportFilter['type'],
    currentDate: string,
): ReportFilter {
    if (type === 'range') {
        const fromMs =
            Date.parse(currentDate) - (DEFAULT_RANGE_DAY_COUNT - 1) * MS_PER_DAY
        return {
            type,
            from: new Date(fromMs).toISOString().slice(0, 10),
            to: currentDate,
        }
    }
    return type === 'manual' ? { type, photoIds: [] } : { type }
}

export function hasInvalidRange(filter: ReportFilter): boolean {
    return filter.type === 'range' && filter.from > filter.to
}

function getPeriod(
    filter: Exclude<ReportFilter, { type: 'manual' }>,
    nowMs: number,
): Period {
    if (filter.type === 'range') {
        return { dates: filter }
    }
    const today = getDeviceDate(nowMs)
    if (filter.type === 'today') {
        return { dates: { from: today, to: today } }
    }
    const fromMs = nowMs - ROLLING_DAY_COUNTS[filter.type] * MS_PER_DAY
    return {
        dates: { from: getDeviceDate(fromMs), to: today },
        timestamps: {
            from: new Date(fromMs).toISOString(),
            to: new Date(nowMs).toISOString(),
        },
    }
}

function isInInterval(value: string, { from, to }: Interval): boolean {
    return from <= value && value <= to
}

function isInPeriod(photo: Photo, { dates, timestamps }: Period): boolean {
    return timestamps && photo.assignedDate === null
        ? isInInterval(photo.capturedAt, timestamps)
        : isInInterval(photo.assignedDate ?? photo.localDate, dates)
}

const getPhotosWithAssignedDate = memoizeByIdentity((day: PhotoDay) =>
    day.photos.filter((photo) => photo.assignedDate !== null),
)

/** Constant time. A day's `localDate` is in the time zone of capture, so a rolling filter compares timestamps. */
function overlapsPeriod(day: PhotoDay, { dates, timestamps }: Period): boolean {
    if (!timestamps) {
        return isInInterval(day.localDate, dates)
    }
    const newestTimestamp = day.photos[0]?.capturedAt ?? ''
    const oldestTimestamp = day.photos.at(-1)?.capturedAt ?? ''
    return (
        timestamps.from <= newestTimestamp && oldestTimestamp <= timestamps.to
    )
}

function findPhotosInPeriod(
    days: readonly PhotoDay[],
    period: Period,
): Photo[] {
    return days
        .flatMap((day) =>
            overlapsPeriod(day, period)
                ? day.photos
                : getPhotosWithAssignedDate(day),
        )
        .filter((photo) => isInPeriod(photo, period))
}

/** Linear in the number of days and matches. The photos of other days are read once and cached. */
export function resolveReportPhotos(
    { days, getPhoto }: PhotoLookup,
    criteria: ReportCriteria,
    nowMs: number,
): ResolvedReport {
    const { filter, projectFilter } = criteria
    const getPhotos = (ids: readonly string[]): Photo[] =>
        ids.flatMap((id) => getPhoto(id) ?? [])

    const filteredPhotos =
        filter.type === 'manual'
            ? getPhotos(filter.photoIds)
            : findPhotosInPeriod(days, getPeriod(filter, nowMs)).filter(
                  (photo) =>
                      projectFilter === null ||
                      photo.projectName === projectFilter,
              )
    const matches = [
        ...new Set([
            ...getPhotos(criteria.importedPhotoIds),
            ...getPhotos(criteria.pinnedPhotoIds),
            ...filteredPhotos,
        ]),
    ].filter((photo) => photo.deletedAt === null)

    const excludedIds = new Set(criteria.excludedPhotoIds)
    const photos = matches.filter((photo) => !excludedIds.has(photo.id))
    return { photos, excludedCount: matches.length - photos.length }
}
