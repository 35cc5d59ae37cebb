import type { Photo } from '../../domain/photo'
import { buildCsv } from '../../export/csv'
import { buildExportRow, type ExportRow } from '../../export/exportRow'
import type { Dependencies } from '../dependencies'
import type { ArchiveFormat, ArchivePart } from './writeArchives'

const INDEX_FILE_NAME = 'index.csv'

/**
 * `SHA256SUMS` lists the hash that was recorded when each photo was saved, so `sha256sum -c` also
 * detects a change that happened on the phone before the export.
 */
async function writeZipEntries(
    { fileSystem }: Dependencies,
    { job, photos, addEntry, onPhotoWritten }: ArchivePart,
): Promise<Photo[]> {
    const rows: ExportRow[] = []
    const checksumLines: string[] = []
    const changedPhotos: Photo[] = []

    for (const exportPhoto of photos) {
        let row = buildExportRow(exportPhoto)
        if (exportPhoto.fileByteCount > 0) {
            const [actualSha256, bytes] = await Promise.all([
                fileSystem.hashFile(row.file),
                fileSystem.readBytes(row.file),
            ])
            await addEntry(row.file, bytes)
            const expectedSha256 = row.sha256 ?? actualSha256
            checksumLines.push(`${expectedSha256}  ${row.file}\n`)
            if (actualSha256 !== expectedSha256) {
                row = { ...row, file_status: 'changed' }
                changedPhotos.push(exportPhoto.photo)
            }
        }
        rows.push(row)
        onPhotoWritten(exportPhoto)
    }

    const indexPath = `${job.outputDirectory}/${INDEX_FILE_NAME}`
    await fileSystem.writeFile(indexPath, buildCsv(rows))
    checksumLines.push(
        `${await fileSystem.hashFile(indexPath)}  ${INDEX_FILE_NAME}\n`,
    )
    await addEntry(INDEX_FILE_NAME, await fileSystem.readBytes(indexPath))
    await addEntry('SHA256SUMS', checksumLines.join(''))
    fileSystem.deleteFile(indexPath)
    return changedPhotos
}

/** Full-size stamped files in their directories, a CSV index and checksums. */
export const ZIP_FORMAT: ArchiveFormat = {
    extension: 'zip',
    getImageByteCount: ({ fileByteCount }) => fileByteCount,
    writeEntries: writeZipEntries,
}
