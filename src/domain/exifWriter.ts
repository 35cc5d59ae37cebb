import piexif from 'piexifjs'
import { APP_NAME } from './appName'
import type { CaptureSnapshot } from './captureSnapshot'
import { formatIsoOffset, getLocalDateTime } from './dateTime'
import { replaceExifSegment } from './jpeg'
import type { Bearing, PhotoLocation } from './location'
import { roundToDecimals } from './number'
import { getVisibleLocation } from './photo'

const { ExifIFD, GPSIFD, ImageIFD } = piexif

/** An EXIF 2.31 tag that piexifjs does not define. */
const OFFSET_TIME_ORIGINAL = 36881
piexif.TAGS.Exif[OFFSET_TIME_ORIGINAL] = {
    name: 'OffsetTimeOriginal',
    type: 'Ascii',
}

/** At 3 UTF-8 bytes per code unit, fits in the 64 KB segment. */
const MAX_DESCRIPTION_LENGTH = 20_000
const UNITS_PER_ARCSECOND = 100_000
const UNITS_PER_ARCMINUTE = 60 * UNITS_PER_ARCSECOND
const UNITS_PER_DEGREE = 60 * UNITS_PER_ARCMINUTE
const UPRIGHT_ORIENTATION = 1
/** Starts with the 8-byte character code that the tag requires. */
const MOCKED_PROCESSING_METHOD = 'ASCII\0\0\0SIMULATED'

type Rational = [numerator: number, denominator: number]
type Tags = Record<number, string | number | number[] | Rational[]>

/** Rounds before splitting, so that the seconds never reach 60. */
function encodeAngle(degrees: number): Rational[] {
    const units = Math.round(Math.abs(degrees) * UNITS_PER_DEGREE)
    return [
        [Math.floor(units / UNITS_PER_DEGREE), 1],
        [Math.floor((units % UNITS_PER_DEGREE) / UNITS_PER_ARCMINUTE), 1],
        [units % UNITS_PER_ARCMINUTE, UNITS_PER_ARCSECOND],
    ]
}

function encodeHundredths(value: number): Rational {
    return [Math.round(Math.abs(value) * 100), 100]
}

/** piexifjs takes one character per byte. */
function encodeUtf8(text: string): string {
    return Array.from(new TextEncoder().encode(text), (byte) =>
        String.fromCharCode(byte),
    ).join('')
}

function buildGpsTags(location: PhotoLocation, bearing: Bearing | null): Tags {
    const { lat, lon, altitudeMsl, accuracyM, isMocked } = location
    const tags: Tags = {
        [GPSIFD.GPSVersionID]: [2, 3, 0, 0],
        [GPSIFD.GPSLatitudeRef]: lat < 0 ? 'S' : 'N',
        [GPSIFD.GPSLatitude]: encodeAngle(lat),
        [GPSIFD.GPSLongitudeRef]: lon < 0 ? 'W' : 'E',
        [GPSIFD.GPSLongitude]: encodeAngle(lon),
        [GPSIFD.GPSMapDatum]: 'WGS-84',
    }
    if (altitudeMsl !== null) {
        tags[GPSIFD.GPSAltitudeRef] = altitudeMsl < 0 ? 1 : 0
        tags[GPSIFD.GPSAltitude] = encodeHundredths(altitudeMsl)
    }
    if (accuracyM !== null) {
        tags[GPSIFD.GPSHPositioningError] = encodeHundredths(accuracyM)
    }
    if (bearing) {
        const degrees = roundToDecimals(bearing.degrees, 2) % 360
        tags[GPSIFD.GPSImgDirection] = encodeHundredths(degrees)
        tags[GPSIFD.GPSImgDirectionRef] =
            bearing.reference === 'true' ? 'T' : 'M'
    }
    if (isMocked) {
        tags[GPSIFD.GPSProcessingMethod] = MOCKED_PROCESSING_METHOD
    }
    return tags
}

function buildImageTags({ permanentNote, dynamicNote }: CaptureSnapshot): Tags {
    const tags: Tags = {
        [ImageIFD.Orientation]: UPRIGHT_ORIENTATION,
        [ImageIFD.Software]: APP_NAME,
    }
    const description = [permanentNote, dynamicNote].filter(Boolean).join('\n')
    if (description) {
        tags[ImageIFD.ImageDescription] = encodeUtf8(
            description.slice(0, MAX_DESCRIPTION_LENGTH),
        )
    }
    return tags
}

function buildTimeTags({
    capturedAt,
    utcOffsetMinutes,
}: CaptureSnapshot): Tags {
    const { date, time } = getLocalDateTime(capturedAt, utcOffsetMinutes)
    return {
        [ExifIFD.ExifVersion]: '0231',
        [ExifIFD.DateTimeOriginal]: `${date.replaceAll('-', ':')} ${time}`,
        [OFFSET_TIME_ORIGINAL]: formatIsoOffset(utcOffsetMinutes),
    }
}

/** Returns a copy of the upright `jpeg` with the time, notes and visible location of `snapshot` as its EXIF. */
export function insertExif(
    jpeg: Uint8Array,
    snapshot: CaptureSnapshot,
): Uint8Array {
    const location = getVisibleLocation(snapshot)
    const payload = piexif.dump({
        '0th': buildImageTags(snapshot),
        Exif: buildTimeTags(snapshot),
        GPS: location ? buildGpsTags(location, snapshot.bearing) : {},
    })
    return replaceExifSegment(
        jpeg,
        Uint8Array.from(payload, (character) => character.charCodeAt(0)),
    )
}
