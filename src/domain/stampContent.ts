import type { TFunction } from 'i18next'
import type { CaptureSnapshot } from './captureSnapshot'
import { formatCoordinates } from './coordinates'
import {
    formatDate,
    formatTime,
    formatUtcOffset,
    getLocalDateTime,
} from './dateTime'
import { getVisibleLocation } from './photo'
import {
    formatAccuracy,
    formatAltitude,
    formatBearing,
    formatWeatherParts,
    type WeatherParts,
} from './valueFormats'

interface StampTime {
    /** `14:32` */
    readonly minutes: string
    /** `14:32:07` */
    readonly seconds: string
    /** `UTC+0`; `null` for an import without an offset. */
    readonly utcOffset: string | null
}

/** The formatted values of a stamp. `null` marks a value that is hidden or missing. */
export interface StampContent {
    readonly mapImagePath: string | null
    readonly address: string | null
    readonly coordinates: string | null
    readonly accuracy: string | null
    /** Location is switched on, but the shutter had no fix. */
    readonly isLocationUnavailable: boolean
    readonly isLocationMocked: boolean
    readonly altitude: string | null
    readonly bearing: string | null
    /** `unavailable` after a scan of a photo that was taken with weather switched on but got none. */
    readonly weather: WeatherParts | 'unavailable' | null
    readonly date: string | null
    readonly time: StampTime | null
    /** The permanent note, then the dynamic note. Blank notes are omitted. */
    readonly notes: readonly string[]
}

/** Weather is never added retroactively, so a scan marks it as unavailable. */
function describeMissingWeather({
    location,
    edits,
}: CaptureSnapshot): 'unavailable' | null {
    const wasScanned = edits.some((edit) => edit.type === 'scan')
    return location && wasScanned ? 'unavailable' : null
}

function buildDateAndTime({
    capturedAt,
    utcOffsetMinutes,
    captureTimeKind,
    stampSettings,
}: CaptureSnapshot): Pick<StampContent, 'date' | 'time'> {
    if (captureTimeKind === 'unknown') {
        return { date: null, time: null }
    }
    const { showDate, showTime, language } = stampSettings
    const { date, time } = getLocalDateTime(capturedAt, utcOffsetMinutes)
    const utcOffset =
        captureTimeKind === 'zoned' ? formatUtcOffset(utcOffsetMinutes) : null
    return {
        date: showDate ? formatDate(date, language, 'mediumWithWeekday') : null,
        time: showTime
            ? {
                  minutes: formatTime(time, stampSettings, 'minutes'),
                  seconds: formatTime(time, stampSettings, 'seconds'),
                  utcOffset,
              }
            : null,
    }
}

/** @param t Must translate into `snapshot.stampSettings.language`, which formats the date and time. */
export function buildStampContent(
    snapshot: CaptureSnapshot,
    t: TFunction,
): StampContent {
    const { stampSettings, location, bearing } = snapshot
    const { showLocation, showMap, showBearing, coordFormat, units } =
        stampSettings
    const visibleLocation = getVisibleLocation(snapshot)
    const accuracyM = visibleLocation?.accuracyM ?? null
    const altitude = location && formatAltitude(location, stampSettings, t)
    const weather = snapshot.weather
        ? formatWeatherParts(snapshot.weather, units, t)
        : describeMissingWeather(snapshot)

    return {
        mapImagePath: visibleLocation && showMap ? snapshot.mapImagePath : null,
        address: visibleLocation && snapshot.address,
        coordinates:
            visibleLocation && formatCoordinates(visibleLocation, coordFormat),
        accuracy:
            accuracyM === null ? null : formatAccuracy(accuracyM, units, t),
        isLocationUnavailable: showLocation && location === null,
        isLocationMocked:
            location?.isMocked === true && (showLocation || altitude !== null),
        altitude,
        bearing: showBearing && bearing ? formatBearing(bearing, t) : null,
        weather: showLocation && stampSettings.showWeather ? weather : null,
        ...buildDateAndTime(snapshot),
        notes: [snapshot.permanentNote, snapshot.dynamicNote]
            .map((note) => note.trim())
            .filter(Boolean),
    }
}
