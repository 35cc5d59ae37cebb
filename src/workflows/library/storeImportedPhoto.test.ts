import {
    readStampedImage,
    startPipeline,
    type Pipeline,
} from '../../../test/actions/pipelineActions'
import { addFakeImage } from '../../../test/fakes/fakeImageResizer'
import { getStampedPath } from '../../domain/storagePaths'
import { storeImportedPhoto } from './storeImportedPhoto'

function importImage({ dependencies, services }: Pipeline, fileName: string) {
    const image = addFakeImage(services.fileSystem, {
        width: 1600,
        height: 1200,
        content: 'import',
    })
    return storeImportedPhoto(dependencies, image, {
        fileName,
        projectName: null,
        capturedAt: '2026-03-03T10:00:00.000Z',
        utcOffsetMinutes: 0,
        localDate: '2026-03-03',
        captureTimeKind: 'zoned',
        location: null,
    })
}

describe('storeImportedPhoto', () => {
    it('stores the image without a stamp', async () => {
        const pipeline = await startPipeline()

        const { id } = await importImage(pipeline, 'IMG_1.HEIC')

        expect(await readStampedImage(pipeline, id)).toEqual({
            width: 1600,
            height: 1200,
            content: 'import',
        })
    })

    it('gives files with one base name distinct, sanitized paths', async () => {
        const pipeline = await startPipeline()

        const photos = await Promise.all(
            ['../IMG_1.HEIC', 'img_1.png'].map((name) =>
                importImage(pipeline, name),
            ),
        )

        expect(photos.map(getStampedPath)).toEqual([
            'Photos/Imported/IMG_1.jpg',
            'Photos/Imported/img_1_1.jpg',
        ])
    })
})
