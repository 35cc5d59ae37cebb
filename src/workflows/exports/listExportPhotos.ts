import { hasStampedFile, needsRender, type Photo } from '../../domain/photo'
import { groupReportPhotos } from '../../domain/reportGroups'
import { getStampedPath, getThumbnailPath } from '../../domain/storagePaths'
import type { ExportPhoto, StampedFileStatus } from '../../export/exportPhoto'
import type { Dependencies } from '../dependencies'
import {
    createThumbnail,
    isStampedFileIntact,
    storeThumbnail,
} from '../storage/photoFiles'
import { yieldToEventLoop } from '../timers'

/** File size queries are synchronous, so a large selection yields to the event loop after each batch. */
const INSPECTION_BATCH_SIZE = 250

function getFileStatus(photo: Photo, fileByteCount: number): StampedFileStatus {
    if (fileByteCount === 0) {
        return 'missing'
    }
    return needsRender(photo) ? 'outdated' : 'present'
}

/** Recreates a missing thumbnail, but never from a changed file: the PDF prints the recorded hash beside it. */
async function inspectPhotoFiles(
    dependencies: Dependencies,
    photo: Photo,
): Promise<Omit<ExportPhoto, 'photo' | 'number' | 'date'>> {
    if (!hasStampedFile(photo)) {
        return {
            fileStatus: 'not_rendered',
            fileByteCount: 0,
            thumbnailByteCount: 0,
        }
    }
    const { fileSystem } = dependencies
    const stampedPath = getStampedPath(photo)
    const thumbnailPath = getThumbnailPath(photo)
    if (
        !fileSystem.hasFile(thumbnailPath) &&
        (await isStampedFileIntact(fileSystem, photo))
    ) {
        const thumbnail = await createThumbnail(dependencies, stampedPath)
        await storeThumbnail(fileSystem, thumbnail, photo)
    }
    const fileByteCount = fileSystem.getFileSize(stampedPath)
    return {
        fileStatus: getFileStatus(photo, fileByteCount),
        fileByteCount,
        thumbnailByteCount: fileSystem.getFileSize(thumbnailPath),
    }
}

/** The latest records of `photos`, numbered in report order, with the state of their files. */
export async function listExportPhotos(
    dependencies: Dependencies,
    photos: readonly Photo[],
    signal: AbortSignal,
): Promise<ExportPhoto[]> {
    const groups = groupReportPhotos(
        photos.map(
            (photo) => dependencies.photoStore.getPhoto(photo.id) ?? photo,
        ),
    )
    const exportPhotos: ExportPhoto[] = []
    for (const group of groups) {
        for (const photo of group.photos) {
            const number = exportPhotos.length + 1
            const files = await inspectPhotoFiles(dependencies, photo)
            exportPhotos.push({ photo, number, date: group.date, ...files })
            signal.throwIfAborted()
            if (number % INSPECTION_BATCH_SIZE === 0) {
                await yieldToEventLoop()
            }
        }
    }
    return exportPhotos
}
