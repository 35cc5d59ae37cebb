import { load as loadTags, type ExpandedTags } from 'exifreader'
import * as v from 'valibot'
import type { Coordinates } from './location'

export interface PhotoMetadata {
    /** `DateTimeOriginal` as `YYYY-MM-DDTHH:mm:ss`. */
    readonly localDateTime: string | null
    /** `OffsetTimeOriginal` in minutes east of UTC. */
    readonly utcOffsetMinutes: number | null
    readonly location: Coordinates | null
    /** Meters above mean sea level. */
    readonly altitudeM: number | null
    /** True if `insertExif` marked the position as simulated. */
    readonly isMocked: boolean
}

const MockedMethodTagSchema = v.object({ description: v.literal('SIMULATED') })

function readTags(bytes: Uint8Array): ExpandedTags {
    try {
        return loadTags(bytes, {
            expanded: true,
            includeTags: {
                exif: [
                    'DateTimeOriginal',
                    'OffsetTimeOriginal',
                    'GPSProcessingMethod',
                ],
                gps: true,
            },
        })
    } catch {
        // The image decoder decides whether the file is usable, not its metadata.
        return {}
    }
}

function parseDateTime(text = ''): string | null {
    const isoText = text.replace(/^(\d{4}):(\d\d):(\d\d) /, '$1-$2-$3T')
    const timestampMs = Date.parse(`${isoText}Z`)
    // The round trip rejects dates that `Date.parse` rolls over, such as 30 February.
    const isValid =
        !Number.isNaN(timestampMs) &&
        new Date(timestampMs).toISOString().slice(0, 19) === isoText
    return isValid ? isoText : null
}

function parseUtcOffset(text = ''): number | null {
    const match = /^([+-])(0\d|1[0-4]):([0-5]\d)$/.exec(text)
    if (!match) {
        return null
    }
    const minutes = Number(match[2]) * 60 + Number(match[3])
    // Subtracting from 0 avoids -0.
    return match[1] === '-' ? 0 - minutes : minutes
}

/** Cameras without a fix write 0, 0 or the rational 0/0, which parses as NaN. */
function parseCoordinates(lat = NaN, lon = NaN): Coordinates | null {
    const isInRange = Math.abs(lat) <= 90 && Math.abs(lon) <= 180
    return isInRange && (lat !== 0 || lon !== 0) ? { lat, lon } : null
}

/** Reads the EXIF of a whole JPEG, HEIC, PNG or WebP file. A missing or invalid value is `null`. */
export function readPhotoMetadata(bytes: Uint8Array): PhotoMetadata {
    const { exif, gps } = readTags(bytes)
    const altitudeM = gps?.Altitude ?? NaN
    return {
        localDateTime: parseDateTime(exif?.DateTimeOriginal?.description),
        utcOffsetMinutes: parseUtcOffset(exif?.OffsetTimeOriginal?.description),
        location: parseCoordinates(gps?.Latitude, gps?.Longitude),
        altitudeM: Number.isFinite(altitudeM) ? altitudeM : null,
        isMocked: v.is(MockedMethodTagSchema, exif?.GPSProcessingMethod),
    }
}
