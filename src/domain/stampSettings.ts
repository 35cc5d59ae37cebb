import * as v from 'valibot'
import { LANGUAGES } from './languages'
import { ALTITUDE_DATUMS } from './location'
import { FractionSchema } from './schemaPrimitives'

export const COORDINATE_FORMATS = ['decimal', 'dms', 'utm', 'mgrs'] as const
export const ALTITUDE_MODES = [...ALTITUDE_DATUMS, 'off'] as const
export const UNIT_SYSTEMS = ['metric', 'imperial'] as const
export const WEATHER_LAYOUTS = [
    'top_left',
    'top_right',
    'bottom_strip',
    'inline',
] as const

export const StampSettingsSchema = v.object({
    language: v.picklist(LANGUAGES),
    coordFormat: v.picklist(COORDINATE_FORMATS),
    altitudeMode: v.picklist(ALTITUDE_MODES),
    units: v.picklist(UNIT_SYSTEMS),
    hourCycle: v.picklist(['h12', 'h23']),
    showLocation: v.boolean(),
    showMap: v.boolean(),
    showDate: v.boolean(),
    showTime: v.boolean(),
    showWeather: v.boolean(),
    showBearing: v.boolean(),
    weatherLayout: v.picklist(WEATHER_LAYOUTS),
})

/** The settings that a stamp depends on, copied into each photo at the shutter. */
export type StampSettings = v.InferOutput<typeof StampSettingsSchema>
export type CoordinateFormat = StampSettings['coordFormat']
export type UnitSystem = StampSettings['units']
export type HourCycle = StampSettings['hourCycle']
export type WeatherLayout = StampSettings['weatherLayout']

export const TemplateLayoutSchema = v.object({
    x: FractionSchema,
    y: FractionSchema,
    scale: v.pipe(v.number(), v.gtValue(0)),
})

/**
 * Position and size of a stamp's main panel. `x` and `y` align that fraction of the panel with the
 * same fraction of the upright photo (0: left or top, 1: right or bottom), so the panel stays inside it.
 */
export type TemplateLayout = v.InferOutput<typeof TemplateLayoutSchema>
