import type { Photo } from '../../domain/photo'
import { getThumbnailPath } from '../../domain/storagePaths'
import { buildKml, getKmzImagePath } from '../../export/kml'
import type { Dependencies } from '../dependencies'
import { getExportLocale } from './getExportLocale'
import type { ArchiveFormat, ArchivePart } from './writeArchives'

async function writeKmzEntries(
    dependencies: Dependencies,
    { job, photos, addEntry, onPhotoWritten }: ArchivePart,
): Promise<Photo[]> {
    const locale = getExportLocale(dependencies)
    await addEntry('doc.kml', buildKml(job.name, photos, locale))

    for (const exportPhoto of photos) {
        const imagePath = getKmzImagePath(exportPhoto)
        if (imagePath !== null) {
            const thumbnailPath = getThumbnailPath(exportPhoto.photo)
            await addEntry(
                imagePath,
                await dependencies.fileSystem.readBytes(thumbnailPath),
            )
        }
        onPhotoWritten(exportPhoto)
    }
    return []
}

/** A KML document and the thumbnails that its placemarks show. */
export const KMZ_FORMAT: ArchiveFormat = {
    extension: 'kmz',
    getImageByteCount: ({ thumbnailByteCount }) => thumbnailByteCount,
    writeEntries: writeKmzEntries,
}
