import { buildPhoto } from '../../test/builders'
import {
    captureAndRender,
    failRenderJobs,
    getStoredPhoto,
    listPhotos,
    listStampedPaths,
    readStampedImage,
    restartPipeline,
    setFix,
    setOnline,
    startCapture,
    startPipeline,
    type Pipeline,
} from '../../test/pipelineActions'
import { MS_PER_DAY } from '../domain/dateTime'
import { getStampedPath, SIDECARS_DIRECTORY } from '../domain/storagePaths'
import { editPhotoNote } from './library/editPhotoNote'
import { resumeRendering } from './startup'

function eraseRecordsAndSidecars({ services }: Pipeline) {
    services.keyValueStorage.values.clear()
    services.fileSystem.deleteDirectory(SIDECARS_DIRECTORY)
}

describe('runStartupMaintenance', () => {
    it('renders a photo whose note sheet was open at a kill', async () => {
        const killed = await startPipeline({
            settings: { permanentNote: 'Site A' },
        })
        setOnline(killed, false)
        const { photo } = await startCapture(killed)

        const pipeline = await restartPipeline(killed)

        expect((await readStampedImage(pipeline, photo.id)).content).toBe(
            'picture 1 | stamp: Site A',
        )
    })

    it('re-stamps from the original after the document directory has moved', async () => {
        const before = await startPipeline()
        const { id } = await captureAndRender(before)
        before.services.fileSystem.disk.documentDirectoryUri =
            'file:///container-2/'

        const pipeline = await restartPipeline(before)
        await editPhotoNote(pipeline.dependencies, id, 'Moved')

        expect((await readStampedImage(pipeline, id)).content).toMatch(
            /^picture 1 \| stamp: Moved/,
        )
    })

    it('stores no absolute URI', async () => {
        const pipeline = await startPipeline()

        await captureAndRender(pipeline)

        expect(
            [...pipeline.services.keyValueStorage.values.values()].join(),
        ).not.toContain('file:')
    })

    it('purges only the photos that were deleted at least 30 days ago', async () => {
        const photos = [29, 30].map((dayCount) =>
            buildPhoto({
                id: `deleted-${dayCount}`,
                deletedAt: new Date(
                    Date.now() - dayCount * MS_PER_DAY,
                ).toISOString(),
            }),
        )

        const pipeline = await startPipeline({ photos })

        expect(listPhotos(pipeline).map(({ id }) => id)).toEqual(['deleted-29'])
    })

    it('lists only the journal when the database is healthy', async () => {
        const before = await startPipeline()
        await captureAndRender(before)
        const listFileNames = jest.spyOn(
            before.services.fileSystem,
            'listFileNames',
        )

        await restartPipeline(before)

        expect(new Set(listFileNames.mock.calls.flat())).toEqual(
            new Set(['.internal/journal']),
        )
    })
})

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

describe('resumeRendering', () => {
    it('renders a photo whose first render failed', async () => {
        const pipeline = await startPipeline()
        const stopFailing = failRenderJobs(pipeline)
        const photo = await captureAndRender(pipeline)
        stopFailing()

        await resumeRendering(pipeline.dependencies)

        expect(listStampedPaths(pipeline)).toEqual([getStampedPath(photo)])
    })

    it('skips a photo whose note sheet is open', async () => {
        const pipeline = await startPipeline()
        const { photo } = await startCapture(pipeline)

        await resumeRendering(pipeline.dependencies)

        expect(getStoredPhoto(pipeline, photo.id).renderedRevision).toBe(0)
    })
})
