import type { Dependencies } from '../dependencies'
import { cancelPhotoReminders } from '../reminders/cancelReminders'
import { INTERACTIVE_TASK } from '../storage/queuePriority'

/** Moves photos to the recycle bin and cancels their reminders. The files stay, which reserves their names. */
export async function deletePhotos(
    dependencies: Dependencies,
    photoIds: readonly string[],
): Promise<void> {
    const { logger, photoQueue, photoStore } = dependencies
    const deletedAt = new Date().toISOString()

    await photoQueue.add(
        () =>
            photoStore.updatePhotos(photoIds, (photo) =>
                photo.deletedAt === null ? { ...photo, deletedAt } : photo,
            ),
        INTERACTIVE_TASK,
    )
    // The deletion has succeeded, and `reconcileReminders` completes a failed cancellation.
    await cancelPhotoReminders(dependencies, photoIds).catch(logger.logError)
}
