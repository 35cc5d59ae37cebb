import type { Photo } from './photo'

/** Ascending code unit order, which is chronological for timestamps and calendar dates. */
export function compareText(first: string, second: string): number {
    return Number(first > second) - Number(first < second)
}

/** Oldest first. */
export function compareCaptureTimes(first: Photo, second: Photo): number {
    return compareText(first.capturedAt, second.capturedAt)
}
