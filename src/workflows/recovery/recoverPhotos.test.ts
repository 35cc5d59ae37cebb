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
} from '../../../test/pipelineActions'
import { SIDECARS_DIRECTORY } from '../../domain/storagePaths'

function eraseRecordsAndSidecars({ services }: Pipeline) {
    services.keyValueStorage.values.clear()
    services.fileSystem.deleteDirectory(SIDECARS_DIRECTORY)
}

describe('recovery from a corrupt shard', () => {
    async function corruptAndRestart() {
        const before = await startPipeline()
        const photo = await captureAndRender(before, 'Pump 3')
        before.services.keyValueStorage.values.set(
            'photos/0',
            '{"version":1,"da',
        )
        return { photo, pipeline: await restartPipeline(before) }
    }

    it('rebuilds the records from their sidecars', async () => {
        const { photo, pipeline } = await corruptAndRestart()

        expect(listPhotos(pipeline)).toEqual([photo])
    })

    it('never overwrites the shard', async () => {
        const { pipeline } = await corruptAndRestart()

        await captureAndRender(pipeline)

        expect(pipeline.services.keyValueStorage.values.get('photos/0')).toBe(
            '{"version":1,"da',
        )
    })

    it('tells the user at the first start only', async () => {
        const { pipeline } = await corruptAndRestart()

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
        const before = await startPipeline()
        const photo = await captureAndRender(before, 'Pump 3')
        before.services.keyValueStorage.values.clear()

        expect(listPhotos(await restartPipeline(before))).toEqual([photo])
    })

    it('continues the sequence numbers', async () => {
        const before = await startPipeline()
        await captureAndRender(before)
        await captureAndRender(before)
        before.services.keyValueStorage.values.clear()

        const photo = await captureAndRender(await restartPipeline(before))

        expect(photo.sequenceNumber).toBe(3)
    })

    it('adds a stamped file without a sidecar with only its EXIF values', async () => {
        const before = await startPipeline()
        setFix(before, { lat: 12.5, lon: 77.5 })
        const lost = await captureAndRender(before, 'Pump 3')
        eraseRecordsAndSidecars(before)

        const photos = listPhotos(await restartPipeline(before))

        expect(
            photos.find(({ fileName }) => fileName === lost.fileName),
        ).toMatchObject({
            source: 'imported',
            originalPath: null,
            capturedAt: `${lost.capturedAt.slice(0, 19)}.000Z`,
            location: { lat: 12.5, lon: 77.5, accuracyM: null },
            address: null,
        })
    })

    it('keeps the mark of a mocked fix on a stamped file without a sidecar', async () => {
        const before = await startPipeline()
        setFix(before, { isMocked: true })
        await captureAndRender(before)
        eraseRecordsAndSidecars(before)

        const photos = listPhotos(await restartPipeline(before))

        expect(
            photos.flatMap(({ location }) => location?.isMocked ?? []),
        ).toEqual([true])
    })

    it('adds an original without a sidecar with no time and no location', async () => {
        const before = await startPipeline()
        setOnline(before, false)
        await startCapture(before)
        eraseRecordsAndSidecars(before)

        expect(listPhotos(await restartPipeline(before))).toMatchObject([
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
        const before = await startPipeline()
        await before.services.fileSystem.writeFile(
            'Photos/Site/damaged.jpg',
            'not a JPEG',
        )

        expect(listStampedPaths(await restartPipeline(before))).toEqual([
            'Photos/Site/damaged.jpg',
        ])
    })
})
