import { MS_PER_DAY, MS_PER_MINUTE } from './dateTime'
import { memoizeByIdentity } from './memoize'
import type { Reminder, ReminderState } from './reminder'

/** About 440 KB of JSON, well below the 2 MB that Android can read as one value. */
export const MAX_REMINDER_COUNT = 2000
export const OVERDUE_RETENTION_DAYS = 30

/** iOS discards pending notifications beyond 64. */
const MAX_NOTIFICATION_COUNT = 60
/** Android may deliver an inexact alarm this long after its time. */
const MAX_DELIVERY_DELAY_MS = 60 * MS_PER_MINUTE

export class ReminderError extends Error {
    readonly code: 'past_time' | 'limit_reached'

    constructor(code: ReminderError['code'], message: string) {
        super(message)
        this.name = 'ReminderError'
        this.code = code
    }
}

/**
 * Keeps the list in `fireAt` order. A full list drops its oldest overdue reminders, or
 * throws if it has too few.
 */
export function insertReminders(
    reminders: readonly Reminder[],
    newReminders: readonly Reminder[],
): Reminder[] {
    const merged = [...reminders, ...newReminders].sort(
        (a, b) => Number(a.fireAt > b.fireAt) - Number(a.fireAt < b.fireAt),
    )
    const excessCount = Math.max(merged.length - MAX_REMINDER_COUNT, 0)
    const evicted = new Set(
        merged
            .filter(({ state }) => state !== 'scheduled')
            .slice(0, excessCount),
    )
    if (evicted.size < excessCount) {
        throw new ReminderError(
            'limit_reached',
            `At most ${MAX_REMINDER_COUNT} reminders can be scheduled`,
        )
    }
    return merged.filter((reminder) => !evicted.has(reminder))
}

function getElapsedMs(reminder: Reminder, nowMs: number): number {
    return nowMs - Date.parse(reminder.fireAt)
}

export function isReminderDue(reminder: Reminder, nowMs: number): boolean {
    return getElapsedMs(reminder, nowMs) >= 0
}

/**
 * Marks due reminders as fired, and drops cancelled and expired ones. Unchanged records keep
 * their identity.
 */
export function advanceReminders(
    reminders: readonly Reminder[],
    nowMs: number,
): Reminder[] {
    return reminders
        .filter(
            (reminder) =>
                reminder.state !== 'cancelled' &&
                getElapsedMs(reminder, nowMs) <=
                    OVERDUE_RETENTION_DAYS * MS_PER_DAY,
        )
        .map((reminder) =>
            reminder.state === 'scheduled' && isReminderDue(reminder, nowMs)
                ? { ...reminder, state: 'fired' }
                : reminder,
        )
}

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
            getElapsedMs(reminder, nowMs) <= MAX_DELIVERY_DELAY_MS)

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

/** Upcoming and overdue reminders, earliest first. */
export const selectActiveReminders = memoizeByIdentity(
    ({ reminders }: ReminderState): readonly Reminder[] =>
        reminders.filter(({ state }) => state !== 'cancelled'),
)

/** Upcoming reminders, earliest first. */
export const selectScheduledReminders = memoizeByIdentity(
    ({ reminders }: ReminderState): readonly Reminder[] =>
        reminders.filter(({ state }) => state === 'scheduled'),
)

/** Reminders whose time has passed and that the user has not acknowledged, earliest first. */
export const selectOverdueReminders = memoizeByIdentity(
    ({ reminders }: ReminderState): readonly Reminder[] =>
        reminders.filter(({ state }) => state === 'fired'),
)

/** The photos that have an upcoming reminder. */
export const selectReminderPhotoIds = memoizeByIdentity(
    (state: ReminderState): ReadonlySet<string> =>
        new Set(selectScheduledReminders(state).map(({ photoId }) => photoId)),
)
