import { canRemoveOriginal, type Photo } from '../../domain/photo'
import type { TaskControls } from '../../domain/progress'
import type { Dependencies } from '../dependencies'
import { runFileTransaction } from '../storage/fileTransaction'
import { isStampedFileIntact } from '../storage/photoFiles'

function detachOriginal(photo: Photo): Photo {
    return canRemoveOriginal(photo)
        ? { ...photo, originalPath: null, originalByteCount: 0 }
        : photo
}

async function removeOriginal(
    dependencies: Dependencies,
    photoId: string,
): Promise<void> {
    const { fileSystem, photoStore } = dependencies
    const photo = photoStore.getPhoto(photoId)
    if (
        photo &&
        canRemoveOriginal(photo) &&
        (await isStampedFileIntact(fileSystem, photo))
    ) {
        // The transaction deletes the file once no record refers to it.
        await runFileTransaction(dependencies, detachOriginal(photo), () =>
            photoStore.updatePhotos([photoId], detachOriginal),
        )
    }
}

/**
 * Resolves with the number of originals removed. Skips a photo that is pending, failed or unrendered,
 * or whose stamped file is missing or altered.
 */
export async function removeOriginals(
    dependencies: Dependencies,
    photoIds: readonly string[],
    controls?: TaskControls,
): Promise<number> {
    const { photoQueue, photoStore } = dependencies
    const photos = (await photoStore.loadPhotos(photoIds)).filter(
        canRemoveOriginal,
    )
    for (const [index, { id }] of photos.entries()) {
        controls?.signal.throwIfAborted()
        controls?.onProgress({
            completedCount: index,
            totalCount: photos.length,
        })
        await photoQueue.add(() => removeOriginal(dependencies, id))
    }
    return photos.filter(
        ({ id }) => photoStore.getPhoto(id)?.originalPath === null,
    ).length
}
