import { canRemoveOriginal, type Photo } from '../../domain/photo'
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

/** Skips a photo that is pending, failed or unrendered, or whose stamped file is missing or altered. */
export async function removeOriginals(
    dependencies: Dependencies,
    photoIds: readonly string[],
): Promise<void> {
    const { photoQueue, photoStore } = dependencies
    for (const { id } of await photoStore.loadPhotos(photoIds)) {
        await photoQueue.add(() => removeOriginal(dependencies, id))
    }
}
