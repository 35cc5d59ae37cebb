import { createTestDependencies } from '../../../test/harness/createTestDependencies'
import { getLiveSnapshot } from './liveSnapshot'
import { watchFixes } from './watchFixes'

async function createFixture() {
    const { dependencies, services } = await createTestDependencies()
    jest.useFakeTimers()
    return { dependencies, locationSource: services.locationSource }
}

afterEach(() => {
    jest.useRealTimers()
})

describe('watchFixes', () => {
    it('publishes a fix synchronously', async () => {
        const { dependencies } = await createFixture()

        watchFixes(dependencies)

        expect(getLiveSnapshot(dependencies).location).toMatchObject({
            lat: 51.5007,
            lon: -0.1246,
        })
    })

    it('derives the MSL altitude of an HAE fix for the live stamp', async () => {
        const { dependencies, locationSource } = await createFixture()
        locationSource.stateStore.setState({
            lat: 50.6329,
            lon: 3.0665,
            altitudeM: 66.7,
            altitudeDatum: 'hae',
        })

        watchFixes(dependencies)
        await jest.advanceTimersByTimeAsync(0)

        expect(getLiveSnapshot(dependencies).location?.altitudeMsl).toBeCloseTo(
            22,
            1,
        )
    })

    it('ignores a cached first fix that is older than 30 s', async () => {
        const { dependencies, locationSource } = await createFixture()
        jest.spyOn(locationSource, 'watchLocation').mockImplementation(
            (onFix) => {
                onFix({
                    ...locationSource.stateStore.getState(),
                    timestampMs: Date.now() - 30_001,
                    receivedAtMs: Date.now(),
                })
                return jest.fn()
            },
        )

        watchFixes(dependencies)

        expect(getLiveSnapshot(dependencies).location).toBeNull()
    })

    it('restarts the watch when location services are switched on', async () => {
        const { dependencies, locationSource } = await createFixture()
        locationSource.stateStore.setState({ availability: 'services_off' })
        watchFixes(dependencies)
        await jest.advanceTimersByTimeAsync(0)
        const watchLocation = jest.spyOn(locationSource, 'watchLocation')

        locationSource.stateStore.setState({ availability: 'precise' })
        await jest.advanceTimersByTimeAsync(9000)

        expect(watchLocation).toHaveBeenCalledTimes(1)
    })

    it('leaves no timer running when it is stopped during an availability check', async () => {
        const { dependencies, locationSource } = await createFixture()
        locationSource.stateStore.setState({ availability: 'approximate' })

        const stopWatch = watchFixes(dependencies)
        stopWatch()
        await jest.advanceTimersByTimeAsync(0)

        expect(jest.getTimerCount()).toBe(0)
    })
})
