import { addMinutes } from 'date-fns/addMinutes'
import { buildPhoto, TEST_TIMESTAMP } from '../../../test/builders/photos'
import {
    buildReminder,
    getPendingNotifications,
    setClock,
} from '../../../test/builders/reminders'
import { createTestDependencies } from '../../../test/harness/createTestDependencies'
import { selectOverdueReminders } from '../../domain/reminderList'
import { addReminders } from './addReminders'
import { reconcileReminders } from './reconcileReminders'
import { scheduleAutoReminder } from './scheduleAutoReminder'

beforeEach(() => {
    setClock(0)
})

describe('200 captures a minute apart with a delay of 1440 minutes', () => {
    const photos = Array.from({ length: 200 }, (_, index) =>
        buildPhoto({
            id: `capture-${index}`,
            capturedAt: addMinutes(TEST_TIMESTAMP, index - 200).toISOString(),
        }),
    )
    const photoIds = photos.map(({ id }) => id)

    async function scheduleAllReminders() {
        const { dependencies, services } = await createTestDependencies({
            settings: { autoReminderOn: true, autoReminderDelayMin: 1440 },
        })
        await Promise.all(
            photos.map((photo) => scheduleAutoReminder(dependencies, photo)),
        )
        const getPendingPhotoIds = () =>
            getPendingNotifications(services).map(({ photoId }) => photoId)
        return { dependencies, services, getPendingPhotoIds }
    }

    it('store a reminder for every photo', async () => {
        const { services } = await scheduleAllReminders()

        const { dependencies } = await createTestDependencies({ services })

        expect(
            dependencies.reminderStore
                .getState()
                .reminders.map(({ photoId }) => photoId),
        ).toEqual(photoIds)
    })

    it('register only the earliest 60 notifications', async () => {
        const { getPendingPhotoIds } = await scheduleAllReminders()

        expect(getPendingPhotoIds()).toEqual(photoIds.slice(0, 60))
    })

    it('release the latest notification for an earlier reminder', async () => {
        const { dependencies, getPendingPhotoIds } =
            await scheduleAllReminders()

        await addReminders(dependencies, [buildReminder(10)])

        expect(getPendingPhotoIds()).toEqual([...photoIds.slice(0, 59), 'a'])
    })

    it('become overdue or refill the notifications when 100 are due', async () => {
        const { dependencies, services, getPendingPhotoIds } =
            await scheduleAllReminders()
        setClock(1440 - 200 + 99)
        services.reminderScheduler.deliverNotifications(Date.now())

        await reconcileReminders(dependencies)

        expect(
            selectOverdueReminders(dependencies.reminderStore.getState()),
        ).toHaveLength(100)
        expect(getPendingPhotoIds()).toEqual(photoIds.slice(100, 160))
    })
})
