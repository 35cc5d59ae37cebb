import {
    formatIsoOffset,
    getLocalDateTime,
    getUtcOffsetMinutes,
} from './dateTime'
import type { PhotoMetadata } from './exif'
import { MAX_IMPORT_BYTES, MAX_IMPORT_PIXELS } from './limits'
import type { Photo, PixelSize } from './photo'

export type ImportFailureCause =
    'tooManyBytes' | 'tooManyPixels' | 'unreadable' | 'writeFailed'

export interface ImportFailure {
    readonly fileName: string
    readonly cause: ImportFailureCause
}

type CaptureTime = Pick<
    Photo,
    'capturedAt' | 'utcOffsetMinutes' | 'captureTimeKind'
>

/** The record fields that an import takes from its EXIF. */
export type ImportedFields = CaptureTime & Pick<Photo, 'localDate' | 'location'>

export function findExceededImportLimit(
    file: PixelSize & { readonly byteCount: number },
): ImportFailureCause | null {
    if (file.byteCount > MAX_IMPORT_BYTES) {
        return 'tooManyBytes'
    }
    return file.width * file.height > MAX_IMPORT_PIXELS ? 'tooManyPixels' : null
}

function getCaptureTime(metadata: PhotoMetadata, now: Date): CaptureTime {
    const { localDateTime } = metadata
    if (localDateTime === null) {
        return {
            capturedAt: now.toISOString(),
            utcOffsetMinutes: getUtcOffsetMinutes(now),
            captureTimeKind: 'unknown',
        }
    }
    // Without an EXIF offset, the device's offset on that date orders the photo. It is never shown.
    const utcOffsetMinutes =
        metadata.utcOffsetMinutes ??
        Math.round(getUtcOffsetMinutes(new Date(localDateTime)))
    return {
        capturedAt: new Date(
            localDateTime + formatIsoOffset(utcOffsetMinutes),
        ).toISOString(),
        utcOffsetMinutes,
        captureTimeKind: metadata.utcOffsetMinutes === null ? 'local' : 'zoned',
    }
}

export function getImportedFields(
    metadata: PhotoMetadata,
    now: Date,
): ImportedFields {
    const captureTime = getCaptureTime(metadata, now)
    return {
        ...captureTime,
        localDate: getLocalDateTime(
            captureTime.capturedAt,
            captureTime.utcOffsetMinutes,
        ).date,
        location: metadata.location && {
            ...metadata.location,
            accuracyM: null,
            altitudeHae: null,
            altitudeMsl: metadata.altitudeM,
            isMocked: metadata.isMocked,
        },
    }
}
