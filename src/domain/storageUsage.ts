import { memoizeByIdentity } from './memoize'
import type { PhotoDay, PhotoLibrary } from './photoLibrary'

/** Photos in the recycle bin count only towards `deletedByteCount` and `totalByteCount`. */
export interface StorageUsage {
    photoCount: number
    stampedByteCount: number
    originalByteCount: number
    deletedByteCount: number
    totalByteCount: number
}

const EMPTY_USAGE: StorageUsage = {
    photoCount: 0,
    stampedByteCount: 0,
    originalByteCount: 0,
    deletedByteCount: 0,
    totalByteCount: 0,
}

const getDayUsage = memoizeByIdentity((day: PhotoDay): StorageUsage => {
    const usage = { ...EMPTY_USAGE }
    for (const {
        deletedAt,
        stampedByteCount,
        originalPath,
        originalByteCount,
    } of day.photos) {
        const keptOriginalByteCount =
            originalPath === null ? 0 : originalByteCount
        usage.totalByteCount += stampedByteCount + keptOriginalByteCount
        if (deletedAt === null) {
            usage.photoCount += 1
            usage.stampedByteCount += stampedByteCount
            usage.originalByteCount += keptOriginalByteCount
        } else {
            usage.deletedByteCount += stampedByteCount + keptOriginalByteCount
        }
    }
    return usage
})

/** Sums the sizes in the records, because measuring 50,000 photos on disk would block the interface. */
export const selectStorageUsage = memoizeByIdentity(
    (library: PhotoLibrary): StorageUsage => {
        const usage = { ...EMPTY_USAGE }
        for (const dayUsage of library.days.map(getDayUsage)) {
            usage.photoCount += dayUsage.photoCount
            usage.stampedByteCount += dayUsage.stampedByteCount
            usage.originalByteCount += dayUsage.originalByteCount
            usage.deletedByteCount += dayUsage.deletedByteCount
            usage.totalByteCount += dayUsage.totalByteCount
        }
        return usage
    },
)
