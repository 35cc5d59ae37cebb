import { pressButton } from '../../../../test/actions/userActions'
import {
    createFakeServices,
    NO_PROVIDERS,
} from '../../../../test/fakes/createFakeServices'
import { act, screen } from '@testing-library/react-native'
import { advanceTime, renderApp } from '../../../../test/harness/renderApp'
import * as cameraOptionsModule from '../useCameraOptions'

const AMBER_TEXT_COLOR = '#261A00'
const NEUTRAL_TEXT_COLOR = '#DDE4E2'

function getSubtree(element: typeof screen.container) {
    return [element, ...element.queryAll(() => true)]
}

describe('location badge', () => {
    it.each([
        [50, NEUTRAL_TEXT_COLOR],
        [50.1, AMBER_TEXT_COLOR],
    ])(
        'at an accuracy of %d m has the text color %s',
        async (accuracyM, color) => {
            const services = createFakeServices()
            services.locationSource.stateStore.setState({ accuracyM })

            await renderApp({ services, settings: { showLocation: false } })

            expect(screen.getByText('±50 m')).toHaveStyle({ color })
        },
    )

    it('shows that it is searching once the fix is older than 30 s', async () => {
        const { services } = await renderApp()
        services.locationSource.stateStore.setState({ hasSignal: false })

        await act(() => jest.advanceTimersByTimeAsync(31_000))

        expect(
            screen.getByRole('button', { name: 'Searching for GPS' }),
        ).toBeOnTheScreen()
    })

    it.each([
        [
            'approximate',
            'Approximate location',
            'Open settings',
            'openAppSettings',
        ],
        [
            'services_off',
            'Location is off',
            'Turn on location',
            'openLocationSettings',
        ],
    ] as const)(
        'offers a remedy for %s',
        async (availability, badgeName, actionName, methodName) => {
            const services = createFakeServices()
            services.locationSource.stateStore.setState({ availability })
            const openSettings = jest.spyOn(
                services.permissionManager,
                methodName,
            )
            const { user } = await renderApp({ services })

            await pressButton(user, badgeName)
            await pressButton(user, actionName)

            expect(openSettings).toHaveBeenCalledTimes(1)
        },
    )

    it('links a denied permission to the permissions screen', async () => {
        const services = createFakeServices()
        services.permissionManager.stateStore.setState({ location: 'denied' })
        const { user, getPathname } = await renderApp({ services })

        await pressButton(user, 'Location not allowed')
        await pressButton(user, 'Review permissions')

        expect(getPathname()).toBe('/permissions')
    })
})

describe('offline badge', () => {
    it.each([
        ['mentions the scan with providers', {}, 1],
        ['omits the scan without providers', NO_PROVIDERS, 0],
    ])('%s', async (_behavior, overrides, expectedCount) => {
        const services = createFakeServices()
        services.networkMonitor.stateStore.setState({ isOnline: false })
        const { user } = await renderApp({ services, overrides })

        await pressButton(user, 'Offline')

        expect(screen.queryAllByText(/run a sync scan/)).toHaveLength(
            expectedCount,
        )
    })
})

it('shows the label of only the first warning', async () => {
    const services = createFakeServices()
    services.fileSystem.disk.availableBytes = 300_000_000
    services.networkMonitor.stateStore.setState({ isOnline: false })

    await renderApp({ services })

    expect(screen.getByText('Storage low')).toBeOnTheScreen()
    expect(
        screen.getByRole('button', { name: 'Offline' }),
    ).not.toHaveTextContent(/Offline/)
})

describe('storage badge', () => {
    it.each([
        [499_999_999, 'Storage low'],
        [50_000_000, 'Storage low'],
        [49_999_999, 'Storage full'],
    ])('at %d available bytes reads "%s"', async (availableBytes, name) => {
        const services = createFakeServices()
        services.fileSystem.disk.availableBytes = availableBytes

        await renderApp({ services })

        expect(screen.getByRole('button', { name })).toBeOnTheScreen()
    })

    it.each([500_000_000, null])(
        'is absent at %s available bytes',
        async (availableBytes) => {
            const services = createFakeServices()
            services.fileSystem.disk.availableBytes = availableBytes

            await renderApp({ services })

            expect(
                screen.queryByRole('button', { name: /^Storage/ }),
            ).toBeNull()
        },
    )
})

describe('live readings', () => {
    it('re-render only the overlay and the badge for a fix and a clock tick', async () => {
        const { services } = await renderApp()
        // `CaptureView` calls this hook once per render.
        const useCameraOptions = jest.spyOn(
            cameraOptionsModule,
            'useCameraOptions',
        )
        const previousProps = new Map(
            getSubtree(screen.container).map((element) => [
                element,
                element.props,
            ]),
        )

        await act(async () => {
            services.locationSource.stateStore.setState({
                lat: 51.5008,
                accuracyM: 9,
            })
            await jest.advanceTimersByTimeAsync(60_000)
        })

        const overlay = screen.getByTestId('live-stamp')
        const badge = screen.getByRole('button', { name: 'GPS accuracy ±9 m' })
        const liveElements = new Set([
            ...getSubtree(overlay),
            ...getSubtree(badge),
        ])
        const otherUpdatedElements = screen.container.queryAll(
            (element) =>
                element.props !== previousProps.get(element) &&
                !liveElements.has(element),
        )
        expect(overlay).toHaveTextContent(/51\.500800/)
        expect(otherUpdatedElements.map(({ type }) => type)).toEqual([])
        expect(useCameraOptions).not.toHaveBeenCalled()
    })

    it('stop while the app is in the background', async () => {
        const { services, dependencies, setAppState } = await renderApp()

        await setAppState('background')
        services.locationSource.stateStore.setState({ lat: 10 })
        await advanceTime()

        expect(dependencies.liveReadingsStore.getState().fix).toMatchObject({
            lat: 51.5007,
        })
    })
})
