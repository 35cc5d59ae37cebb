import { getCurrentSha256 } from '../../domain/integrity'
import { hasStampedFile, type Photo } from '../../domain/photo'
import { getStampedPath, getThumbnailPath } from '../../domain/storagePaths'
import type { FileSystem } from '../../services/fileSystem'
import type { ImageFile, ResizeOptions } from '../../services/imageResizer'
import type { Dependencies } from '../dependencies'

/** Reports embed thumbnails unchanged. This quality keeps their average size under 175 KB. */
export const THUMBNAIL_OPTIONS: ResizeOptions = {
    maxLongSide: 1200,
    format: 'jpeg',
    quality: 0.6,
}

export function createThumbnail(
    { fileSystem, imageResizer }: Dependencies,
    sourcePath: string,
): Promise<ImageFile> {
    return imageResizer.resizeImage(
        fileSystem.getUri(sourcePath),
        THUMBNAIL_OPTIONS,
    )
}

export function storeThumbnail(
    fileSystem: FileSystem,
    thumbnail: ImageFile,
    photo: Photo,
): Promise<void> {
    // A record that was rebuilt by recovery can reuse the path of a surviving thumbnail.
    fileSystem.deleteFile(getThumbnailPath(photo))
    return fileSystem.moveExternalFile(thumbnail.uri, getThumbnailPath(photo))
}

/** True if the original or the stamped file of `photo` exists. */
export function hasImageFile(fileSystem: FileSystem, photo: Photo): boolean {
    return (
        (photo.originalPath !== null &&
            fileSystem.hasFile(photo.originalPath)) ||
        (hasStampedFile(photo) && fileSystem.hasFile(getStampedPath(photo)))
    )
}

/** True if the stamped file exists and has the hash that `photo` records. */
export async function isStampedFileIntact(
    fileSystem: FileSystem,
    photo: Photo,
): Promise<boolean> {
    const path = getStampedPath(photo)
    return (
        fileSystem.hasFile(path) &&
        (await fileSystem.hashFile(path)) === getCurrentSha256(photo)
    )
}
