import { memoizeByIdentity } from './memoize'
import { isAwaitingScan, type Photo } from './photo'

/** All records of one `localDate`, newest first, including those in the recycle bin. */
export interface PhotoDay {
    readonly localDate: string
    readonly photos: readonly Photo[]
}

export interface PhotoLibrary {
    /** Newest first. A change replaces only the affected day, so derived values are cached per day. */
    readonly days: readonly PhotoDay[]
    readonly isFullyLoaded: boolean
}

/** Creates a store selector that re-filters only changed days and returns a stable array, newest first. */
export function createPhotoSelector(
    predicate: (photo: Photo) => boolean,
): (library: PhotoLibrary) => readonly Photo[] {
    const filterDay = memoizeByIdentity((day: PhotoDay) =>
        day.photos.filter(predicate),
    )
    return memoizeByIdentity((library: PhotoLibrary) =>
        library.days.flatMap(filterDay),
    )
}

export const selectUnsyncedPhotos = createPhotoSelector(
    (photo) => photo.deletedAt === null && isAwaitingScan(photo),
)

export const selectDeletedPhotos = createPhotoSelector(
    (photo) => photo.deletedAt !== null,
)

/** Every record, newest first. Linear in the library size, so never call it while rendering. */
export function getAllPhotos(library: PhotoLibrary): Photo[] {
    return library.days.flatMap((day) => day.photos)
}
