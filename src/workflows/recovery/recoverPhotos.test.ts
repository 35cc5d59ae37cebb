import {
    captureAndRender,
    listPhotos,
    listStampedPaths,
    restartPipeline,
    setFix,
    setOnline,
    startCapture,
    startPipeline,
    type Pipeline,
} from '../../../test/actions/pipelineActions'
import { SIDECARS_DIRECTORY } from '../../domain/storagePaths'

function eraseRecordsAndSidecars({ services }: Pipeline) {
    services.keyValueStorage.values.clear()
    services.fileSystem.deleteDirectory(SIDECARS_DIRECTORY)
}

describe('recovery from a corrupt shard', () => {
    async function restartWithCorruptShard() {
        const firstRun = await startPipeline()
        const photo = await captureAndRender(firstRun, 'Pump 3')
        firstRun.services.keyValueStorage.values.set(
            'photos/0',
            '{"version":1,"da',
        )
        return { photo, pipeline: await restartPipeline(firstRun) }
    }

    it('rebuilds the records from their sidecars', async () => {
        const { photo, pipeline } = await restartWithCorruptShard()

        expect(listPhotos(pipeline)).toEqual([photo])
    })

    it('never overwrites the shard', async () => {
        const { pipeline } = await restartWithCorruptShard()

        await captureAndRender(pipeline)

        expect(pipeline.services.keyValueStorage.values.get('photos/0')).toBe(
            '{"version":1,"da',
        )
    })

    it('reports the shard at the first start only', async () => {
        const { pipeline } = await restartWithCorruptShard()

        const starts = [pipeline, await restartPipeline(pipeline)]

        expect(
            starts.map(
                ({ dependencies }) =>
                    dependencies.unreadableDataStore.getState().keys,
            ),
        ).toEqual([['photos'], []])
    })
})

describe('recovery from an erased database', () => {
    it('rebuilds the records from their sidecars', async () => {
        const firstRun = await startPipeline()
        const photo = await captureAndRender(firstRun, 'Pump 3')
        firstRun.services.keyValueStorage.values.clear()

        expect(listPhotos(await restartPipeline(firstRun))).toEqual([photo])
    })

    it('continues the sequence numbers', async () => {
        const firstRun = await startPipeline()
        await captureAndRender(firstRun)
        await captureAndRender(firstRun)
        firstRun.services.keyValueStorage.values.clear()

        const photo = await captureAndRender(await restartPipeline(firstRun))

        expect(photo.sequenceNumber).toBe(3)
    })

    it('adds a stamped file without a sidecar with only its EXIF values', async () => {
        const firstRun = await startPipeline()
        setFix(firstRun, { lat: 12.5, lon: 77.5 })
        const capturedPhoto = await captureAndRender(firstRun, 'Pump 3')
        eraseRecordsAndSidecars(firstRun)

        const photos = listPhotos(await restartPipeline(firstRun))

        expect(
            photos.find(({ fileName }) => fileName === capturedPhoto.fileName),
        ).toMatchObject({
            source: 'imported',
            originalPath: null,
            capturedAt: `${capturedPhoto.capturedAt.slice(0, 19)}.000Z`,
            location: { lat: 12.5, lon: 77.5, accuracyM: null },
            address: null,
        })
    })

    it('keeps the mark of a mocked fix on a stamped file without a sidecar', async () => {
        const firstRun = await startPipeline()
        setFix(firstRun, { isMocked: true })
        await captureAndRender(firstRun)
        eraseRecordsAndSidecars(firstRun)

        const photos = listPhotos(await restartPipeline(firstRun))

        expect(
            photos.flatMap(({ location }) => location?.isMocked ?? []),
        ).toEqual([true])
    })

    it('adds an original without a sidecar with no time and no location', async () => {
        const firstRun = await startPipeline()
        setOnline(firstRun, false)
        await startCapture(firstRun)
        eraseRecordsAndSidecars(firstRun)

        expect(listPhotos(await restartPipeline(firstRun))).toMatchObject([
            {
                directoryName: 'Recovered',
                captureTimeKind: 'unknown',
                location: null,
                width: 3024,
                height: 4032,
            },
        ])
    })

    it('keeps a file that cannot be decoded', async () => {
        const firstRun = await startPipeline()
        await firstRun.services.fileSystem.writeFile(
            'Photos/Site/damaged.jpg',
            'not a JPEG',
        )

        expect(listStampedPaths(await restartPipeline(firstRun))).toEqual([
            'Photos/Site/damaged.jpg',
        ])
    })
})
