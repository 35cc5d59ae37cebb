import type { Photo } from '../../domain/photo'
import type { TaskControls } from '../../domain/progress'
import { buildCsv } from '../../export/csv'
import { formatExportFileName } from '../../export/exportFileName'
import { buildExportRow, type ExportRow } from '../../export/exportRow'
import { buildGeoJson } from '../../export/geoJson'
import type { Dependencies } from '../dependencies'
import { KMZ_FORMAT } from './kmzFormat'
import { runExportTask } from './runExportTask'
import {
    writeArchives,
    type ExportJob,
    type ExportResult,
} from './writeArchives'
import { ZIP_FORMAT } from './zipFormat'

export const EXPORT_MIME_TYPES = {
    zip: 'application/zip',
    csv: 'text/csv',
    kmz: 'application/vnd.google-earth.kmz',
    geojson: 'application/geo+json',
}

export type ExportFormat = keyof typeof EXPORT_MIME_TYPES

interface ExportRequest {
    readonly format: ExportFormat
    /** The file name before sanitizing, without an extension. */
    readonly name: string
    readonly photos: readonly Photo[]
}

async function writeTable(
    { fileSystem }: Dependencies,
    { name, photos, outputDirectory }: ExportJob,
    extension: string,
    serializeRows: (rows: readonly ExportRow[]) => string | Uint8Array,
): Promise<ExportResult> {
    const path = `${outputDirectory}/${formatExportFileName(name, extension)}`
    await fileSystem.writeFile(path, serializeRows(photos.map(buildExportRow)))
    return { paths: [path], missingPhotos: [], changedPhotos: [] }
}

/** Writes files for the share sheet. They are temporary: the next start deletes them. */
export function exportPhotos(
    dependencies: Dependencies,
    { format, name, photos }: ExportRequest,
    controls: TaskControls,
): Promise<ExportResult> {
    return runExportTask(
        dependencies,
        photos,
        controls.signal,
        (numberedPhotos, outputDirectory) => {
            const job = {
                name,
                photos: numberedPhotos,
                outputDirectory,
                controls,
            }
            switch (format) {
                case 'zip':
                    return writeArchives(dependencies, job, ZIP_FORMAT)
                case 'kmz':
                    return writeArchives(dependencies, job, KMZ_FORMAT)
                case 'csv':
                    return writeTable(dependencies, job, format, buildCsv)
                case 'geojson':
                    return writeTable(dependencies, job, format, buildGeoJson)
            }
        },
    )
}
