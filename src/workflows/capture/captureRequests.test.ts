import {
    captureAndRender,
    captureOffline,
    FAKE_ADDRESS,
    setFix,
    startPipeline,
} from '../../../test/actions/pipelineActions'
import { TEST_TIMESTAMP } from '../../../test/builders/photos'
import { NO_PROVIDERS } from '../../../test/fakes/createFakeServices'

beforeEach(() => {
    jest.useFakeTimers({
        now: new Date(TEST_TIMESTAMP),
        doNotFake: ['queueMicrotask'],
    })
})

describe('provider requests', () => {
    it.each([
        [4999, 'stamped'],
        [5001, 'pending_sync'],
    ])(
        'with a map latency of %d ms give status %s',
        async (latencyMs, status) => {
            const pipeline = await startPipeline()
            pipeline.services.mapImageSource.stateStore.setState({ latencyMs })

            const capture = captureAndRender(pipeline)
            await jest.advanceTimersByTimeAsync(5000)

            expect((await capture).status).toBe(status)
        },
    )

    it('keep the address when the map is refused', async () => {
        const pipeline = await startPipeline()
        pipeline.services.mapImageSource.stateStore.setState({
            errorCode: 'unauthorized',
        })

        expect(await captureAndRender(pipeline)).toMatchObject({
            status: 'pending_sync',
            address: FAKE_ADDRESS,
            mapImagePath: null,
        })
    })

    it('leave nothing pending where no address exists', async () => {
        const addressLookup = { fetchAddress: () => Promise.resolve(null) }
        const pipeline = await startPipeline({ overrides: { addressLookup } })

        expect((await captureAndRender(pipeline)).status).toBe('stamped')
    })

    it('leave nothing pending offline without providers', async () => {
        const pipeline = await startPipeline({ overrides: NO_PROVIDERS })

        expect((await captureOffline(pipeline)).status).toBe('stamped')
    })

    it('leave nothing pending offline beyond the latitude range of the map', async () => {
        const pipeline = await startPipeline({
            overrides: { addressLookup: null },
        })
        setFix(pipeline, { lat: 85.06 })

        expect((await captureOffline(pipeline)).status).toBe('stamped')
    })

    it('are not sent when the location is hidden', async () => {
        const pipeline = await startPipeline({
            settings: { showLocation: false },
        })
        const { addressLookup, mapImageSource } = pipeline.services

        await captureAndRender(pipeline)

        expect(
            [addressLookup, mapImageSource].map(
                ({ stateStore }) => stateStore.getState().requestCount,
            ),
        ).toEqual([0, 0])
    })
})
