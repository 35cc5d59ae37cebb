import {
    ImageManipulator,
    SaveFormat,
    type ImageRef,
} from 'expo-image-manipulator'
import PQueue from 'p-queue'
import type { ImageFile, ImageResizer, ResizeOptions } from '../imageResizer'

async function resizeImage(
    sourceUri: string,
    { maxLongSide, format, quality }: ResizeOptions,
): Promise<ImageFile> {
    const context = ImageManipulator.manipulate(sourceUri, {
        maxWidth: maxLongSide,
        maxHeight: maxLongSide,
    })
    let image: ImageRef | undefined
    try {
        image = await context.renderAsync()
        const { uri, width, height } = await image.saveAsync({
            format: format === 'png' ? SaveFormat.PNG : SaveFormat.JPEG,
            compress: quality,
        })
        return { uri, width, height }
    } finally {
        image?.release()
        context.release()
    }
}

export function createDeviceImageResizer(): ImageResizer {
    // A decoded 12-megapixel image occupies 48 MB, so only one is in memory at a time.
    const queue = new PQueue({ concurrency: 1 })

    return {
        resizeImage: (uri, options) =>
            queue.add(() => resizeImage(uri, options)),
    }
}
