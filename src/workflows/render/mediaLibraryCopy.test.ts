import {
    captureAndRender,
    captureOffline,
    startPipeline,
} from '../../../test/actions/pipelineActions'
import { getStampedPath } from '../../domain/storagePaths'
import { editPhotoNote } from '../library/editPhotoNote'
import { runSyncScan } from '../sync/runSyncScan'

describe('the media library', () => {
    it('receives no copy by default', async () => {
        const pipeline = await startPipeline()

        await captureAndRender(pipeline)

        expect(pipeline.services.mediaLibrary.savedPaths).toEqual([])
    })

    it('receives one copy of a photo that is edited later', async () => {
        const pipeline = await startPipeline({
            settings: { mediaLibraryCopyOn: true },
        })
        const photo = await captureAndRender(pipeline)

        await editPhotoNote(pipeline.dependencies, photo.id, 'Pump 4')

        expect(pipeline.services.mediaLibrary.savedPaths).toEqual([
            getStampedPath(photo),
        ])
    })

    it('receives a pending photo only after its scan', async () => {
        const pipeline = await startPipeline({
            settings: { mediaLibraryCopyOn: true },
        })
        const { savedPaths } = pipeline.services.mediaLibrary
        await captureOffline(pipeline)
        const countBeforeScan = savedPaths.length

        await runSyncScan(pipeline.dependencies)

        expect([countBeforeScan, savedPaths.length]).toEqual([0, 1])
    })
})
