import {
    ARROW_MARKUP,
    captureAndRender,
    listPhotos,
    startCapture,
    startPipeline,
} from '../../../test/actions/pipelineActions'
import { deletePhotos } from './deletePhotos'
import { purgePhotos } from './purgePhotos'
import { restorePhotos } from './restorePhotos'
import { saveMarkup } from './saveMarkup'

describe('restorePhotos', () => {
    it('returns a deleted photo unchanged', async () => {
        const pipeline = await startPipeline()
        const photo = await captureAndRender(pipeline)
        await deletePhotos(pipeline.dependencies, [photo.id])

        await restorePhotos(pipeline.dependencies, [photo.id])

        expect(listPhotos(pipeline)).toEqual([photo])
    })

    it('does not reschedule the reminder that the deletion cancelled', async () => {
        const pipeline = await startPipeline({
            settings: { autoReminderOn: true },
        })
        const { id } = await captureAndRender(pipeline)
        await deletePhotos(pipeline.dependencies, [id])

        await restorePhotos(pipeline.dependencies, [id])

        expect(
            pipeline.services.reminderScheduler.stateStore.getState().scheduled,
        ).toEqual([])
    })
})

describe('purgePhotos', () => {
    it('deletes every file of the photo', async () => {
        const pipeline = await startPipeline()
        const { id } = await captureAndRender(pipeline)
        await saveMarkup(pipeline.dependencies, id, ARROW_MARKUP)
        await deletePhotos(pipeline.dependencies, [id])

        await purgePhotos(pipeline.dependencies, [id])

        const paths = pipeline.services.fileSystem.listAllPaths()
        expect(
            paths.filter((path) => !path.startsWith('.internal/temporary/')),
        ).toEqual([])
    })

    it('leaves no file of a capture that is completed afterwards', async () => {
        const pipeline = await startPipeline({ settings: { showMap: false } })
        const { photo, completeCapture, waitForRender } =
            await startCapture(pipeline)
        await deletePhotos(pipeline.dependencies, [photo.id])

        await purgePhotos(pipeline.dependencies, [photo.id])
        await completeCapture('Pump 3')
        await waitForRender()

        expect(pipeline.services.fileSystem.listAllPaths()).toEqual([])
    })

    it('skips a photo that is not in the recycle bin', async () => {
        const pipeline = await startPipeline()
        const photo = await captureAndRender(pipeline)

        await purgePhotos(pipeline.dependencies, [photo.id])

        expect(listPhotos(pipeline)).toEqual([photo])
    })
})
