import { isReminderDue } from '../../domain/reminderList'
import type { Dependencies } from '../dependencies'
import { reconcileReminders } from './reconcileReminders'

/**
 * Registers the upcoming notifications again, with the current language and exact-alarm permission.
 * Each start needs it too: a force-stop on Android removes the alarms but leaves them listed.
 */
export async function rescheduleReminders(
    dependencies: Dependencies,
): Promise<void> {
    const { photoStore, reminderQueue, reminderScheduler, reminderStore } =
        dependencies
    // The notification text names the photo.
    await photoStore.loadPhotos(
        reminderStore.getState().reminders.map(({ photoId }) => photoId),
    )

    await reminderQueue.add(async () => {
        for (const reminder of reminderStore.getState().reminders) {
            if (
                reminder.notificationId !== null &&
                !isReminderDue(reminder, Date.now())
            ) {
                await reminderScheduler.cancel(reminder.notificationId)
            }
        }
    })
    await reconcileReminders(dependencies)
}
