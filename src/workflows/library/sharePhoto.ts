import { needsRender } from '../../domain/photo'
import { getStampedPath, TEMPORARY_DIRECTORY } from '../../domain/storagePaths'
import type { Dependencies } from '../dependencies'

const JPEG_MIME_TYPE = 'image/jpeg'

/** Rejects unless the stamped file is of the record's current revision. */
export async function shareStampedPhoto(
    { fileSharer, photoStore }: Dependencies,
    photoId: string,
): Promise<void> {
    const photo = photoStore.getPhoto(photoId)
    if (!photo || needsRender(photo)) {
        throw new Error(
            `Photo "${photoId}" has no stamped file for its current revision`,
        )
    }
    await fileSharer.shareFile(getStampedPath(photo), JPEG_MIME_TYPE)
}

/** Shares a copy named `<fileName>_original.jpg`, because the stored original is named by id. */
export async function shareOriginalPhoto(
    { fileSharer, fileSystem, photoStore }: Dependencies,
    photoId: string,
): Promise<void> {
    const photo = photoStore.getPhoto(photoId)
    if (!photo?.originalPath) {
        throw new Error(`Photo "${photoId}" has no originalPath`)
    }
    const copyPath = `${TEMPORARY_DIRECTORY}/${photo.id}/${photo.fileName}_original.jpg`
    fileSystem.deleteFile(copyPath)
    await fileSystem.copyFile(photo.originalPath, copyPath)
    await fileSharer.shareFile(copyPath, JPEG_MIME_TYPE)
}
