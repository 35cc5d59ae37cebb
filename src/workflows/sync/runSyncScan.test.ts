import {
    captureOffline,
    failRenderJobs,
    FAKE_ADDRESS,
    getScanState,
    getStoredPhoto,
    listPhotos,
    readStampedImage,
    startPipeline,
    startWithPendingPhotos,
    watchRenderJobs,
    type Pipeline,
} from '../../../test/actions/pipelineActions'
import { ORIGINALS_DIRECTORY } from '../../domain/storagePaths'
import { runSyncScan } from './runSyncScan'
import { stopSyncScan } from './stopSyncScan'

async function stopScanAtFirstRender(pipeline: Pipeline) {
    const unsubscribe = watchRenderJobs(pipeline, () => {
        stopSyncScan(pipeline.dependencies)
    })
    await runSyncScan(pipeline.dependencies)
    unsubscribe()
}

beforeEach(() => {
    jest.useFakeTimers({ doNotFake: ['queueMicrotask'] })
})

describe('a successful scan', () => {
    it('stamps the address onto the original', async () => {
        const pipeline = await startPipeline()
        const { id } = await captureOffline(pipeline, 'Pump 3')

        await runSyncScan(pipeline.dependencies)

        expect((await readStampedImage(pipeline, id)).content).toBe(
            `picture 1 | stamp: Pump 3, ${FAKE_ADDRESS}`,
        )
    })

    it('keeps the stored time, layout and stamp settings after the settings and the clock have changed', async () => {
        const pipeline = await startPipeline()
        const { id, capturedAt, localDate, templateLayout, stampSettings } =
            await captureOffline(pipeline)
        jest.advanceTimersByTime(3 * 86_400_000)
        await pipeline.dependencies.settingsStore.updateState({
            coordFormat: 'mgrs',
            templateLayout: { x: 0, y: 0, scale: 1.2 },
        })

        await runSyncScan(pipeline.dependencies)

        expect(getStoredPhoto(pipeline, id)).toMatchObject({
            status: 'stamped',
            mapImagePath: `.internal/maps/${id}.png`,
            weather: null,
            edits: [{ type: 'scan', revision: 2 }],
            capturedAt,
            localDate,
            templateLayout,
            stampSettings,
        })
    })

    it('is restricted to the given ids for a retry', async () => {
        const pipeline = await startPipeline()
        const skipped = await captureOffline(pipeline)
        const retried = await captureOffline(pipeline)

        await runSyncScan(pipeline.dependencies, [retried.id])

        expect(
            [skipped, retried].map(
                ({ id }) => getStoredPhoto(pipeline, id).status,
            ),
        ).toEqual(['pending_sync', 'stamped'])
    })

    it.each([
        [true, null, 1],
        [false, null, 0],
        [false, 'failed', 1],
    ] as const)(
        'with keepOriginal %s and map error %s leaves %d originals',
        async (keepOriginal, errorCode, originalCount) => {
            const pipeline = await startPipeline({ settings: { keepOriginal } })
            await captureOffline(pipeline)
            pipeline.services.mapImageSource.stateStore.setState({ errorCode })

            await runSyncScan(pipeline.dependencies)

            expect(
                pipeline.services.fileSystem.listFileNames(ORIGINALS_DIRECTORY),
            ).toHaveLength(originalCount)
        },
    )
})

describe('failures', () => {
    it('are recorded with their cause, keeping what arrived', async () => {
        const pipeline = await startWithPendingPhotos(1)
        pipeline.services.mapImageSource.stateStore.setState({
            errorCode: 'timeout',
        })

        await runSyncScan(pipeline.dependencies)

        expect(listPhotos(pipeline)).toMatchObject([
            {
                status: 'sync_failed',
                syncFailure: { step: 'map', cause: 'timeout' },
                address: FAKE_ADDRESS,
            },
        ])
    })

    it('of the renderer do not stop the scan', async () => {
        const pipeline = await startWithPendingPhotos(3)
        failRenderJobs(pipeline)

        await runSyncScan(pipeline.dependencies)

        expect(getScanState(pipeline)).toMatchObject({
            status: 'done',
            totalCount: 3,
            doneCount: 0,
            failedCount: 3,
        })
    })

    it('are cleared by a successful retry', async () => {
        const pipeline = await startWithPendingPhotos(1)
        const stopFailing = failRenderJobs(pipeline)
        await runSyncScan(pipeline.dependencies)
        stopFailing()

        await runSyncScan(pipeline.dependencies)

        expect(listPhotos(pipeline)).toMatchObject([
            { status: 'stamped', syncFailure: null },
        ])
    })

    it.each(['unauthorized', 'unreachable'] as const)(
        'with cause %s stop the scan at the first photo',
        async (errorCode) => {
            const pipeline = await startWithPendingPhotos(3)
            pipeline.services.mapImageSource.stateStore.setState({ errorCode })

            await runSyncScan(pipeline.dependencies)

            expect(getScanState(pipeline)).toMatchObject({
                status: 'stopped',
                stopCause: errorCode,
                failedCount: 1,
            })
        },
    )
})

describe('a stopped scan', () => {
    it('completes only the photo that was rendering', async () => {
        const pipeline = await startWithPendingPhotos(3)

        await stopScanAtFirstRender(pipeline)

        expect(getScanState(pipeline)).toMatchObject({
            status: 'stopped',
            stopCause: 'user',
            doneCount: 1,
        })
    })

    it('resumes with the remaining photos', async () => {
        const pipeline = await startWithPendingPhotos(3)
        await stopScanAtFirstRender(pipeline)

        await runSyncScan(pipeline.dependencies)

        expect(getScanState(pipeline)).toMatchObject({
            status: 'done',
            totalCount: 2,
            doneCount: 2,
        })
    })
})
