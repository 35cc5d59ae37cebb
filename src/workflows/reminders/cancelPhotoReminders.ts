import type { Dependencies } from '../dependencies'
import { cancelReminders } from './cancelReminders'

export function cancelPhotoReminders(
    dependencies: Dependencies,
    photoIds: readonly string[],
): Promise<void> {
    const photoIdSet = new Set(photoIds)
    return cancelReminders(dependencies, ({ photoId }) =>
        photoIdSet.has(photoId),
    )
}
