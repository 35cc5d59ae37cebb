import { addMinutes } from 'date-fns/addMinutes'
import type { Reminder } from '../../src/domain/reminder'
import type { Dependencies } from '../../src/workflows/dependencies'
import type { FakeServices } from '../fakes/createFakeServices'
import { TEST_TIMESTAMP } from './photos'

/** A scheduled reminder for photo `a`, due `offsetMinutes` after `TEST_TIMESTAMP`. */
export function buildReminder(
    offsetMinutes: number,
    overrides: Partial<Reminder> = {},
): Reminder {
    return {
        id: `reminder-${offsetMinutes}`,
        photoId: 'a',
        fireAt: addMinutes(TEST_TIMESTAMP, offsetMinutes).toISOString(),
        soundId: 'chime',
        notificationId: null,
        state: 'scheduled',
        ...overrides,
    }
}

/** Returns a `seedData` function for `renderApp`. */
export function seedReminders(...reminders: Reminder[]) {
    return ({ reminderStore }: Dependencies) =>
        reminderStore.updateState({ reminders })
}

export function getPendingNotifications(services: FakeServices) {
    return services.reminderScheduler.stateStore.getState().scheduled
}

/** Fixes `Date.now()` at `offsetMinutes` after `TEST_TIMESTAMP` and leaves timers real. */
export function setClock(offsetMinutes: number) {
    jest.spyOn(Date, 'now').mockReturnValue(
        addMinutes(TEST_TIMESTAMP, offsetMinutes).getTime(),
    )
}

export function buildUpcomingReminders(length: number) {
    return Array.from({ length }, (_, index) => buildReminder(index + 1))
}
