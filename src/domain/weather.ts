import * as v from 'valibot'
import { TimestampSchema } from './schemaPrimitives'

export const WeatherSnapshotSchema = v.object({
    tempC: v.number(),
    condition: v.picklist([
        'clear',
        'partly_cloudy',
        'cloudy',
        'fog',
        'drizzle',
        'rain',
        'snow',
        'thunderstorm',
    ]),
    humidityPct: v.number(),
    windMs: v.number(),
    fetchedAt: TimestampSchema,
})

export type WeatherSnapshot = v.InferOutput<typeof WeatherSnapshotSchema>
export type WeatherCondition = WeatherSnapshot['condition']
