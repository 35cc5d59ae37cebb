import { buildPhoto } from '../../test/builders'
import { encodeFakeJpeg } from '../../test/fakes/fakeJpeg'
import {
    captureAndRender,
    failRenderJobs,
    getStoredPhoto,
    listPhotos,
    listStampedPaths,
    readStampedImage,
    restartPipeline,
    setOnline,
    startCapture,
    startPipeline,
} from '../../test/pipelineActions'
import { MS_PER_DAY } from '../domain/dateTime'
import { getStampedPath } from '../domain/storagePaths'
import { editPhotoNote } from './library/editPhotoNote'
import { resumeRendering } from './startup'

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

    it('recovers an original whose journal entry is unreadable', async () => {
        const before = await startPipeline({ photos: [buildPhoto()] })
        const { writeFile } = before.services.fileSystem
        await writeFile('.internal/journal/lost.json', '')
        await writeFile(
            '.internal/originals/lost.jpg',
            encodeFakeJpeg({ width: 4, height: 3, content: 'lost' }),
        )

        expect(listStampedPaths(await restartPipeline(before))).toContain(
            'Photos/Recovered/lost.jpg',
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
