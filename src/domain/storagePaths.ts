import type { Photo } from './photo'

export const PHOTOS_DIRECTORY = 'Photos'
export const REPORTS_DIRECTORY = 'Reports'

const INTERNAL_DIRECTORY = '.internal'
export const ORIGINALS_DIRECTORY = `${INTERNAL_DIRECTORY}/originals`
export const THUMBNAILS_DIRECTORY = `${INTERNAL_DIRECTORY}/thumbnails`
const MAPS_DIRECTORY = `${INTERNAL_DIRECTORY}/maps`
export const SIDECARS_DIRECTORY = `${INTERNAL_DIRECTORY}/records`
const MARKUP_DIRECTORY = `${INTERNAL_DIRECTORY}/markup`
export const LOGOS_DIRECTORY = `${INTERNAL_DIRECTORY}/logos`
export const JOURNAL_DIRECTORY = `${INTERNAL_DIRECTORY}/journal`
/** Deleted at each start, so it never holds the only copy of a file. */
export const TEMPORARY_DIRECTORY = `${INTERNAL_DIRECTORY}/temporary`

export type PhotoName = Pick<Photo, 'directoryName' | 'fileName'>

/** The stamped file's path below `PHOTOS_DIRECTORY`, such as `Bridge/Bridge_13.jpg`. */
export function getPhotoDisplayPath(photo: PhotoName): string {
    return `${photo.directoryName}/${photo.fileName}.jpg`
}

export function getStampedPath(photo: PhotoName): string {
    return `${PHOTOS_DIRECTORY}/${getPhotoDisplayPath(photo)}`
}

/** Equal for two names that a case-insensitive file system treats as one. */
export function getCollisionKey(photo: PhotoName): string {
    return getStampedPath(photo).toLowerCase()
}

export function getOriginalPath(photoId: string): string {
    return `${ORIGINALS_DIRECTORY}/${photoId}.jpg`
}

/** Includes the revision because image views cache by URI. */
export function getThumbnailPath(
    photo: Pick<Photo, 'id' | 'renderedRevision'>,
): string {
    return `${THUMBNAILS_DIRECTORY}/${photo.id}.${photo.renderedRevision}.jpg`
}

export function getMapImagePath(photoId: string): string {
    return `${MAPS_DIRECTORY}/${photoId}.png`
}

export function getSidecarPath(photoId: string): string {
    return `${SIDECARS_DIRECTORY}/${photoId}.json`
}

export function getMarkupPath(photoId: string): string {
    return `${MARKUP_DIRECTORY}/${photoId}.markup.json`
}

export function getJournalEntryPath(photoId: string): string {
    return `${JOURNAL_DIRECTORY}/${photoId}.json`
}

/** Holds the previous stamped file while a render replaces it. */
export function getRollbackPath(photoId: string): string {
    return `${JOURNAL_DIRECTORY}/${photoId}.jpg`
}

/** Exists while a stamp is being drawn. Holds the number of attempts that have started but not ended. */
export function getAttemptCountPath(photoId: string): string {
    return `${JOURNAL_DIRECTORY}/${photoId}.attempts`
}
