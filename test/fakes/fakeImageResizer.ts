import type { ImageFile, ImageResizer } from '../../src/services/imageResizer'
import type { FakeFileSystem } from './fakeFileSystem'
import { decodeFakeJpeg, encodeFakeJpeg, type FakeImage } from './fakeJpeg'

/** Stores `image` as a temporary file, as a camera or picker does. */
export function addFakeImage(
    fileSystem: FakeFileSystem,
    image: FakeImage,
): ImageFile {
    return {
        uri: fileSystem.addExternalFile(encodeFakeJpeg(image)),
        width: image.width,
        height: image.height,
    }
}

export function createFakeImageResizer(
    fileSystem: FakeFileSystem,
): ImageResizer {
    return {
        resizeImage: async (uri, { maxLongSide }) => {
            await Promise.resolve()
            const { width, height, content } = decodeFakeJpeg(
                fileSystem.readUri(uri),
            )
            const scale = Math.min(1, maxLongSide / Math.max(width, height))
            return addFakeImage(fileSystem, {
                width: Math.round(width * scale),
                height: Math.round(height * scale),
                content,
            })
        },
    }
}
