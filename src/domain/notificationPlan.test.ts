import { TEST_TIMESTAMP } from '../../test/builders/photos'
import {
    buildReminder,
    buildUpcomingReminders,
} from '../../test/builders/reminders'
import { planNotifications } from './notificationPlan'

const NOW_MS = Date.parse(TEST_TIMESTAMP)

describe('planNotifications', () => {
    it('cancels a notification that has no reminder', () => {
        expect(
            planNotifications([], ['orphan'], NOW_MS).notificationIdsToCancel,
        ).toEqual(['orphan'])
    })

    it('schedules a reminder whose notification is no longer pending', () => {
        const reminder = buildReminder(5, { notificationId: 'missing' })

        expect(
            planNotifications([reminder], [], NOW_MS).remindersToSchedule,
        ).toEqual([reminder])
    })

    it.each([
        [60, []],
        [61, ['late']],
    ])(
        'for a notification that is %i minutes late, cancels %j',
        (delayMinutes, expected) => {
            const reminder = buildReminder(-delayMinutes, {
                notificationId: 'late',
            })

            expect(
                planNotifications([reminder], ['late'], NOW_MS)
                    .notificationIdsToCancel,
            ).toEqual(expected)
        },
    )

    it('counts a late notification towards the limit of 60', () => {
        const reminders = [
            buildReminder(-1, { notificationId: 'late' }),
            ...buildUpcomingReminders(70),
        ]

        expect(
            planNotifications(reminders, ['late'], NOW_MS).remindersToSchedule,
        ).toHaveLength(59)
    })
})
