import { hasStampedFile, type Photo } from './photo'
import { getMarkupPath, getStampedPath, getThumbnailPath } from './storagePaths'

/** The files that belong to `photo` alone. */
export function listPhotoPaths(photo: Photo): string[] {
    const isRendered = hasStampedFile(photo)
    return [
        photo.mapImagePath,
        photo.hasMarkup ? getMarkupPath(photo.id) : null,
        isRendered ? getThumbnailPath(photo) : null,
        photo.originalPath,
        isRendered ? getStampedPath(photo) : null,
    ].filter((path) => path !== null)
}

/**
 * Adapts `photo` to the available files. Without its stamped file it is rendered again; without its
 * original it stays as it was last stamped. Returns `null` if both are missing.
 */
export function omitMissingFiles(
    photo: Photo,
    isAvailable: (path: string) => boolean,
): Photo | null {
    const retainPath = (path: string | null): string | null =>
        path !== null && isAvailable(path) ? path : null
    const adaptedPhoto: Photo = {
        ...photo,
        originalPath: retainPath(photo.originalPath),
        mapImagePath: retainPath(photo.mapImagePath),
        logoPath: retainPath(photo.logoPath),
        hasMarkup: isAvailable(getMarkupPath(photo.id)),
    }

    if (!isAvailable(getStampedPath(photo))) {
        const revision = Math.max(photo.revision, photo.renderedRevision + 1)
        return adaptedPhoto.originalPath === null
            ? null
            : { ...adaptedPhoto, revision }
    }
    if (adaptedPhoto.originalPath === photo.originalPath) {
        return adaptedPhoto
    }
    return {
        ...adaptedPhoto,
        status: 'stamped',
        syncFailure: null,
        revision: photo.renderedRevision,
    }
}
