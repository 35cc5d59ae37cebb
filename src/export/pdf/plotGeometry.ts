import { METERS_PER_LATITUDE_DEGREE } from '../../domain/distance'
import type { Coordinates } from '../../domain/location'
import { RADIANS_PER_DEGREE } from '../../domain/number'
import type { UnitSystem } from '../../domain/stampSettings'
import { METERS_PER_FOOT } from '../../domain/valueFormats'
import type { Vector2 } from '../../domain/vectors'

const METERS_PER_MILE = 1609.344
/** Limits the zoom, so that GPS noise at one position does not fill the plot. */
const MIN_METERS_PER_POINT = 0.15

interface Projection {
    readonly metersPerPoint: number
    /** The offset from the plot's center in points; y increases southwards. */
    readonly projectPosition: (position: Coordinates) => Vector2
}

interface ScaleBar {
    readonly length: number
    readonly unit: 'meters' | 'kilometers' | 'feet' | 'miles'
    /** In points. */
    readonly width: number
}

/** The western end of the shortest arc that contains every longitude. The arc may cross the antimeridian. */
function findWesternLongitude(longitudes: readonly number[]): number {
    const sortedLongitudes = [...longitudes].sort((a, b) => a - b)
    let previousLongitude = Math.max(...longitudes) - 360
    let widestGap = { size: -1, endLongitude: 0 }
    for (const longitude of sortedLongitudes) {
        const size = longitude - previousLongitude
        if (size > widestGap.size) {
            widestGap = { size, endLongitude: longitude }
        }
        previousLongitude = longitude
    }
    return widestGap.endLongitude
}

/** An equirectangular projection, true to scale at the middle latitude, that fits `positions` in `width` x `height`. */
export function createProjection(
    positions: readonly Coordinates[],
    width: number,
    height: number,
): Projection {
    const west = findWesternLongitude(positions.map(({ lon }) => lon))
    const getDegreesEast = ({ lon }: Coordinates): number =>
        (lon - west + 360) % 360
    const longitudeSpan = Math.max(...positions.map(getDegreesEast))
    const latitudes = positions.map(({ lat }) => lat)
    const south = Math.min(...latitudes)
    const north = Math.max(...latitudes)
    const middleLatitude = (south + north) / 2
    const metersPerDegreeEast =
        METERS_PER_LATITUDE_DEGREE *
        Math.cos(middleLatitude * RADIANS_PER_DEGREE)
    const metersPerPoint = Math.max(
        (longitudeSpan * metersPerDegreeEast) / width,
        ((north - south) * METERS_PER_LATITUDE_DEGREE) / height,
        MIN_METERS_PER_POINT,
    )

    return {
        metersPerPoint,
        projectPosition: (position) => {
            const degreesEast = getDegreesEast(position) - longitudeSpan / 2
            const degreesSouth = middleLatitude - position.lat
            return {
                x: (degreesEast * metersPerDegreeEast) / metersPerPoint,
                y: (degreesSouth * METERS_PER_LATITUDE_DEGREE) / metersPerPoint,
            }
        },
    }
}

function chooseScaleUnit(
    lengthM: number,
    units: UnitSystem,
): [unit: ScaleBar['unit'], metersPerUnit: number] {
    if (units === 'metric') {
        return lengthM < 1000 ? ['meters', 1] : ['kilometers', 1000]
    }
    return lengthM < METERS_PER_MILE
        ? ['feet', METERS_PER_FOOT]
        : ['miles', METERS_PER_MILE]
}

/** The longest bar of 1, 2 or 5 times a power of ten that is at most `maxWidth` points wide. */
export function chooseScaleBar(
    metersPerPoint: number,
    maxWidth: number,
    units: UnitSystem,
): ScaleBar {
    const maxLengthM = metersPerPoint * maxWidth
    const [unit, metersPerUnit] = chooseScaleUnit(maxLengthM, units)
    const maxLength = maxLengthM / metersPerUnit
    const magnitude = 10 ** Math.floor(Math.log10(maxLength))
    const factor = [5, 2].find((value) => value * magnitude <= maxLength) ?? 1
    const length = factor * magnitude
    return { length, unit, width: (length * metersPerUnit) / metersPerPoint }
}
