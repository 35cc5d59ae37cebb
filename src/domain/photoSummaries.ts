import type { Photo } from './photo'
import { memoizeByIdentity } from './memoize'
import type { PhotoDay, PhotoLibrary } from './photoLibrary'

export interface PhotoSummary {
    readonly photoCount: number
    readonly latestPhoto: Photo
}

/** Keyed by project or directory name, in order of the latest photo. Excludes the recycle bin. */
type PhotoSummaries = ReadonlyMap<string, PhotoSummary>

/** Callers add newest first, so the first `latestPhoto` of a name is kept. */
function addSummary(
    summaries: Map<string, PhotoSummary>,
    name: string,
    summary: PhotoSummary,
): void {
    const existing = summaries.get(name)
    summaries.set(
        name,
        existing
            ? {
                  ...existing,
                  photoCount: existing.photoCount + summary.photoCount,
              }
            : summary,
    )
}

function createSummarySelector(
    field: 'projectName' | 'directoryName',
): (library: PhotoLibrary) => PhotoSummaries {
    const summarizeDay = memoizeByIdentity((day: PhotoDay) => {
        const summaries = new Map<string, PhotoSummary>()
        for (const photo of day.photos) {
            const name = photo[field]
            if (name !== null && photo.deletedAt === null) {
                addSummary(summaries, name, {
                    photoCount: 1,
                    latestPhoto: photo,
                })
            }
        }
        return summaries
    })

    return memoizeByIdentity((library: PhotoLibrary) => {
        const summaries = new Map<string, PhotoSummary>()
        for (const day of library.days) {
            summarizeDay(day).forEach((summary, name) => {
                addSummary(summaries, name, summary)
            })
        }
        return summaries
    })
}

export const selectProjectSummaries = createSummarySelector('projectName')
export const selectDirectorySummaries = createSummarySelector('directoryName')
