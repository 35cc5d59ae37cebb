/**
 * geoidGrid.json has one string per row, from 90°N to 90°S, with columns eastward from 180°W. Each value
 * has a fixed width, so a lookup parses only the values it needs. Decoding a whole grid would block the
 * shutter for half a second at the first fix.
 */
export const NODES_PER_DEGREE = 4
export const ROW_COUNT = 180 * NODES_PER_DEGREE + 1
export const COLUMN_COUNT = 360 * NODES_PER_DEGREE

const RADIX = 36
const DIGIT_COUNT = 3
/** Makes every value positive: the lowest undulation is -107 m. */
const OFFSET_CM = 11_000

export function encodeGridRow(undulationsM: readonly number[]): string {
    return undulationsM
        .map((undulationM) => Math.round(undulationM * 100) + OFFSET_CM)
        .map((value) => value.toString(RADIX).padStart(DIGIT_COUNT, '0'))
        .join('')
}

/** The undulation in meters. `columnIndex` wraps around the antimeridian. */
export function decodeGridValue(row: string, columnIndex: number): number {
    const start = (columnIndex % COLUMN_COUNT) * DIGIT_COUNT
    const value = parseInt(row.slice(start, start + DIGIT_COUNT), RADIX)
    return (value - OFFSET_CM) / 100
}
