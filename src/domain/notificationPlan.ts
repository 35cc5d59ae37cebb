import { MS_PER_MINUTE } from './dateTime'
import type { Reminder } from './reminder'
import { advanceReminders, getOverdueMs } from './reminderList'

/** iOS discards pending notifications beyond 64. */
const MAX_NOTIFICATION_COUNT = 60

/** Android may deliver an inexact alarm this long after its time. */
const MAX_DELIVERY_DELAY_MS = 60 * MS_PER_MINUTE

interface NotificationPlan {
    readonly notificationIdsToCancel: readonly string[]
    readonly remindersToSchedule: readonly Reminder[]
}

/**
 * Computes the changes that leave the operating system with the earliest reminders only.
 * @param pendingIds The notifications that the operating system has not delivered yet.
 */
export function planNotifications(
    reminders: readonly Reminder[],
    pendingIds: readonly string[],
    nowMs: number,
): NotificationPlan {
    const pendingIdSet = new Set<string | null>(pendingIds)
    const isPending = (reminder: Reminder): boolean =>
        pendingIdSet.has(reminder.notificationId)
    const isAwaitingDelivery = (reminder: Reminder): boolean =>
        reminder.state === 'scheduled' ||
        (isPending(reminder) &&
            getOverdueMs(reminder, nowMs) <= MAX_DELIVERY_DELAY_MS)

    const earliestReminders = advanceReminders(reminders, nowMs)
        .filter(isAwaitingDelivery)
        .slice(0, MAX_NOTIFICATION_COUNT)
    const retainedIds = new Set(
        earliestReminders.map(({ notificationId }) => notificationId),
    )

    return {
        notificationIdsToCancel: pendingIds.filter(
            (id) => !retainedIds.has(id),
        ),
        remindersToSchedule: earliestReminders.filter(
            (reminder) => !isPending(reminder),
        ),
    }
}
