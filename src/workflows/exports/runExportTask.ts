import { randomUUID } from 'expo-crypto'
import { hasStampedFile, needsRender, type Photo } from '../../domain/photo'
import { groupReportPhotos } from '../../domain/reportGroups'
import {
    getStampedPath,
    getThumbnailPath,
    TEMPORARY_DIRECTORY,
} from '../../domain/storagePaths'
import type { ExportPhoto, StampedFileStatus } from '../../export/exportPhoto'
import type { Dependencies } from '../dependencies'

/** Has one subdirectory per export, because another app may still be reading an earlier one. */
export const EXPORTS_DIRECTORY = `${TEMPORARY_DIRECTORY}/exports`

/** File size queries are synchronous, so a large selection yields to the event loop after each batch. */
const INSPECTION_BATCH_SIZE = 250

function getFileStatus(photo: Photo, fileByteCount: number): StampedFileStatus {
    if (!hasStampedFile(photo)) {
        return 'not_rendered'
    }
    if (fileByteCount === 0) {
        return 'missing'
    }
    return needsRender(photo) ? 'outdated' : 'present'
}

async function listExportPhotos(
    { fileSystem, photoStore }: Dependencies,
    photos: readonly Photo[],
    signal: AbortSignal,
): Promise<ExportPhoto[]> {
    const currentPhotos = photos.map(
        (photo) => photoStore.getPhoto(photo.id) ?? photo,
    )
    const exportPhotos: ExportPhoto[] = []
    for (const group of groupReportPhotos(currentPhotos)) {
        for (const photo of group.photos) {
            const fileByteCount = hasStampedFile(photo)
                ? fileSystem.getFileSize(getStampedPath(photo))
                : 0
            exportPhotos.push({
                photo,
                number: exportPhotos.length + 1,
                date: group.date,
                fileStatus: getFileStatus(photo, fileByteCount),
                fileByteCount,
                thumbnailByteCount: fileSystem.getFileSize(
                    getThumbnailPath(photo),
                ),
            })
            if (exportPhotos.length % INSPECTION_BATCH_SIZE === 0) {
                await new Promise((resolve) => setTimeout(resolve))
                signal.throwIfAborted()
            }
        }
    }
    return exportPhotos
}

/**
 * Runs `writeFiles` on the photo queue: queued renders finish first, and no photo file changes meanwhile.
 * An abort rejects at once. `outputDirectory` is new, and is deleted if `writeFiles` fails.
 */
export function runExportTask<Result>(
    dependencies: Dependencies,
    photos: readonly Photo[],
    signal: AbortSignal,
    writeFiles: (
        exportPhotos: readonly ExportPhoto[],
        outputDirectory: string,
    ) => Promise<Result>,
): Promise<Result> {
    const outputDirectory = `${EXPORTS_DIRECTORY}/${randomUUID()}`

    return dependencies.photoQueue.add(
        async () => {
            try {
                const result = await writeFiles(
                    await listExportPhotos(dependencies, photos, signal),
                    outputDirectory,
                )
                signal.throwIfAborted()
                return result
            } catch (error) {
                dependencies.fileSystem.deleteDirectory(outputDirectory)
                throw error
            }
        },
        { signal },
    )
}
