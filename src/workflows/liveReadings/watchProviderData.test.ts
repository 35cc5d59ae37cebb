import { FAKE_ADDRESS } from '../../../test/actions/pipelineActions'
import {
    createTestDependencies,
    type TestOptions,
} from '../../../test/harness/createTestDependencies'
import { METERS_PER_LATITUDE_DEGREE } from '../../domain/distance'
import { watchFixes } from './watchFixes'
import { watchProviderData } from './watchProviderData'

const START_LATITUDE = 51.5007
const EMPTY_DATA = { address: null, mapImagePath: null, weather: null }

async function startWatch(options?: TestOptions, latencyMs = 0) {
    const { dependencies, services } = await createTestDependencies(options)
    const providers = [
        services.addressLookup,
        services.mapImageSource,
        services.weatherSource,
    ]
    for (const { stateStore } of providers) {
        stateStore.setState({ latencyMs })
    }
    jest.useFakeTimers()
    watchFixes(dependencies)
    watchProviderData(dependencies)
    await jest.advanceTimersByTimeAsync(0)

    return {
        dependencies,
        services,
        getReadings: dependencies.liveReadingsStore.getState,
        /** Address, map and weather. */
        getRequestCounts: () =>
            providers.map(
                ({ stateStore }) => stateStore.getState().requestCount,
            ),
        movePositionNorth: (distanceM: number) => {
            services.locationSource.stateStore.setState({
                lat: START_LATITUDE + distanceM / METERS_PER_LATITUDE_DEGREE,
            })
        },
    }
}

afterEach(() => {
    jest.useRealTimers()
})

describe('watchProviderData', () => {
    it('publishes the address, map and weather of the first fix', async () => {
        const { getReadings, services } = await startWatch()

        expect(getReadings()).toMatchObject({
            address: FAKE_ADDRESS,
            weather: { tempC: 9 },
        })
        expect(
            services.fileSystem.hasFile(getReadings().mapImagePath ?? ''),
        ).toBe(true)
    })

    it.each([
        [24, 60_000, 1],
        [26, 14_000, 1],
        [26, 15_000, 2],
    ])(
        'after %d m and %d ms has made %d map requests',
        async (distanceM, elapsedMs, expectedCount) => {
            const { movePositionNorth, services } = await startWatch()

            movePositionNorth(distanceM)
            await jest.advanceTimersByTimeAsync(elapsedMs)

            expect(
                services.mapImageSource.stateStore.getState().requestCount,
            ).toBe(expectedCount)
        },
    )

    it('refreshes only the weather of a stationary phone after 10 minutes', async () => {
        const { getRequestCounts } = await startWatch()

        await jest.advanceTimersByTimeAsync(11 * 60_000)

        expect(getRequestCounts()).toEqual([1, 1, 2])
    })

    it('requests nothing while the location is hidden', async () => {
        const { getRequestCounts } = await startWatch({
            settings: { showLocation: false },
        })

        await jest.advanceTimersByTimeAsync(60_000)

        expect(getRequestCounts()).toEqual([0, 0, 0])
    })

    it('clears the data when the phone goes offline', async () => {
        const { dependencies, getReadings } = await startWatch()

        dependencies.networkStore.setState({ isOnline: false })

        expect(getReadings()).toMatchObject(EMPTY_DATA)
    })

    it('restores the data when the network returns', async () => {
        const { dependencies, getReadings } = await startWatch()
        dependencies.networkStore.setState({ isOnline: false })

        dependencies.networkStore.setState({ isOnline: true })
        await jest.advanceTimersByTimeAsync(0)

        expect(getReadings().address).toBe(FAKE_ADDRESS)
    })

    it('clears the data when the fix expires', async () => {
        const { services, getReadings } = await startWatch()

        services.locationSource.stateStore.setState({ hasSignal: false })
        await jest.advanceTimersByTimeAsync(45_000)

        expect(getReadings()).toMatchObject(EMPTY_DATA)
    })

    it('clears the data at once when the position jumps by 5 km', async () => {
        const { movePositionNorth, getReadings } = await startWatch()

        movePositionNorth(5000)

        expect(getReadings()).toMatchObject(EMPTY_DATA)
    })

    it('drops a response that arrives after the position has jumped', async () => {
        const { movePositionNorth, getReadings } = await startWatch({}, 500)

        movePositionNorth(5000)
        await jest.advanceTimersByTimeAsync(600)

        expect(getReadings()).toMatchObject(EMPTY_DATA)
    })

    it('fetches the map at once when it is switched on', async () => {
        const { dependencies, getReadings } = await startWatch({
            settings: { showMap: false },
        })

        await Promise.all([
            dependencies.settingsStore.updateState({ showMap: true }),
            jest.advanceTimersByTimeAsync(0),
        ])

        expect(getReadings().mapImagePath).toMatch(/\.png$/)
    })
})
