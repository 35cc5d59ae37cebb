import { act, screen } from '@testing-library/react-native'
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake'
import { pressButton } from '../../../test/actions/userActions'
import { buildPhoto } from '../../../test/builders/photos'
import {
    advanceTime,
    renderApp,
    type RenderAppOptions,
} from '../../../test/harness/renderApp'

function renderSyncScan(options?: RenderAppOptions) {
    return renderApp({
        route: '/sync-scan',
        photos: [
            buildPhoto({ id: 'pending', status: 'pending_sync' }),
            buildPhoto({
                id: 'failed',
                status: 'sync_failed',
                syncFailure: { step: 'map', cause: 'timeout' },
            }),
        ],
        ...options,
    })
}

it('shows an empty state when nothing is pending', async () => {
    await renderSyncScan({ photos: [] })

    expect(screen.getByText('Nothing to sync')).toBeOnTheScreen()
})

it('shows the cause of a failure', async () => {
    await renderSyncScan()

    expect(screen.getByText('The map took too long to load')).toBeOnTheScreen()
})

it('does not mention addresses without an address provider', async () => {
    await renderSyncScan({ overrides: { addressLookup: null } })

    expect(screen.queryByText(/address/i)).not.toBeOnTheScreen()
})

it('disables the scan while offline', async () => {
    const { services } = await renderSyncScan()

    await act(() => {
        services.networkMonitor.stateStore.setState({ isOnline: false })
    })

    expect(screen.getByRole('button', { name: 'Scan 2 photos' })).toBeDisabled()
})

it('reports the count after a complete scan', async () => {
    const { user } = await renderSyncScan()

    await pressButton(user, 'Scan 2 photos')
    await advanceTime(1000)

    expect(screen.getByText(/^2 photos were updated/)).toBeOnTheScreen()
})

it('retries only the chosen photo', async () => {
    const { user, dependencies } = await renderSyncScan()

    await pressButton(user, 'Retry failed')
    await advanceTime()

    expect(
        ['failed', 'pending'].map(
            (id) => dependencies.photoStore.getPhoto(id)?.status,
        ),
    ).toEqual(['stamped', 'pending_sync'])
})

it('removes the original when Keep original photo is off', async () => {
    const { user, dependencies } = await renderSyncScan()

    await user.press(
        screen.getByRole('switch', { name: /Keep original photo/ }),
    )
    await pressButton(user, 'Retry failed')
    await advanceTime()

    expect(dependencies.photoStore.getPhoto('failed')?.originalPath).toBeNull()
})

it('leaves the remaining photos pending after Stop', async () => {
    const { user, services } = await renderSyncScan()
    services.mapImageSource.stateStore.setState({ latencyMs: 1000 })

    await pressButton(user, 'Scan 2 photos')
    await pressButton(user, 'Stop scan')
    await advanceTime(1500)

    expect(screen.getByRole('button', { name: 'Scan 2 photos' })).toBeEnabled()
})

it('explains a stop after a refused token', async () => {
    const { user, services } = await renderSyncScan()
    services.mapImageSource.stateStore.setState({ errorCode: 'unauthorized' })

    await pressButton(user, 'Scan 2 photos')
    await advanceTime()

    expect(
        screen.getByText(
            /^The scan stopped because the online service refused access/,
        ),
    ).toBeOnTheScreen()
})

it('holds the wake lock while the scan continues behind another screen', async () => {
    const { user, services } = await renderSyncScan()
    services.mapImageSource.stateStore.setState({ latencyMs: 4000 })
    jest.clearAllMocks()

    await pressButton(user, 'Scan 2 photos')
    await pressButton(user, 'Back')
    await advanceTime()

    expect(activateKeepAwakeAsync).toHaveBeenCalledTimes(1)
    expect(deactivateKeepAwake).not.toHaveBeenCalled()
})
