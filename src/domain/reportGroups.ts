import { compareCaptureTimes, compareText } from './comparators'
import type { Photo } from './photo'
import type { PhotoSection } from './photoFilter'

/** The date under which a report lists `photo`; `null` for an import without an assigned date. */
export function getReportDate(photo: Photo): string | null {
    return (
        photo.assignedDate ??
        (photo.source === 'imported' ? null : photo.localDate)
    )
}

function compareGroups(first: PhotoSection, second: PhotoSection): number {
    if (first.date === null || second.date === null) {
        return first.date === null ? 1 : -1
    }
    return compareText(first.date, second.date)
}

/** Groups are oldest first with Undated last. Photos within a group are in capture order. */
export function groupReportPhotos(photos: readonly Photo[]): PhotoSection[] {
    const sortedPhotos = [...photos].sort(compareCaptureTimes)
    const photosByDate = new Map<string | null, Photo[]>()
    for (const photo of sortedPhotos) {
        const date = getReportDate(photo)
        const groupPhotos = photosByDate.get(date) ?? []
        groupPhotos.push(photo)
        photosByDate.set(date, groupPhotos)
    }
    return [...photosByDate]
        .map(([date, groupPhotos]) => ({ date, photos: groupPhotos }))
        .sort(compareGroups)
}
