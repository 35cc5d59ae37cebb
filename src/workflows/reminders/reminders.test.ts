import { addMinutes } from 'date-fns/addMinutes'
import { buildPhoto, TEST_TIMESTAMP } from '../../../test/builders/photos'
import {
    buildReminder,
    getPendingNotifications,
    setClock,
} from '../../../test/builders/reminders'
import { createTestDependencies } from '../../../test/harness/createTestDependencies'
import { deletePhotos } from '../library/deletePhotos'
import { restorePhotos } from '../library/restorePhotos'
import { addReminders } from './addReminders'
import { reconcileReminders } from './reconcileReminders'
import { rescheduleReminders } from './rescheduleReminders'
import { scheduleAutoReminder } from './scheduleAutoReminder'
import { scheduleManualReminder } from './scheduleManualReminder'

const PHOTO = buildPhoto({
    id: 'a',
    projectName: 'Bridge',
    dynamicNote: 'Pump 3',
})
const REQUEST = {
    photoId: 'a',
    fireAt: addMinutes(TEST_TIMESTAMP, 10),
    soundId: 'bell',
} as const

function createLibrary() {
    return createTestDependencies({
        photos: [PHOTO],
        settings: {
            autoReminderOn: true,
            autoReminderDelayMin: 1440,
            defaultSoundId: 'harp',
        },
    })
}

beforeEach(() => {
    setClock(0)
})

describe('scheduleAutoReminder', () => {
    it('schedules the default sound at the capture time plus the delay', async () => {
        const { dependencies, services } = await createLibrary()
        setClock(2)

        await scheduleAutoReminder(dependencies, PHOTO)

        expect(getPendingNotifications(services)).toMatchObject([
            {
                photoId: 'a',
                fireAt: '2027-01-09T14:32:07.000Z',
                soundId: 'harp',
                body: 'Bridge · Pump 3',
            },
        ])
    })

    it.each([
        [false, 'granted'],
        [true, 'blocked'],
    ] as const)(
        'does nothing with autoReminderOn %s and notifications %s',
        async (autoReminderOn, notifications) => {
            const { dependencies } = await createTestDependencies({
                settings: { autoReminderOn },
            })
            dependencies.permissionStore.setState({ notifications })

            await scheduleAutoReminder(dependencies, PHOTO)

            expect(dependencies.reminderStore.getState().reminders).toEqual([])
        },
    )
})

describe('scheduleManualReminder', () => {
    it('rejects a time that is not in the future', async () => {
        const { dependencies } = await createLibrary()
        setClock(10)

        await expect(
            scheduleManualReminder(dependencies, REQUEST),
        ).rejects.toMatchObject({ code: 'past_time' })
    })

    it("replaces the photo's overdue reminder but not its upcoming one", async () => {
        const { dependencies } = await createLibrary()
        await addReminders(dependencies, [buildReminder(-5), buildReminder(20)])

        await scheduleManualReminder(dependencies, REQUEST)

        expect(dependencies.reminderStore.getState().reminders).toMatchObject([
            { soundId: 'bell' },
            { id: 'reminder-20' },
        ])
    })

    it('leaves no reminder when the scheduler rejects', async () => {
        const { dependencies, services } = await createLibrary()
        jest.spyOn(services.reminderScheduler, 'schedule').mockRejectedValue(
            new Error('scheduling failed'),
        )

        await expect(
            scheduleManualReminder(dependencies, REQUEST),
        ).rejects.toThrow('scheduling failed')
        expect(dependencies.reminderStore.getState().reminders).toEqual([])
    })

    it('leaves no notification when storage rejects', async () => {
        const { dependencies, services } = await createLibrary()
        jest.spyOn(services.keyValueStorage, 'setItem').mockRejectedValue(
            new Error('disk full'),
        )

        await expect(
            scheduleManualReminder(dependencies, REQUEST),
        ).rejects.toThrow('disk full')
        expect(getPendingNotifications(services)).toEqual([])
    })
})

describe('a scheduled reminder', () => {
    async function createScheduledReminder() {
        const context = await createLibrary()
        await scheduleManualReminder(context.dependencies, REQUEST)
        return context
    }

    it('is cancelled when its photo is deleted', async () => {
        const { dependencies, services } = await createScheduledReminder()

        await deletePhotos(dependencies, ['a'])

        expect(getPendingNotifications(services)).toEqual([])
    })

    it('stays cancelled when its photo is restored', async () => {
        const { dependencies } = await createScheduledReminder()
        await deletePhotos(dependencies, ['a'])

        await restorePhotos(dependencies, ['a'])

        expect(dependencies.reminderStore.getState().reminders).toEqual([])
    })

    it('is cancelled at the start that follows an interrupted deletion', async () => {
        const { dependencies, services } = await createScheduledReminder()
        await dependencies.photoStore.updatePhotos(['a'], (photo) => ({
            ...photo,
            deletedAt: TEST_TIMESTAMP,
        }))

        await rescheduleReminders(
            (await createTestDependencies({ services })).dependencies,
        )

        expect(getPendingNotifications(services)).toEqual([])
    })

    it('causes no write when it is reconciled again', async () => {
        const { dependencies, services } = await createScheduledReminder()
        const setItem = jest.spyOn(services.keyValueStorage, 'setItem')

        await reconcileReminders(dependencies)

        expect(setItem).not.toHaveBeenCalled()
    })

    it('gets exactly one new notification when it is rescheduled', async () => {
        const { dependencies, services } = await createScheduledReminder()
        const [previousId] = await services.reminderScheduler.getScheduledIds()

        await rescheduleReminders(dependencies)

        const notificationIds =
            await services.reminderScheduler.getScheduledIds()
        expect(notificationIds).toHaveLength(1)
        expect(notificationIds).not.toContain(previousId)
    })
})
