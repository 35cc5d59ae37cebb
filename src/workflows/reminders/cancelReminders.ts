import type { Reminder } from '../../domain/reminder'
import { isReminderDue } from '../../domain/reminderList'
import type { Dependencies } from '../dependencies'
import { reconcileReminders } from './reconcileReminders'

/** Stores the cancellation first. `reconcileReminders` then removes the notifications and the records. */
export async function cancelReminders(
    dependencies: Dependencies,
    predicate: (reminder: Reminder) => boolean,
): Promise<void> {
    const { reminders } = dependencies.reminderStore.getState()
    if (!reminders.some(predicate)) {
        return
    }
    await dependencies.reminderStore.updateState({
        reminders: reminders.map((reminder) =>
            predicate(reminder)
                ? { ...reminder, state: 'cancelled' }
                : reminder,
        ),
    })
    await reconcileReminders(dependencies)
}

/** Removes the photo's overdue reminders and keeps its upcoming ones. */
export function dismissDueReminders(
    dependencies: Dependencies,
    photoId: string,
): Promise<void> {
    const nowMs = Date.now()
    return cancelReminders(
        dependencies,
        (reminder) =>
            reminder.photoId === photoId && isReminderDue(reminder, nowMs),
    )
}

export function cancelPhotoReminders(
    dependencies: Dependencies,
    photoIds: readonly string[],
): Promise<void> {
    const photoIdSet = new Set(photoIds)
    return cancelReminders(dependencies, ({ photoId }) =>
        photoIdSet.has(photoId),
    )
}
