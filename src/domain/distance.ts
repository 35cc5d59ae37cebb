import type { Coordinates } from './location'
import { RADIANS_PER_DEGREE } from './number'

const EARTH_RADIUS_M = 6_371_008.8
export const METERS_PER_LATITUDE_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE

/** The great-circle distance by the haversine formula. */
export function getDistanceM(first: Coordinates, second: Coordinates): number {
    const haversine =
        Math.sin(((second.lat - first.lat) * RADIANS_PER_DEGREE) / 2) ** 2 +
        Math.cos(first.lat * RADIANS_PER_DEGREE) *
            Math.cos(second.lat * RADIANS_PER_DEGREE) *
            Math.sin(((second.lon - first.lon) * RADIANS_PER_DEGREE) / 2) ** 2
    return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(1, haversine)))
}

/** Identifies a cell of a grid whose cells are `cellSizeM` high and wide at every latitude. */
export function getGridCellKey(
    { lat, lon }: Coordinates,
    cellSizeM: number,
): string {
    const cellHeightDegrees = cellSizeM / METERS_PER_LATITUDE_DEGREE
    const rowIndex = Math.floor(lat / cellHeightDegrees)
    const rowLatitude = (rowIndex + 0.5) * cellHeightDegrees
    const cellWidthDegrees =
        cellHeightDegrees / Math.abs(Math.cos(rowLatitude * RADIANS_PER_DEGREE))
    return `${rowIndex}:${Math.floor((lon + 180) / cellWidthDegrees)}`
}
