import {
    captureAndRender,
    FAKE_ADDRESS,
    startPipeline,
} from '../../../test/actions/pipelineActions'
import { TEMPORARY_DIRECTORY } from '../../domain/storagePaths'
import { fetchLivePreviewData } from './fetchLivePreviewData'

describe('fetchLivePreviewData', () => {
    it.each([
        [51.50074, 1],
        [51.50076, 2],
    ])(
        'at latitude %d, followed by a capture at 51.5007, results in %d map requests',
        async (lat, requestCount) => {
            const pipeline = await startPipeline()

            await fetchLivePreviewData(pipeline.dependencies, {
                lat,
                lon: -0.1246,
            })
            await captureAndRender(pipeline)

            expect(
                pipeline.services.mapImageSource.stateStore.getState()
                    .requestCount,
            ).toBe(requestCount)
        },
    )

    it('resolves with the address when the map fails', async () => {
        const { dependencies, services } = await startPipeline()
        services.mapImageSource.stateStore.setState({ errorCode: 'failed' })

        expect(
            await fetchLivePreviewData(dependencies, { lat: 1, lon: 1 }),
        ).toEqual({ address: FAKE_ADDRESS, mapImagePath: null })
    })

    it('keeps at most 256 cached map files', async () => {
        const { dependencies, services } = await startPipeline()

        for (let index = 0; index < 300; index += 1) {
            await fetchLivePreviewData(dependencies, {
                lat: index / 100,
                lon: 1,
            })
        }

        expect(
            services.fileSystem.listFileNames(TEMPORARY_DIRECTORY),
        ).toHaveLength(256)
    })
})
