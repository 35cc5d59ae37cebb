import { forward as convertToMgrs } from 'mgrs'
import proj4 from 'proj4'
import type { Coordinates } from './location'
import { roundToDecimals } from './number'
import type { CoordinateFormat } from './stampSettings'

const CENTISECONDS_PER_MINUTE = 6000
const CENTISECONDS_PER_DEGREE = 60 * CENTISECONDS_PER_MINUTE

const MIN_UTM_LATITUDE = -80
/** Exclusive. */
const MAX_UTM_LATITUDE = 84
const SOUTHERN_FALSE_NORTHING_M = 10_000_000

const GRID_SQUARE_SIZE_M = 100_000
const GRID_COLUMN_LETTERS = 'ABCDEFGHJKLMNPQRSTUVWXYZ'
const GRID_ROW_LETTERS = 'ABCDEFGHJKLMNPQRSTUV'

interface UtmPosition {
    readonly zone: number
    readonly band: string
    /** Truncated to whole meters, like `northing`. */
    readonly easting: number
    readonly northing: number
}

function padDigits(value: number, digitCount: number): string {
    return String(value).padStart(digitCount, '0')
}

/** Six decimals, without a sign when the value rounds to zero. */
export function formatDecimalDegrees(degrees: number): string {
    return roundToDecimals(degrees, 6).toFixed(6)
}

function formatDmsAngle(angle: number, hemisphere: string): string {
    const totalCentiseconds = Math.round(
        Math.abs(angle) * CENTISECONDS_PER_DEGREE,
    )
    const degrees = Math.floor(totalCentiseconds / CENTISECONDS_PER_DEGREE)
    const minutes = Math.floor(totalCentiseconds / CENTISECONDS_PER_MINUTE) % 60
    const seconds = (
        (totalCentiseconds % CENTISECONDS_PER_MINUTE) /
        100
    ).toFixed(2)
    return `${degrees}°${padDigits(minutes, 2)}'${seconds.padStart(5, '0')}"${hemisphere}`
}

function formatDms({ lat, lon }: Coordinates): string {
    const latitude = formatDmsAngle(lat, lat < 0 ? 'S' : 'N')
    const longitude = formatDmsAngle(lon, lon < 0 ? 'W' : 'E')
    return `${latitude} ${longitude}`
}

function convertToUtm(coordinates: Coordinates): UtmPosition {
    // Rounding to 0.1 µm keeps floating-point error from putting zone, band and hemisphere on different sides of a border.
    const lat = roundToDecimals(coordinates.lat, 12)
    const roundedLon = roundToDecimals(coordinates.lon, 12)
    const lon = roundedLon === 180 ? -180 : roundedLon

    // mgrs applies the Norway and Svalbard exceptions. Its projection is less exact than that of proj4.
    const gridSquare = convertToMgrs([lon, lat], 0)
    const zone = parseInt(gridSquare, 10)
    const { x, y } = proj4(`+proj=utm +zone=${zone} +datum=WGS84`, {
        x: lon,
        y: lat,
    })
    return {
        zone,
        band: gridSquare.slice(-3, -2),
        // A central meridian can project to 499999.9999999999.
        easting: Math.floor(roundToDecimals(x, 6)),
        northing: Math.floor(y) + (lat < 0 ? SOUTHERN_FALSE_NORTHING_M : 0),
    }
}

function formatUtm({ zone, band, easting, northing }: UtmPosition): string {
    return `${padDigits(zone, 2)}${band} ${easting}E ${northing}N`
}

/** Takes the square's letters from the same position as the digits, so that both agree at a square's edge. */
function formatMgrs({ zone, band, easting, northing }: UtmPosition): string {
    const columnIndex =
        ((zone - 1) % 3) * 8 + Math.floor(easting / GRID_SQUARE_SIZE_M) - 1
    const rowIndex =
        Math.floor(northing / GRID_SQUARE_SIZE_M) + (zone % 2 === 0 ? 5 : 0)
    return [
        padDigits(zone, 2) + band,
        GRID_COLUMN_LETTERS.charAt(columnIndex) +
            GRID_ROW_LETTERS.charAt(rowIndex % GRID_ROW_LETTERS.length),
        padDigits(easting % GRID_SQUARE_SIZE_M, 5),
        padDigits(northing % GRID_SQUARE_SIZE_M, 5),
    ].join(' ')
}

/** ASCII digits in every language. UTM and MGRS fall back to decimal degrees in the polar regions. */
export function formatCoordinates(
    coordinates: Coordinates,
    format: CoordinateFormat,
): string {
    const { lat, lon } = coordinates
    if (!(Math.abs(lat) <= 90 && Math.abs(lon) <= 180)) {
        throw new RangeError(
            `lat must be in [-90, 90] and lon in [-180, 180], received ${lat}, ${lon}`,
        )
    }
    if (format === 'dms') {
        return formatDms(coordinates)
    }
    const isPolar = lat < MIN_UTM_LATITUDE || lat >= MAX_UTM_LATITUDE
    if (format === 'decimal' || isPolar) {
        return `${formatDecimalDegrees(lat)}, ${formatDecimalDegrees(lon)}`
    }
    const position = convertToUtm(coordinates)
    return format === 'utm' ? formatUtm(position) : formatMgrs(position)
}
