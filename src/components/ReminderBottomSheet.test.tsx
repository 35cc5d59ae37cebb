import { screen } from '@testing-library/react-native'
import { Platform } from 'react-native'
import { pressButton } from '../../test/actions/userActions'
import { buildPhoto } from '../../test/builders/photos'
import { getPendingNotifications } from '../../test/builders/reminders'
import { createFakeServices } from '../../test/fakes/createFakeServices'
import { renderApp } from '../../test/harness/renderApp'
import type { PermissionStatus } from '../domain/permissions'

async function openSheet(notifications: PermissionStatus = 'granted') {
    const services = createFakeServices()
    services.permissionManager.stateStore.setState({ notifications })
    const app = await renderApp({
        services,
        route: '/photo/a',
        now: new Date(2027, 0, 8, 10, 15).toISOString(),
        photos: [buildPhoto({ id: 'a' })],
    })
    await pressButton(app.user, 'Set reminder')
    return app
}

it('schedules a preset time and confirms it', async () => {
    const { user, services } = await openSheet()

    await pressButton(user, 'Tomorrow morning')
    await pressButton(user, 'Save reminder')

    expect(getPendingNotifications(services)).toMatchObject([
        { photoId: 'a', fireAt: new Date(2027, 0, 9, 9).toISOString() },
    ])
    expect(screen.getByText('Reminder set: Tomorrow, 09:00')).toBeOnTheScreen()
})

it('schedules the picked date and time', async () => {
    const { user, services, pickDateTime } = await openSheet()

    await pressButton(user, /^Date/)
    await pickDateTime(new Date(2027, 2, 3))
    await pressButton(user, /^Time/)
    await pickDateTime(new Date(2027, 0, 8, 16, 45))
    await pressButton(user, 'Save reminder')

    expect(getPendingNotifications(services)).toMatchObject([
        { fireAt: new Date(2027, 2, 3, 16, 45).toISOString() },
    ])
})

it('rejects a past time', async () => {
    const { user, services, pickDateTime } = await openSheet()

    await pressButton(user, /^Time/)
    await pickDateTime(new Date(2027, 0, 8, 10, 14))
    await pressButton(user, 'Save reminder')

    expect(
        screen.getByText('That time has passed. Choose a later one.'),
    ).toBeOnTheScreen()
    expect(getPendingNotifications(services)).toEqual([])
})

it('schedules the selected sound', async () => {
    const { user, services } = await openSheet()

    await pressButton(user, /^Sound/)
    await user.press(screen.getByRole('radio', { name: 'Harp' }))
    await pressButton(user, 'Done')
    await pressButton(user, 'Save reminder')

    expect(getPendingNotifications(services)).toMatchObject([
        { soundId: 'harp' },
    ])
})

it('previews each of the six sounds', async () => {
    const { user, services } = await openSheet()
    await pressButton(user, /^Sound/)

    for (const radio of screen.getAllByRole('radio')) {
        await user.press(radio)
    }

    expect(services.soundPlayer.playedSoundIds).toEqual([
        'chime',
        'bell',
        'marimba',
        'harp',
        'pulse',
        'beacon',
    ])
})

it('opens the system sound settings on Android', async () => {
    const { user, services } = await openSheet()
    jest.replaceProperty(Platform, 'OS', 'android')
    await pressButton(user, /^Sound/)

    await pressButton(user, 'Choose')

    expect(screen.getByRole('radio', { name: /Phone sound/ })).toBeChecked()
    expect(
        services.reminderScheduler.stateStore.getState().soundSettingsOpenCount,
    ).toBe(1)
})

it('removes a reminder that is already set', async () => {
    const { user, services } = await openSheet()
    await pressButton(user, 'Save reminder')
    await pressButton(user, 'Set reminder')

    await pressButton(user, 'Remove reminder: Today, 11:15')

    expect(getPendingNotifications(services)).toEqual([])
})

it('stays open and shows a failed save', async () => {
    const { user, services } = await openSheet()
    jest.spyOn(services.keyValueStorage, 'setItem').mockRejectedValue(
        new Error('disk full'),
    )

    await pressButton(user, 'Save reminder')

    expect(screen.getByText(/That did not work/)).toBeOnTheScreen()
    expect(screen.getByRole('button', { name: 'Save reminder' })).toBeEnabled()
})

it('is disabled with an explanation when notifications are denied', async () => {
    await openSheet('denied')

    expect(
        screen.getByText(
            'Notifications are off, so Trigpoint cannot remind you.',
        ),
    ).toBeOnTheScreen()
    expect(screen.getByRole('button', { name: 'Save reminder' })).toBeDisabled()
})

it('is enabled once notifications are allowed', async () => {
    const { user } = await openSheet('undetermined')

    await pressButton(user, 'Allow')

    expect(screen.getByRole('button', { name: 'Save reminder' })).toBeEnabled()
})
