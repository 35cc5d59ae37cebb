import { compareText } from './comparators'
import { MS_PER_DAY } from './dateTime'
import { memoizeByIdentity } from './memoize'
import type { Reminder, ReminderState } from './reminder'

/** About 440 KB of JSON, well below the 2 MB that Android can read as one value. */
export const MAX_REMINDER_COUNT = 2000
export const OVERDUE_RETENTION_DAYS = 30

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
    const merged = [...reminders, ...newReminders].sort((first, second) =>
        compareText(first.fireAt, second.fireAt),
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

export function getOverdueMs(reminder: Reminder, nowMs: number): number {
    return nowMs - Date.parse(reminder.fireAt)
}

export function isReminderDue(reminder: Reminder, nowMs: number): boolean {
    return getOverdueMs(reminder, nowMs) >= 0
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
                getOverdueMs(reminder, nowMs) <=
                    OVERDUE_RETENTION_DAYS * MS_PER_DAY,
        )
        .map((reminder) =>
            reminder.state === 'scheduled' && isReminderDue(reminder, nowMs)
                ? { ...reminder, state: 'fired' }
                : reminder,
        )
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
