import fc from 'fast-check'

export const PROPERTY_SEED = 20270108

/** Mixes uniform values with the extreme and tiny ones that `fc.double` generates most often. */
export function createRangeArbitrary(min: number, max: number) {
    return fc.oneof(
        fc.double({ min, max, noNaN: true }),
        fc
            .integer({ min: 0, max: 1e9 })
            .map((step) => min + ((max - min) * step) / 1e9),
    )
}
