import { act, screen } from '@testing-library/react-native'
import { pressButton } from '../../../test/actions/userActions'
import { buildPhoto } from '../../../test/builders/photos'
import {
    buildReminder,
    getPendingNotifications,
    seedReminders,
} from '../../../test/builders/reminders'
import { createFakeServices } from '../../../test/fakes/createFakeServices'
import { advanceTime, renderApp } from '../../../test/harness/renderApp'

function renderReminders(
    offsetsMinutes: number[],
    services = createFakeServices(),
) {
    return renderApp({
        services,
        route: '/reminders',
        photos: [buildPhoto({ id: 'a', dynamicNote: 'Pump 3' })],
        seedData: seedReminders(
            ...offsetsMinutes.map((offset) => buildReminder(offset)),
        ),
    })
}

it('navigates from the empty state to the gallery', async () => {
    const { user, getPathname } = await renderReminders([])

    await pressButton(user, 'Choose a photo')

    expect(getPathname()).toBe('/gallery')
})

it('opens the photo of a reminder', async () => {
    const { user, getPathname } = await renderReminders([30])

    await user.press(screen.getByText('Pump 3'))

    expect(getPathname()).toBe('/photo/a')
})

it('lists reminders that became due while the app was closed as overdue', async () => {
    await renderReminders([-20, -10, 30])

    expect(screen.getByText('2 reminders are overdue')).toBeOnTheScreen()
})

it('marks a reminder as overdue while the screen is open', async () => {
    await renderReminders([1])

    await act(() => jest.advanceTimersByTimeAsync(65_000))

    expect(screen.getByText('1 reminder is overdue')).toBeOnTheScreen()
})

it('marks a reminder as overdue on return to the foreground', async () => {
    const { setAppState } = await renderReminders([30])
    await setAppState('background')
    jest.setSystemTime(Date.now() + 3_600_000)

    await setAppState('active')

    expect(screen.getByText('1 reminder is overdue')).toBeOnTheScreen()
})

it('clears only the overdue reminders', async () => {
    const { user, dependencies } = await renderReminders([-20, -10, 30])

    await pressButton(user, 'Clear')

    expect(dependencies.reminderStore.getState().reminders).toMatchObject([
        { id: 'reminder-30' },
    ])
})

it('removes an overdue reminder when its notification is tapped', async () => {
    const { services, dependencies } = await renderReminders([-10])

    await act(() => {
        services.reminderScheduler.tapNotification('a')
    })
    await advanceTime()

    expect(dependencies.reminderStore.getState().reminders).toEqual([])
})

it('cancels the notification of a removed reminder', async () => {
    const { user, services } = await renderReminders([30])

    await pressButton(user, 'Remove reminder: Pump 3')

    expect(getPendingNotifications(services)).toEqual([])
})

it('schedules a removed reminder again on Undo', async () => {
    const { user, services } = await renderReminders([30])
    await pressButton(user, 'Remove reminder: Pump 3')

    await pressButton(user, 'Undo')

    expect(getPendingNotifications(services)).toMatchObject([
        { fireAt: '2027-01-08T15:02:07.000Z' },
    ])
})

describe('without the exact-alarm permission', () => {
    function renderWithInexactAlarms() {
        const services = createFakeServices()
        services.reminderScheduler.stateStore.setState({
            canScheduleExactAlarms: false,
        })
        return renderReminders([30], services)
    }

    it('shows a notice until the permission is granted', async () => {
        const { user } = await renderWithInexactAlarms()
        expect(screen.getByText(/Reminders may arrive late/)).toBeOnTheScreen()

        await pressButton(user, 'Allow')

        expect(
            screen.queryByText(/Reminders may arrive late/),
        ).not.toBeOnTheScreen()
    })

    it('schedules the notifications again after a grant', async () => {
        const { services, setAppState } = await renderWithInexactAlarms()
        const schedule = jest.spyOn(services.reminderScheduler, 'schedule')
        await setAppState('background')
        services.reminderScheduler.stateStore.setState({
            canScheduleExactAlarms: true,
        })

        await setAppState('active')
        await advanceTime()

        expect(schedule).toHaveBeenCalledTimes(1)
    })
})
