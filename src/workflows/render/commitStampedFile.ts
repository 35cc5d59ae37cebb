import { hasStampedFile, type Photo } from '../../domain/photo'
import { getRollbackPath, getStampedPath } from '../../domain/storagePaths'
import type { Dependencies } from '../dependencies'
import { runFileTransaction } from '../storage/fileTransaction'
import { createThumbnail, storeThumbnail } from '../storage/photoFiles'
import { confirmFileName } from '../storage/uniqueFileName'

/**
 * Makes the JPEG at `sourcePath` the stamped file for `photo.revision`. An edit that was stored
 * during the render keeps its higher `revision`, so the photo still needs rendering afterwards.
 */
export async function commitStampedFile(
    dependencies: Dependencies,
    photo: Photo,
    sourcePath: string,
): Promise<Photo> {
    const { fileSystem, photoStore } = dependencies
    const thumbnail = await createThumbnail(dependencies, sourcePath)
    const sha256 = await fileSystem.hashFile(sourcePath)
    const changes = {
        fileName: hasStampedFile(photo)
            ? photo.fileName
            : confirmFileName(dependencies, photo),
        location: photo.location,
        originalByteCount: photo.originalByteCount,
        originalSha256: photo.originalSha256,
        stampedByteCount: fileSystem.getFileSize(sourcePath),
        versions: [...photo.versions, { revision: photo.revision, sha256 }],
        renderedRevision: photo.revision,
    }
    const renderedPhoto = { ...photo, ...changes }
    const stampedPath = getStampedPath(renderedPhoto)

    await runFileTransaction(dependencies, renderedPhoto, async () => {
        await storeThumbnail(fileSystem, thumbnail, renderedPhoto)
        if (hasStampedFile(photo) && fileSystem.hasFile(stampedPath)) {
            await fileSystem.moveFile(stampedPath, getRollbackPath(photo.id))
        }
        await fileSystem.moveFile(sourcePath, stampedPath)
        await photoStore.updatePhotos([photo.id], (latestPhoto) => ({
            ...latestPhoto,
            ...changes,
        }))
    })
    return renderedPhoto
}
