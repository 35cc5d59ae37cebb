import { pressButton, pressShutter } from '../../../test/actions/userActions'
import {
    createFakeServices,
    type FakeServices,
} from '../../../test/fakes/createFakeServices'
import { act, screen } from '@testing-library/react-native'
import { AccessibilityInfo } from 'react-native'
import { renderApp } from '../../../test/harness/renderApp'
import { getAllPhotos } from '../../domain/photoLibrary'

const WITHOUT_NOTE_SHEET = { settings: { dynamicNoteOn: false } }

function getPreviewProps({ camera }: FakeServices) {
    return camera.stateStore.getState().previewProps
}

describe('shutter', () => {
    it('is disabled until the camera is ready', async () => {
        const services = createFakeServices()
        services.camera.stateStore.setState({ isReadyOnMount: false })

        await renderApp({ services })

        expect(screen.getByLabelText('Starting camera')).toBeOnTheScreen()
        expect(
            screen.getByRole('button', { name: 'Take photo' }),
        ).toBeDisabled()
    })

    it('stores each press while the map request is unsettled', async () => {
        const services = createFakeServices()
        services.mapImageSource.stateStore.setState({ latencyMs: 60_000 })
        const { user, dependencies } = await renderApp({
            services,
            ...WITHOUT_NOTE_SHEET,
        })

        await pressButton(user, 'Take photo')
        await pressButton(user, 'Take photo')
        await pressShutter(user)

        expect(getAllPhotos(dependencies.photoStore.getState())).toHaveLength(3)
    })

    it('announces a stored photo', async () => {
        const { user } = await renderApp(WITHOUT_NOTE_SHEET)
        const announce = jest
            .spyOn(AccessibilityInfo, 'announceForAccessibility')
            .mockClear()

        await pressShutter(user)

        expect(announce).toHaveBeenCalledWith('Photo saved')
    })

    it('passes the silent shutter setting to the camera', async () => {
        const { user, services } = await renderApp({
            settings: { silentShutterOn: true },
        })

        await pressShutter(user)

        expect(services.camera.stateStore.getState().wasLastCaptureSilent).toBe(
            true,
        )
    })

    it('reports a failed capture', async () => {
        const { user, services } = await renderApp()
        services.camera.stateStore.setState({
            captureError: new Error('takePicture timed out'),
        })

        await pressShutter(user)

        expect(
            screen.getByText('The photo was not saved. Take it again.'),
        ).toBeOnTheScreen()
    })

    it('names the limit when storage is full', async () => {
        const { user, services } = await renderApp()
        services.fileSystem.disk.availableBytes = 49_000_000

        await pressShutter(user)

        expect(
            screen.getByText(/A photo needs 50 MB of free space/),
        ).toBeOnTheScreen()
    })
})

describe('preview', () => {
    it('unmounts when another screen is focused', async () => {
        const { user, services } = await renderApp()

        await pressButton(user, 'Open gallery')

        expect(getPreviewProps(services)).toBeNull()
    })

    it('restarts after an error', async () => {
        const { user, services } = await renderApp()
        await act(() =>
            getPreviewProps(services)?.onError(
                new Error('Camera session failed'),
            ),
        )

        await pressButton(user, 'Retry')

        expect(screen.getByRole('button', { name: 'Take photo' })).toBeEnabled()
    })

    it('is replaced by a link to the system settings without the camera permission', async () => {
        const services = createFakeServices()
        services.permissionManager.stateStore.setState({ camera: 'blocked' })
        const { user } = await renderApp({ services })

        await pressButton(user, 'Open settings')

        expect(getPreviewProps(services)).toBeNull()
        expect(
            services.permissionManager.stateStore.getState().settingsOpenCount,
        ).toBe(1)
    })

    it('rotates the stamp in landscape', async () => {
        const { services } = await renderApp()

        await act(() => getPreviewProps(services)?.onRotationChange(90))

        expect(screen.getByTestId('live-stamp')).toHaveStyle({
            transform: [{ rotate: '90deg' }],
        })
    })
})

describe('controls', () => {
    it.each([
        ['Flash on', { flashMode: 'on', isTorchOn: false }],
        ['Flash off', { flashMode: 'off', isTorchOn: false }],
        ['Torch on', { flashMode: 'off', isTorchOn: true }],
    ])('applies "%s"', async (name, expectedProps) => {
        const { user, services } = await renderApp()

        await pressButton(user, 'Auto flash')
        await user.press(screen.getByRole('radio', { name }))

        expect(getPreviewProps(services)).toMatchObject(expectedProps)
    })

    it('zooms in with a button', async () => {
        const { user, services } = await renderApp()

        await pressButton(user, 'Zoom')
        await pressButton(user, 'Zoom in')

        expect(getPreviewProps(services)?.zoom).toBeCloseTo(0.1)
    })

    it('switches to the front camera', async () => {
        const { user, services } = await renderApp()

        await pressButton(user, 'Switch to front camera')

        expect(getPreviewProps(services)?.facing).toBe('front')
    })

    it('reverses the bearing for the front camera', async () => {
        const services = createFakeServices()
        services.compassSource.stateStore.setState({ bearingDegrees: 90 })
        const { user, capturedStamps } = await renderApp({
            services,
            ...WITHOUT_NOTE_SHEET,
        })

        await pressButton(user, 'Switch to front camera')
        await pressShutter(user)

        expect(capturedStamps[0]?.text).toContain('270°')
    })

    it('shows the grid', async () => {
        const { user } = await renderApp()

        await pressButton(user, 'Show grid')

        expect(screen.getByTestId('grid-lines')).toBeOnTheScreen()
    })

    it('switches the project in two taps', async () => {
        const { user } = await renderApp({
            settings: { projectName: 'Bridge' },
        })

        await pressButton(user, 'Project: Bridge')
        await user.press(screen.getByRole('radio', { name: 'No project' }))

        expect(
            screen.getByRole('button', { name: 'Project: No project' }),
        ).toBeOnTheScreen()
    })
})

describe('stamp editor', () => {
    it('gives the next photo the size that was set with the buttons', async () => {
        const { user, dependencies } = await renderApp(WITHOUT_NOTE_SHEET)

        await pressButton(user, 'Move or resize the stamp')
        await pressButton(user, 'Make stamp larger')
        await pressShutter(user)

        expect(getAllPhotos(dependencies.photoStore.getState())).toMatchObject([
            { templateLayout: { x: 0, y: 1, scale: 1.1 } },
        ])
    })

    it('moves the stamp with a button', async () => {
        const { user, dependencies } = await renderApp()

        await pressButton(user, 'Move or resize the stamp')
        await pressButton(user, 'Move stamp up')

        expect(
            dependencies.settingsStore.getState().templateLayout?.y,
        ).toBeLessThan(1)
    })

    it('resets the layout', async () => {
        const { user, dependencies } = await renderApp({
            settings: { templateLayout: { x: 0.5, y: 0.2, scale: 1.3 } },
        })

        await pressButton(user, 'Move or resize the stamp')
        await pressButton(user, /^Reset/)

        expect(dependencies.settingsStore.getState().templateLayout).toBeNull()
    })

    it('offers no move buttons for a template that only scales', async () => {
        const { user } = await renderApp({
            settings: { templateId: 'survey_strip' },
        })

        await pressButton(user, 'Move or resize the stamp')

        expect(screen.getByText('Pinch to resize the stamp')).toBeOnTheScreen()
        expect(
            screen.queryByRole('button', { name: 'Move stamp up' }),
        ).toBeNull()
    })
})
