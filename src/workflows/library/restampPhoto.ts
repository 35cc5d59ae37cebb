import { canRestamp, needsRender } from '../../domain/photo'
import { getStampedPath } from '../../domain/storagePaths'
import type { Dependencies } from '../dependencies'
import { renderPhotoInTask } from '../render/renderPhoto'
import { INTERACTIVE_TASK } from '../storage/queuePriority'

/** Renders the photo ahead of the queue if its stamped file is out of date or missing. */
export function restampPhoto(
    dependencies: Dependencies,
    photoId: string,
): Promise<void> {
    const { fileSystem, photoQueue, photoStore } = dependencies

    return photoQueue.add(async () => {
        await photoStore.updatePhotos([photoId], (photo) =>
            canRestamp(photo) &&
            !needsRender(photo) &&
            !fileSystem.hasFile(getStampedPath(photo))
                ? { ...photo, revision: photo.revision + 1 }
                : photo,
        )
        await renderPhotoInTask(dependencies, photoId)
    }, INTERACTIVE_TASK)
}
