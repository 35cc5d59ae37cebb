import {
    ARROW_MARKUP,
    captureAndRender,
    captureOffline,
    getStoredPhoto,
    readStampedImage,
    startPipeline,
    watchRenderJobs,
} from '../../../test/actions/pipelineActions'
import { NO_PROVIDERS } from '../../../test/fakes/createFakeServices'
import {
    getMarkupPath,
    getOriginalPath,
    getStampedPath,
} from '../../domain/storagePaths'
import { editPhotoNote } from './editPhotoNote'
import { readMarkup } from './readMarkup'
import { removeOriginals } from './removeOriginals'
import { restampPhoto } from './restampPhoto'
import { saveMarkup } from './saveMarkup'

async function startWithPhoto() {
    const pipeline = await startPipeline({ overrides: NO_PROVIDERS })
    const photo = await captureAndRender(pipeline, 'Pump 3')
    return {
        pipeline,
        dependencies: pipeline.dependencies,
        photo,
        id: photo.id,
    }
}

describe('editPhotoNote', () => {
    it('re-stamps from the original', async () => {
        const { pipeline, dependencies, id } = await startWithPhoto()

        await editPhotoNote(dependencies, id, 'Pump 4')

        expect((await readStampedImage(pipeline, id)).content).toBe(
            'picture 1 | stamp: Pump 4',
        )
    })

    it('re-stamps after the document directory has moved', async () => {
        const { pipeline, dependencies, id } = await startWithPhoto()
        pipeline.services.fileSystem.disk.documentDirectoryUri =
            'file:///moved/'

        await editPhotoNote(dependencies, id, 'Pump 4')

        expect((await readStampedImage(pipeline, id)).content).toBe(
            'picture 1 | stamp: Pump 4',
        )
    })

    it('changes only the record when the original is not kept', async () => {
        const { pipeline, dependencies, photo, id } = await startWithPhoto()
        await removeOriginals(dependencies, [id])

        await editPhotoNote(dependencies, id, 'Pump 4')

        expect(getStoredPhoto(pipeline, id)).toMatchObject({
            dynamicNote: 'Pump 4',
            edits: [{ type: 'note', revision: 1 }],
            versions: photo.versions,
        })
    })

    it('records no edit for unchanged text', async () => {
        const { pipeline, dependencies, id } = await startWithPhoto()

        await editPhotoNote(dependencies, id, 'Pump 3')

        expect(getStoredPhoto(pipeline, id).edits).toEqual([])
    })

    it('rejects more than 200 graphemes', async () => {
        const { dependencies, id } = await startWithPhoto()

        await expect(
            editPhotoNote(dependencies, id, 'वि'.repeat(201)),
        ).rejects.toThrow(
            'dynamicNote must have 0 to 200 graphemes, received 201',
        )
    })
})

describe('saveMarkup', () => {
    it('passes the markup to the renderer', async () => {
        const { pipeline, dependencies, id } = await startWithPhoto()
        const onJob = jest.fn()
        watchRenderJobs(pipeline, onJob)

        await saveMarkup(dependencies, id, ARROW_MARKUP)

        expect(onJob.mock.calls).toMatchObject([[{ markup: ARROW_MARKUP }]])
    })

    it('removes the markup when no shape is left', async () => {
        const { dependencies, id } = await startWithPhoto()
        await saveMarkup(dependencies, id, ARROW_MARKUP)

        await saveMarkup(dependencies, id, { shapes: [] })

        expect(await readMarkup(dependencies, id)).toBeNull()
    })

    it('rejects when the original is not kept', async () => {
        const { dependencies, id } = await startWithPhoto()
        await removeOriginals(dependencies, [id])

        await expect(
            saveMarkup(dependencies, id, ARROW_MARKUP),
        ).rejects.toThrow('has no original')
    })
})

describe('readMarkup', () => {
    it('rejects an unreadable file', async () => {
        const { dependencies, id } = await startWithPhoto()
        await dependencies.fileSystem.writeFile(getMarkupPath(id), '{')

        await expect(readMarkup(dependencies, id)).rejects.toThrow(
            'is not valid markup',
        )
    })
})

describe('restampPhoto', () => {
    it('recreates a missing stamped file', async () => {
        const { pipeline, dependencies, photo, id } = await startWithPhoto()
        dependencies.fileSystem.deleteFile(getStampedPath(photo))

        await restampPhoto(dependencies, id)

        expect((await readStampedImage(pipeline, id)).content).toBe(
            'picture 1 | stamp: Pump 3',
        )
    })
})

describe('removeOriginals', () => {
    it('deletes the original of a finished photo', async () => {
        const { dependencies, id } = await startWithPhoto()

        await removeOriginals(dependencies, [id])

        expect(dependencies.fileSystem.hasFile(getOriginalPath(id))).toBe(false)
    })

    it('keeps the original of a pending photo', async () => {
        const pipeline = await startPipeline()
        const { id } = await captureOffline(pipeline)

        await removeOriginals(pipeline.dependencies, [id])

        expect(pipeline.services.fileSystem.hasFile(getOriginalPath(id))).toBe(
            true,
        )
    })

    it('keeps the original when the stamped file is damaged', async () => {
        const { dependencies, photo, id } = await startWithPhoto()
        await dependencies.fileSystem.writeFile(
            getStampedPath(photo),
            'damaged',
        )

        await removeOriginals(dependencies, [id])

        expect(dependencies.fileSystem.hasFile(getOriginalPath(id))).toBe(true)
    })
})
