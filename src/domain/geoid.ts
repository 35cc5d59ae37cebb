import { decodeGridValue, NODES_PER_DEGREE } from './geoidGridFormat'
import type { Coordinates } from './location'

/** Interpolates linearly between the values at the two integers around `position`. */
function interpolateValue(
    position: number,
    getValue: (index: number) => number,
): number {
    const lower = getValue(Math.floor(position))
    const upper = getValue(Math.ceil(position))
    return lower + (upper - lower) * (position % 1)
}

/** The height of the EGM96 geoid above the WGS84 ellipsoid in meters. The first call loads the grid. */
export async function getGeoidUndulation({
    lat,
    lon,
}: Coordinates): Promise<number> {
    const { default: rows } = await import('./geoidGrid.json')
    return interpolateValue((90 - lat) * NODES_PER_DEGREE, (rowIndex) => {
        const row = rows[rowIndex]
        if (row === undefined || Math.abs(lon) > 180) {
            throw new RangeError(
                `lat must be in [-90, 90] and lon in [-180, 180], received ${lat}, ${lon}`,
            )
        }
        return interpolateValue((lon + 180) * NODES_PER_DEGREE, (columnIndex) =>
            decodeGridValue(row, columnIndex),
        )
    })
}
