import { readJpegSize } from '../../domain/jpeg'
import type { Photo, PixelSize } from '../../domain/photo'
import { loadTranslator } from '../../i18n/i18n'
import type { RenderRequest } from '../../stores/renderJobStore'
import type { Dependencies } from '../dependencies'
import { readMarkup } from '../library/readMarkup'
import { runWithTemporaryJpeg } from '../storage/temporaryFiles'

const MAX_LONG_SIDE = 4096
/** A quarter of the memory, for a device on which the full size fails. */
const RETRY_LONG_SIDE = 2048
/** Layout rounds the size to the device's pixel grid. */
const SIZE_TOLERANCE_PIXELS = 1

function limitSize(
    { width, height }: PixelSize,
    maxLongSide: number,
): PixelSize {
    const scale = Math.min(1, maxLongSide / Math.max(width, height))
    return {
        width: Math.round(width * scale),
        height: Math.round(height * scale),
    }
}

function assertJpegSize(jpeg: Uint8Array, expected: PixelSize): void {
    const { width, height } = readJpegSize(jpeg)
    if (
        Math.abs(width - expected.width) > SIZE_TOLERANCE_PIXELS ||
        Math.abs(height - expected.height) > SIZE_TOLERANCE_PIXELS
    ) {
        throw new Error(
            `The stamped image must be ${expected.width}x${expected.height}, received ${width}x${height}`,
        )
    }
}

async function captureStamp(
    { fileSystem, renderJobStore }: Dependencies,
    request: RenderRequest,
): Promise<Uint8Array> {
    const uri = await renderJobStore.requestStampImage(request)
    return runWithTemporaryJpeg(fileSystem, async (path) => {
        await fileSystem.moveExternalFile(uri, path)
        const jpeg = await fileSystem.readBytes(path)
        assertJpegSize(jpeg, request.size)
        return jpeg
    })
}

/** Draws the original, the markup and the stamp of `photo`. The result has no EXIF yet. */
export async function drawStampedJpeg(
    dependencies: Dependencies,
    photo: Photo,
): Promise<Uint8Array> {
    const { i18n, logger } = dependencies
    const t = await loadTranslator(i18n, photo.stampSettings.language)
    const markup = photo.hasMarkup
        ? await readMarkup(dependencies, photo.id)
        : null
    const captureAtSize = (maxLongSide: number): Promise<Uint8Array> =>
        captureStamp(dependencies, {
            photo,
            markup,
            t,
            size: limitSize(photo, maxLongSide),
        })

    try {
        return await captureAtSize(MAX_LONG_SIDE)
    } catch (error) {
        logger.logError(error)
        return captureAtSize(RETRY_LONG_SIDE)
    }
}
