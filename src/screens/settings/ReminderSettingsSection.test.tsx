import { screen } from '@testing-library/react-native'
import { pressButton } from '../../../test/actions/userActions'
import { createFakeServices } from '../../../test/fakes/createFakeServices'
import { renderApp } from '../../../test/harness/renderApp'

async function saveDelay(text: string) {
    const app = await renderApp({ route: '/settings' })
    await pressButton(app.user, /When to remind me/)
    await app.user.paste(screen.getByLabelText('Minutes later'), text)
    await pressButton(app.user, 'Save')
    return app
}

it.each([
    [' ४५ ', '45 minutes later'],
    ['1440', '24 hours later'],
])('accepts the delay %j', async (text, expected) => {
    await saveDelay(text)

    expect(screen.getByText(expected)).toBeOnTheScreen()
})

it.each(['0', '1441', 'soon'])('refuses the delay %j', async (text) => {
    const { dependencies } = await saveDelay(text)

    expect(
        screen.getByText(/Choose between 1 minute and 24 hours/),
    ).toBeOnTheScreen()
    expect(dependencies.settingsStore.getState().autoReminderDelayMin).toBe(30)
})

it('disables its controls and offers the system settings when notifications are blocked', async () => {
    const services = createFakeServices()
    services.permissionManager.stateStore.setState({ notifications: 'blocked' })

    await renderApp({ services, route: '/settings' })

    expect(
        screen.getByRole('switch', { name: /Remind me after each photo/ }),
    ).toBeDisabled()
    expect(screen.getByRole('button', { name: 'Open settings' })).toBeEnabled()
})
