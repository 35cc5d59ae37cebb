import * as v from 'valibot'

const CoordinatesSchema = v.object({
    lat: v.pipe(v.number(), v.minValue(-90), v.maxValue(90)),
    lon: v.pipe(v.number(), v.minValue(-180), v.maxValue(180)),
})

/** WGS84 degrees. */
export type Coordinates = v.InferOutput<typeof CoordinatesSchema>

export const ALTITUDE_DATUMS = ['msl', 'hae'] as const

type AltitudeDatum = (typeof ALTITUDE_DATUMS)[number]

/** One reading of the location source. */
export interface LocationFix extends Coordinates {
    readonly accuracyM: number | null
    /** `null` without a vertical fix. */
    readonly altitudeM: number | null
    readonly altitudeDatum: AltitudeDatum
    readonly isMocked: boolean
    /** The receiver's own timestamp, which may differ from the device clock. */
    readonly timestampMs: number
    /** The device clock when the fix arrived. */
    readonly receivedAtMs: number
}

const MAX_GOOD_ACCURACY_M = 50

export function isWeakAccuracy(accuracyM: number | null): boolean {
    return accuracyM === null || accuracyM > MAX_GOOD_ACCURACY_M
}

export const PhotoLocationSchema = v.object({
    ...CoordinatesSchema.entries,
    accuracyM: v.nullable(v.number()),
    /** The shutter stores the reported datum only; the other is derived before the first render. */
    altitudeHae: v.nullable(v.number()),
    altitudeMsl: v.nullable(v.number()),
    isMocked: v.boolean(),
})

export type PhotoLocation = v.InferOutput<typeof PhotoLocationSchema>

export const BearingSchema = v.object({
    degrees: v.pipe(v.number(), v.minValue(0), v.ltValue(360)),
    reference: v.picklist(['true', 'magnetic']),
})

/** The direction of the optical axis, clockwise from north. */
export type Bearing = v.InferOutput<typeof BearingSchema>
