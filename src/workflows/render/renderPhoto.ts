import { deriveAltitudes } from '../../domain/altitude'
import { insertExif } from '../../domain/exifWriter'
import {
    hasStampedFile,
    needsRender,
    needsSync,
    type Photo,
} from '../../domain/photo'
import { getStampedPath } from '../../domain/storagePaths'
import type { FileSystem } from '../../services/fileSystem'
import type { Dependencies } from '../dependencies'
import { resolveJournalEntry } from '../storage/fileTransaction'
import { runWithTemporaryJpeg } from '../storage/temporaryFiles'
import { commitStampedFile } from './commitStampedFile'
import { drawStampedJpeg } from './drawStampedJpeg'

/** Adds the values that are too slow to compute at the shutter. */
async function addDerivedFields(
    fileSystem: FileSystem,
    photo: Photo,
    originalPath: string,
): Promise<Photo> {
    if (!fileSystem.hasFile(originalPath)) {
        throw new Error(`No file exists at originalPath "${originalPath}"`)
    }
    return {
        ...photo,
        location: photo.location && (await deriveAltitudes(photo.location)),
        originalByteCount: fileSystem.getFileSize(originalPath),
        originalSha256:
            photo.originalSha256 ?? (await fileSystem.hashFile(originalPath)),
    }
}

/** True if the next render is the first one of `photo` that lacks neither map nor address. */
function isFirstCompleteRender(photo: Photo): boolean {
    const hasUnrenderedScan = photo.edits.some(
        ({ type, revision }) =>
            type === 'scan' && revision > photo.renderedRevision,
    )
    return (
        photo.deletedAt === null &&
        !needsSync(photo) &&
        (!hasStampedFile(photo) || hasUnrenderedScan)
    )
}

/** `renderPhoto` for a caller that is already a `photoQueue` task. */
export async function renderPhotoInTask(
    dependencies: Dependencies,
    photoId: string,
): Promise<void> {
    const { activeCaptures, fileSystem, photoStore } = dependencies
    const storedPhoto = photoStore.getPhoto(photoId)
    if (
        !storedPhoto?.originalPath ||
        !needsRender(storedPhoto) ||
        activeCaptures.has(photoId)
    ) {
        return
    }

    // The file of a failed attempt would otherwise count as a name collision.
    await resolveJournalEntry(dependencies, photoId)
    const photo = await addDerivedFields(
        fileSystem,
        storedPhoto,
        storedPhoto.originalPath,
    )
    const renderedPhoto = await runWithTemporaryJpeg(
        fileSystem,
        async (path) => {
            const jpeg = await drawStampedJpeg(dependencies, photo)
            await fileSystem.writeFile(path, insertExif(jpeg, photo))
            return commitStampedFile(dependencies, photo, path)
        },
    )

    const { logger, mediaLibrary, settingsStore } = dependencies
    if (
        settingsStore.getState().mediaLibraryCopyOn &&
        isFirstCompleteRender(photo)
    ) {
        await mediaLibrary
            .saveImage(getStampedPath(renderedPhoto))
            .catch(logger.logError)
    }
}

/**
 * Writes the stamped file and the thumbnail from the original and the record alone. Does nothing for a
 * photo that is up to date, has no original or is an active capture.
 */
export function renderPhoto(
    dependencies: Dependencies,
    photoId: string,
): Promise<void> {
    return dependencies.photoQueue.add(() =>
        renderPhotoInTask(dependencies, photoId),
    )
}
