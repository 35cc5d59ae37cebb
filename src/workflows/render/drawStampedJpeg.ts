import { serializeValue } from '../../db/format'
import { readJsonFile } from '../../db/jsonFile'
import { readJpegSize } from '../../domain/jpeg'
import type { Photo, PixelSize } from '../../domain/photo'
import { CountSchema } from '../../domain/schemaPrimitives'
import { getAttemptCountPath } from '../../domain/storagePaths'
import type { FileSystem } from '../../services/fileSystem'
import type { RenderRequest } from '../../stores/renderJobStore'
import type { Dependencies } from '../dependencies'
import { readMarkup } from '../library/readMarkup'
import { runWithTemporaryJpeg } from '../storage/temporaryFiles'

const MAX_LONG_SIDE = 4096
/** A quarter of the memory, for a device on which the full size fails. */
const RETRY_LONG_SIDE = 2048
/** iOS reports memory exhaustion by killing the app, which would otherwise repeat at each start. */
const MAX_FULL_SIZE_KILL_COUNT = 2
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

/** Downscales a larger original first: the host decodes all of it, and Android cannot draw a bitmap over 100 MB. */
async function captureStampAtSize(
    dependencies: Dependencies,
    request: Omit<RenderRequest, 'size'>,
    maxLongSide: number,
): Promise<Uint8Array> {
    const { fileSystem, imageResizer } = dependencies
    const { photo } = request
    const size = limitSize(photo, maxLongSide)
    if (size.width === photo.width || photo.originalPath === null) {
        return captureStamp(dependencies, { ...request, size })
    }

    const { uri } = await imageResizer.resizeImage(
        fileSystem.getUri(photo.originalPath),
        { maxLongSide, format: 'jpeg', quality: 1 },
    )
    return runWithTemporaryJpeg(fileSystem, async (originalPath) => {
        await fileSystem.moveExternalFile(uri, originalPath)
        return captureStamp(dependencies, {
            ...request,
            photo: { ...photo, originalPath },
            size,
        })
    })
}

async function captureStampWithRetry(
    dependencies: Dependencies,
    request: Omit<RenderRequest, 'size'>,
    maxLongSide: number,
): Promise<Uint8Array> {
    try {
        return await captureStampAtSize(dependencies, request, maxLongSide)
    } catch (error) {
        dependencies.logger.logError(error)
        return captureStampAtSize(dependencies, request, RETRY_LONG_SIDE)
    }
}

/** An image that fails to load would fail every render of the photo. */
function omitMissingImages(fileSystem: FileSystem, photo: Photo): Photo {
    const filterPath = (path: string | null): string | null =>
        path !== null && fileSystem.hasFile(path) ? path : null
    return {
        ...photo,
        mapImagePath: filterPath(photo.mapImagePath),
        logoPath: filterPath(photo.logoPath),
    }
}

/** Draws the original, the markup and the stamp of `photo`. The result has no EXIF yet. */
export async function drawStampedJpeg(
    dependencies: Dependencies,
    photo: Photo,
): Promise<Uint8Array> {
    const { fileSystem, i18n } = dependencies
    const request = {
        photo: omitMissingImages(fileSystem, photo),
        markup: photo.hasMarkup
            ? await readMarkup(dependencies, photo.id)
            : null,
        t: i18n.getFixedT(photo.stampSettings.language),
    }

    const countPath = getAttemptCountPath(photo.id)
    const killCount =
        (await readJsonFile(fileSystem, countPath, CountSchema)) ?? 0
    const maxLongSide =
        killCount < MAX_FULL_SIZE_KILL_COUNT ? MAX_LONG_SIDE : RETRY_LONG_SIDE
    try {
        await fileSystem.writeFile(countPath, serializeValue(killCount + 1))
        return await captureStampWithRetry(dependencies, request, maxLongSide)
    } finally {
        fileSystem.deleteFile(countPath)
    }
}
