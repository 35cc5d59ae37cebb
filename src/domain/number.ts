export const RADIANS_PER_DEGREE = Math.PI / 180

export function clampNumber(value: number, min: number, max: number): number {
    return Math.min(Math.max(value, min), max)
}

export function roundToDecimals(value: number, decimalCount: number): number {
    return Number(value.toFixed(decimalCount))
}
