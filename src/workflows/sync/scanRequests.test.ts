import {
    getScanState,
    startPipeline,
    startWithPendingPhotos,
    type Pipeline,
} from '../../../test/actions/pipelineActions'
import { buildLocation, buildPhoto } from '../../../test/builders/photos'
import { runSyncScan } from './runSyncScan'

function getMapRequestCount({ services }: Pipeline) {
    return services.mapImageSource.stateStore.getState().requestCount
}

beforeEach(() => {
    jest.useFakeTimers({ doNotFake: ['queueMicrotask'] })
})

describe('a rate limit', () => {
    async function startRateLimitedScan() {
        const pipeline = await startWithPendingPhotos(1)
        pipeline.services.mapImageSource.stateStore.setState({
            errorCode: 'rate_limited',
        })
        void runSyncScan(pipeline.dependencies)
        return pipeline
    }

    it.each([
        [1999, 1],
        [2000, 2],
        [6000, 3],
        [600_000, 6],
    ])(
        'after %d ms has caused %d requests',
        async (elapsedMs, requestCount) => {
            const pipeline = await startRateLimitedScan()

            await jest.advanceTimersByTimeAsync(elapsedMs)

            expect(getMapRequestCount(pipeline)).toBe(requestCount)
        },
    )

    it('that ends during the back-off fails no photo', async () => {
        const pipeline = await startRateLimitedScan()
        await jest.advanceTimersByTimeAsync(3000)

        pipeline.services.mapImageSource.stateStore.setState({
            errorCode: null,
        })
        await jest.runAllTimersAsync()

        expect(getScanState(pipeline)).toMatchObject({
            doneCount: 1,
            failedCount: 0,
        })
    })
})

describe('prefetching', () => {
    it('has at most 8 map requests in flight', async () => {
        const pipeline = await startWithPendingPhotos(20)
        pipeline.services.mapImageSource.stateStore.setState({ latencyMs: 300 })

        void runSyncScan(pipeline.dependencies)
        await jest.advanceTimersByTimeAsync(299)

        expect(getMapRequestCount(pipeline)).toBe(8)
    })

    it('scans 600 photos from 20 positions in a tenth of the virtual time of serial requests', async () => {
        // 0.00009 degrees are 10 m at the equator.
        const photos = Array.from({ length: 600 }, (_, index) =>
            buildPhoto({
                status: 'pending_sync',
                location: buildLocation({
                    lat:
                        Math.floor(index / 30) * 0.01 +
                        Math.sin(index * 7) * 0.00009,
                    lon: 30 + Math.cos(index * 11) * 0.00009,
                }),
            }),
        )
        const pipeline = await startPipeline({ photos })
        pipeline.services.mapImageSource.stateStore.setState({ latencyMs: 300 })
        pipeline.services.addressLookup.stateStore.setState({ latencyMs: 300 })

        void runSyncScan(pipeline.dependencies)
        await jest.advanceTimersByTimeAsync((600 * 2 * 300) / 10)

        expect(getScanState(pipeline)).toMatchObject({
            status: 'done',
            doneCount: 600,
        })
    })
})
