import { shallow } from 'zustand/vanilla/shallow'
import { planNotifications } from '../../domain/notificationPlan'
import type { Reminder } from '../../domain/reminder'
import { advanceReminders } from '../../domain/reminderList'
import type { Dependencies } from '../dependencies'
import { getNotificationText } from './notificationText'

/** Omits the reminders that an interrupted photo deletion did not cancel. */
function getReminders({ reminderStore, photoStore }: Dependencies): Reminder[] {
    return reminderStore
        .getState()
        .reminders.filter(
            ({ photoId }) => !photoStore.getPhoto(photoId)?.deletedAt,
        )
}

/** Resolves with the new notification ids, keyed by reminder id. */
async function updateNotifications(
    dependencies: Dependencies,
): Promise<ReadonlyMap<string, string>> {
    const { reminderScheduler, permissionStore, photoStore, i18n } =
        dependencies
    const pendingIds = await reminderScheduler.getScheduledIds()
    const plan = planNotifications(
        getReminders(dependencies),
        pendingIds,
        Date.now(),
    )
    await Promise.all(
        plan.notificationIdsToCancel.map((id) => reminderScheduler.cancel(id)),
    )

    const notificationIds = new Map<string, string>()
    if (permissionStore.getState().notifications === 'granted') {
        for (const {
            id,
            photoId,
            fireAt,
            soundId,
        } of plan.remindersToSchedule) {
            const text = getNotificationText(
                photoStore.getPhoto(photoId),
                soundId,
                i18n.t,
            )
            notificationIds.set(
                id,
                await reminderScheduler.schedule(
                    photoId,
                    new Date(fireAt),
                    soundId,
                    text,
                ),
            )
        }
    }
    return notificationIds
}

/**
 * Makes the operating system's notifications match the stored list. It is idempotent, so the next
 * call completes the work of one that failed or was interrupted.
 */
export async function reconcileReminders(
    dependencies: Dependencies,
): Promise<void> {
    const { reminderStore, reminderQueue } = dependencies

    await reminderQueue.add(async () => {
        const notificationIds = await updateNotifications(dependencies)
        // Reads the list again, because it can change while the scheduler calls are pending.
        const reminders = advanceReminders(
            getReminders(dependencies),
            Date.now(),
        ).map((reminder) => {
            const notificationId = notificationIds.get(reminder.id)
            return notificationId ? { ...reminder, notificationId } : reminder
        })
        if (!shallow(reminders, reminderStore.getState().reminders)) {
            await reminderStore.updateState({ reminders })
        }
    })
}
