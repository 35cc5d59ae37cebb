import {
    createTestDependencies,
    type TestOptions,
} from '../../../test/harness/createTestDependencies'
import { getWeather } from './getWeather'

const LONDON = { lat: 51.5007, lon: -0.1246 }

async function createWeatherClient(options?: TestOptions) {
    const { dependencies, services } = await createTestDependencies(options)
    const { stateStore } = services.weatherSource
    return {
        dependencies,
        stateStore,
        getRequestCount: () => stateStore.getState().requestCount,
    }
}

beforeEach(() => {
    jest.useFakeTimers({ doNotFake: ['queueMicrotask'] })
})

describe('getWeather', () => {
    it('shares one request between concurrent callers', async () => {
        const { dependencies, getRequestCount } = await createWeatherClient()

        await Promise.all([
            getWeather(dependencies, LONDON),
            getWeather(dependencies, LONDON),
        ])

        expect(getRequestCount()).toBe(1)
    })

    it.each([
        [599_999, 1],
        [600_000, 2],
    ])(
        'called again after %d ms has sent %d requests',
        async (elapsedMs, requestCount) => {
            const { dependencies, getRequestCount } =
                await createWeatherClient()
            await getWeather(dependencies, LONDON)
            jest.advanceTimersByTime(elapsedMs)

            await getWeather(dependencies, LONDON)

            expect(getRequestCount()).toBe(requestCount)
        },
    )

    it.each([
        [0, 0.0899],
        [80, 0.5179],
    ])(
        'sends one request per kilometer along 10 km of latitude %d',
        async (lat, spanDegrees) => {
            const { dependencies, getRequestCount } =
                await createWeatherClient()

            for (let step = 0; step <= 100; step += 1) {
                await getWeather(dependencies, {
                    lat,
                    lon: (spanDegrees * step) / 100,
                })
            }

            expect(getRequestCount()).toBe(11)
        },
    )

    it('counts a failed request against the limit', async () => {
        const { dependencies, stateStore } = await createWeatherClient()
        stateStore.setState({ errorCode: 'failed' })
        await getWeather(dependencies, LONDON)
        stateStore.setState({ errorCode: null })

        expect(await getWeather(dependencies, LONDON)).toBeNull()
    })

    it.each([{ showLocation: false }, { showWeather: false }])(
        'sends no request with %j',
        async (settings) => {
            const { dependencies, getRequestCount } = await createWeatherClient(
                { settings },
            )

            await getWeather(dependencies, LONDON)

            expect(getRequestCount()).toBe(0)
        },
    )
})
