import { pressButton } from '../../../test/actions/userActions'
import { createFakeServices } from '../../../test/fakes/createFakeServices'
import { screen } from '@testing-library/react-native'
import type { FakePermissionState } from '../../../dev/fakes/fakePermissionManager'
import { advanceTime, renderApp } from '../../../test/harness/renderApp'

async function renderFirstLaunch(permissions?: Partial<FakePermissionState>) {
    const services = createFakeServices()
    const { stateStore } = services.permissionManager
    stateStore.setState({
        camera: 'undetermined',
        location: 'undetermined',
        notifications: 'undetermined',
        mediaLibrary: 'undetermined',
        ...permissions,
    })
    const app = await renderApp({ services, isFirstLaunch: true })
    return { ...app, getSystemState: stateStore.getState }
}

describe('PermissionsScreen', () => {
    it('is the first screen after installation', async () => {
        const { getPathname } = await renderFirstLaunch()

        expect(getPathname()).toBe('/permissions')
    })

    it('requests only the permission of the pressed row', async () => {
        const { user, getSystemState } = await renderFirstLaunch()

        await pressButton(user, 'Allow: Location')

        expect(getSystemState()).toMatchObject({
            camera: 'undetermined',
            location: 'granted',
        })
        expect(screen.getAllByLabelText('Allowed')).toHaveLength(1)
    })

    it('explains the photo library without a button', async () => {
        await renderFirstLaunch()

        expect(screen.getByText('Photo library')).toBeOnTheScreen()
        expect(
            screen.queryByRole('button', { name: /Photo library/ }),
        ).toBeNull()
    })

    it('opens the system settings for a permanently denied permission', async () => {
        const { user, getSystemState } = await renderFirstLaunch({
            camera: 'blocked',
        })

        await pressButton(user, 'Open settings: Camera')

        expect(getSystemState().settingsOpenCount).toBe(1)
    })

    it('opens the language choice', async () => {
        const { user, getPathname } = await renderFirstLaunch()

        await pressButton(user, 'English')

        expect(getPathname()).toBe('/settings/language')
    })

    it('prompts for the camera and location on Continue if they were never requested', async () => {
        const { user, getSystemState } = await renderFirstLaunch()

        await pressButton(user, 'Continue')
        await advanceTime()

        expect(getSystemState()).toMatchObject({
            camera: 'granted',
            location: 'granted',
            notifications: 'undetermined',
            mediaLibrary: 'undetermined',
        })
    })

    it('continues to the app when every prompt is denied', async () => {
        const { user } = await renderFirstLaunch({ promptResult: 'denied' })

        await pressButton(user, 'Continue')
        await advanceTime()

        expect(screen.getByText('Camera access is off')).toBeOnTheScreen()
    })

    it.each([
        ['location', '/permissions'],
        ['notifications', '/permissions'],
        ['mediaLibrary', '/'],
    ])(
        'after %s is revoked in the background shows %s',
        async (name, expectedPathname) => {
            const { services, setAppState, getPathname } = await renderApp()

            services.permissionManager.stateStore.setState({
                [name]: 'blocked',
            })
            await setAppState('active')

            expect(getPathname()).toBe(expectedPathname)
        },
    )

    it('returns at the next start after a permission was revoked', async () => {
        const { services, unmountApp } = await renderApp()
        await unmountApp()
        services.permissionManager.stateStore.setState({ camera: 'denied' })

        const { getPathname } = await renderApp({ services })

        expect(getPathname()).toBe('/permissions')
    })

    it('does not return once the user has continued without the revoked permission', async () => {
        const { user, services, setAppState, unmountApp } = await renderApp()
        services.permissionManager.stateStore.setState({ location: 'blocked' })
        await setAppState('active')
        await pressButton(user, 'Continue')
        await advanceTime()
        await unmountApp()

        const { getPathname } = await renderApp({ services })

        expect(getPathname()).toBe('/')
    })
})
