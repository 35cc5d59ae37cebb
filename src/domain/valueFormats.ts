import type { TFunction } from 'i18next'
import {
    formatDate,
    formatTime,
    formatUtcOffset,
    getLocalDateTime,
    type TimePrecision,
} from './dateTime'
import type { Bearing, PhotoLocation } from './location'
import type { Photo } from './photo'
import type { StampSettings, UnitSystem } from './stampSettings'
import { joinParts } from './text'
import type { WeatherCondition, WeatherSnapshot } from './weather'

export const MISSING_VALUE = '—'

export const METERS_PER_FOOT = 0.3048
const METERS_PER_SECOND_PER_MPH = 0.44704
const COMPASS_POINTS = ['n', 'ne', 'e', 'se', 's', 'sw', 'w', 'nw'] as const

function formatLength(
    lengthM: number,
    units: UnitSystem,
    t: TFunction,
): string {
    return units === 'metric'
        ? t('values.meters', { value: Math.round(lengthM) })
        : t('values.feet', { value: Math.round(lengthM / METERS_PER_FOOT) })
}

/** `±4 m`. Never `±0`. */
export function formatAccuracy(
    accuracyM: number,
    units: UnitSystem,
    t: TFunction,
): string {
    return `±${formatLength(Math.max(accuracyM, 0.5), units, t)}`
}

/** `12 m MSL`; `—` without a vertical fix; `null` when `altitudeMode` is `off`. */
export function formatAltitude(
    location: Pick<PhotoLocation, 'altitudeMsl' | 'altitudeHae'>,
    { altitudeMode, units }: Pick<StampSettings, 'altitudeMode' | 'units'>,
    t: TFunction,
): string | null {
    if (altitudeMode === 'off') {
        return null
    }
    const altitudeM =
        altitudeMode === 'msl' ? location.altitudeMsl : location.altitudeHae
    if (altitudeM === null) {
        return MISSING_VALUE
    }
    return t(`values.altitude.${altitudeMode}`, {
        height: formatLength(altitudeM, units, t),
    })
}

/** The nearest of the eight compass points. `degrees` may be outside [0, 360). */
export function formatCompassPoint(degrees: number, t: TFunction): string {
    const index = Math.round(degrees / 45) % COMPASS_POINTS.length
    return t(`values.compassPoints.${COMPASS_POINTS.at(index) ?? 'n'}`)
}

/** `090° E true` */
export function formatBearing(bearing: Bearing, t: TFunction): string {
    return t(`values.bearing.${bearing.reference}`, {
        degrees: String(Math.round(bearing.degrees) % 360).padStart(3, '0'),
        compassPoint: formatCompassPoint(bearing.degrees, t),
    })
}

export interface WeatherParts {
    readonly condition: WeatherCondition
    /** `9°C Partly cloudy` */
    readonly summary: string
    readonly humidity: string
    readonly wind: string
}

export function formatWeatherParts(
    { tempC, condition, humidityPct, windMs }: WeatherSnapshot,
    units: UnitSystem,
    t: TFunction,
): WeatherParts {
    const isMetric = units === 'metric'
    const temperature = isMetric
        ? t('values.celsius', { value: Math.round(tempC) })
        : t('values.fahrenheit', { value: Math.round(tempC * 1.8 + 32) })
    const wind = isMetric
        ? t('values.metersPerSecond', { value: Math.round(windMs) })
        : t('values.milesPerHour', {
              value: Math.round(windMs / METERS_PER_SECOND_PER_MPH),
          })
    const conditionName = t(`values.conditions.${condition}`)
    return {
        condition,
        summary: `${temperature} ${conditionName}`,
        humidity: `${Math.round(humidityPct)}%`,
        wind,
    }
}

/** `9°C Partly cloudy · 71% · 4 m/s` */
export function formatWeather(
    weather: WeatherSnapshot,
    units: UnitSystem,
    t: TFunction,
): string {
    const { summary, humidity, wind } = formatWeatherParts(weather, units, t)
    return joinParts([summary, humidity, wind])
}

/** `Fri, 8 Jan 2027 · 14:32 UTC+0`. Omits an unknown offset; `null` when the time itself is unknown. */
export function formatCaptureTime(
    photo: Pick<Photo, 'capturedAt' | 'utcOffsetMinutes' | 'captureTimeKind'>,
    locale: Pick<StampSettings, 'language' | 'hourCycle'>,
    precision: TimePrecision = 'minutes',
): string | null {
    const { capturedAt, utcOffsetMinutes, captureTimeKind } = photo
    if (captureTimeKind === 'unknown') {
        return null
    }
    const local = getLocalDateTime(capturedAt, utcOffsetMinutes)
    const time = formatTime(local.time, locale, precision)
    return joinParts([
        formatDate(local.date, locale.language, 'mediumWithWeekday'),
        captureTimeKind === 'zoned'
            ? `${time} ${formatUtcOffset(utcOffsetMinutes)}`
            : time,
    ])
}
