import { getRowPosition, type ExportRow } from './exportRow'

/** RFC 7946. A photo without a visible position is a feature with a `null` geometry. */
export function buildGeoJson(rows: readonly ExportRow[]): string {
    const features = rows.map((row) => {
        const coordinates = getRowPosition(row)
        return {
            type: 'Feature',
            id: row.number,
            geometry: coordinates && { type: 'Point', coordinates },
            properties: row,
        }
    })
    return JSON.stringify({ type: 'FeatureCollection', features })
}
