import { formatIsoOffset, getLocalDateTime } from '../domain/dateTime'
import { getCurrentSha256, hasEditedNote } from '../domain/integrity'
import { roundToDecimals } from '../domain/number'
import { getVisibleLocation, type Photo } from '../domain/photo'
import { getStampedPath } from '../domain/storagePaths'
import type { ExportPhoto, StampedFileStatus } from './exportPhoto'

/** The CSV columns, KML data and GeoJSON properties. Names and units are the same in every language. */
export type ExportRow = Readonly<{
    number: number
    file: string
    date: string | null
    taken_at: string | null
    note: string
    permanent_note: string
    project: string | null
    latitude: number | null
    longitude: number | null
    accuracy_m: number | null
    altitude_msl_m: number | null
    altitude_hae_m: number | null
    location_simulated: boolean | null
    bearing_deg: number | null
    bearing_reference: string | null
    address: string | null
    weather: string | null
    temperature_c: number | null
    humidity_pct: number | null
    wind_m_s: number | null
    imported: boolean
    date_assigned: boolean
    note_edited: boolean
    markup: boolean
    sha256: string | null
    /** Only the ZIP export hashes the files, so only it reports `changed`. */
    file_status: StampedFileStatus | 'changed'
}>

function roundOptionalValue(
    value: number | null | undefined,
    decimalCount: number,
): number | null {
    return typeof value === 'number'
        ? roundToDecimals(value, decimalCount)
        : null
}

/** ISO 8601 local time, with the offset if it is known. */
function formatTakenAt(photo: Photo): string | null {
    const { capturedAt, captureTimeKind, utcOffsetMinutes } = photo
    if (captureTimeKind === 'unknown') {
        return null
    }
    const { date, time } = getLocalDateTime(capturedAt, utcOffsetMinutes)
    const offset =
        captureTimeKind === 'zoned' ? formatIsoOffset(utcOffsetMinutes) : ''
    return `${date}T${time}${offset}`
}

export function buildExportRow({
    photo,
    number,
    date,
    fileStatus,
}: ExportPhoto): ExportRow {
    const { showBearing, showWeather } = photo.stampSettings
    const location = getVisibleLocation(photo)
    const bearing = showBearing ? photo.bearing : null
    const weather = location && showWeather ? photo.weather : null

    return {
        number,
        file: getStampedPath(photo),
        date,
        taken_at: formatTakenAt(photo),
        note: photo.dynamicNote,
        permanent_note: photo.permanentNote,
        project: photo.projectName,
        latitude: roundOptionalValue(location?.lat, 6),
        longitude: roundOptionalValue(location?.lon, 6),
        accuracy_m: roundOptionalValue(location?.accuracyM, 1),
        altitude_msl_m: roundOptionalValue(location?.altitudeMsl, 1),
        altitude_hae_m: roundOptionalValue(location?.altitudeHae, 1),
        location_simulated: location?.isMocked ?? null,
        bearing_deg: bearing && Math.round(bearing.degrees) % 360,
        bearing_reference: bearing?.reference ?? null,
        address: location && photo.address,
        weather: weather?.condition ?? null,
        temperature_c: roundOptionalValue(weather?.tempC, 1),
        humidity_pct: roundOptionalValue(weather?.humidityPct, 0),
        wind_m_s: roundOptionalValue(weather?.windMs, 1),
        imported: photo.source === 'imported',
        date_assigned: photo.assignedDate !== null,
        note_edited: hasEditedNote(photo),
        markup: photo.hasMarkup,
        sha256: getCurrentSha256(photo),
        file_status: fileStatus,
    }
}

/** `[longitude, latitude]`, the axis order of KML and GeoJSON. */
export function getRowPosition({
    latitude,
    longitude,
}: ExportRow): [number, number] | null {
    return latitude === null || longitude === null
        ? null
        : [longitude, latitude]
}
