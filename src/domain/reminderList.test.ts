import { TEST_TIMESTAMP } from '../../test/builders/photos'
import {
    buildReminder,
    buildUpcomingReminders,
} from '../../test/builders/reminders'
import { advanceReminders, insertReminders } from './reminderList'

const NOW_MS = Date.parse(TEST_TIMESTAMP)
const MINUTES_IN_30_DAYS = 43_200

describe('insertReminders', () => {
    it('keeps the list in time order', () => {
        const reminders = insertReminders(
            [buildReminder(1), buildReminder(3)],
            [buildReminder(2)],
        )

        expect(reminders.map(({ id }) => id)).toEqual([
            'reminder-1',
            'reminder-2',
            'reminder-3',
        ])
    })

    it('drops the oldest overdue reminder from a full list', () => {
        const overdue = [
            buildReminder(-2, { state: 'fired' }),
            buildReminder(-1, { state: 'fired' }),
        ]

        const reminders = insertReminders(
            [...overdue, ...buildUpcomingReminders(1998)],
            [buildReminder(5000)],
        )

        expect(reminders).toHaveLength(2000)
        expect(reminders[0]).toBe(overdue[1])
    })

    it('refuses more than 2,000 upcoming reminders', () => {
        expect(() =>
            insertReminders(buildUpcomingReminders(2000), [
                buildReminder(5000),
            ]),
        ).toThrow('At most 2000 reminders')
    })
})

describe('advanceReminders', () => {
    it.each([
        [1, ['scheduled']],
        [0, ['fired']],
        [-MINUTES_IN_30_DAYS, ['fired']],
        [-MINUTES_IN_30_DAYS - 1, []],
    ])('maps a reminder due in %i minutes to %j', (offsetMinutes, expected) => {
        expect(
            advanceReminders([buildReminder(offsetMinutes)], NOW_MS).map(
                ({ state }) => state,
            ),
        ).toEqual(expected)
    })

    it('drops a cancelled reminder', () => {
        expect(
            advanceReminders(
                [buildReminder(1, { state: 'cancelled' })],
                NOW_MS,
            ),
        ).toEqual([])
    })
})
