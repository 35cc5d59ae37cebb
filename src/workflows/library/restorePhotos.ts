import type { Dependencies } from '../dependencies'
import { INTERACTIVE_TASK } from '../storage/queuePriority'

/** Takes photos out of the recycle bin. Their reminders stay cancelled. */
export function restorePhotos(
    { photoQueue, photoStore }: Dependencies,
    photoIds: readonly string[],
): Promise<void> {
    return photoQueue.add(
        () =>
            photoStore.updatePhotos(photoIds, (photo) =>
                photo.deletedAt === null
                    ? photo
                    : { ...photo, deletedAt: null },
            ),
        INTERACTIVE_TASK,
    )
}
