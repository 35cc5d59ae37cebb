import { MIN_CAPTURE_STORAGE_BYTES } from '../../domain/limits'
import { partitionItems } from '../../domain/partitionItems'
import type { Photo } from '../../domain/photo'
import type { TaskControls } from '../../domain/progress'
import { formatExportFileName } from '../../export/exportFileName'
import type { ExportPhoto } from '../../export/exportPhoto'
import { createZipWriter, type ZipWriter } from '../../export/zipWriter'
import type { FileSystem } from '../../services/fileSystem'
import type { Dependencies } from '../dependencies'
import { hasFreeSpace, InsufficientStorageError } from '../storage/freeSpace'
import { EXPORTS_DIRECTORY } from './runExportTask'

/** With its index and headers, a part stays below the 4 GiB and 65,535 entries that need no ZIP64 reader. */
const MAX_PART_BYTES = 4_000_000_000
const MAX_PART_PHOTO_COUNT = 10_000

export interface ExportJob {
    readonly name: string
    readonly photos: readonly ExportPhoto[]
    readonly outputDirectory: string
    readonly controls: TaskControls
}

export interface ExportResult {
    /** One path per part. */
    readonly paths: readonly string[]
    /** Listed in the export, but without an image. */
    readonly missingPhotos: readonly Photo[]
    /** Included, although the file no longer has its recorded hash. */
    readonly changedPhotos: readonly Photo[]
}

export interface ArchivePart {
    readonly job: ExportJob
    readonly photos: readonly ExportPhoto[]
    readonly addEntry: ZipWriter['addEntry']
    /** Reports progress. Throws after an abort. */
    readonly onPhotoWritten: (photo: ExportPhoto) => void
}

export interface ArchiveFormat {
    readonly extension: string
    /** The size of the image that the archive holds for `photo`; 0 if there is none. */
    readonly getImageByteCount: (photo: ExportPhoto) => number
    /** Resolves with the part's `changedPhotos`. */
    readonly writeEntries: (
        dependencies: Dependencies,
        part: ArchivePart,
    ) => Promise<Photo[]>
}

/** Leaves enough space for a capture. Earlier exports are deleted only if their space is needed. */
function reserveStorage(fileSystem: FileSystem, byteCount: number): void {
    const requiredBytes = byteCount + MIN_CAPTURE_STORAGE_BYTES

    if (!hasFreeSpace(fileSystem, requiredBytes)) {
        fileSystem.deleteDirectory(EXPORTS_DIRECTORY)
    }
    if (!hasFreeSpace(fileSystem, requiredBytes)) {
        throw new InsufficientStorageError(requiredBytes)
    }
}

/** Writes one archive, or several self-contained parts if one would be too large. */
export async function writeArchives(
    dependencies: Dependencies,
    job: ExportJob,
    { extension, getImageByteCount, writeEntries }: ArchiveFormat,
): Promise<ExportResult> {
    const { fileSystem } = dependencies
    const { name, photos, outputDirectory, controls } = job
    reserveStorage(
        fileSystem,
        photos.reduce((sum, photo) => sum + getImageByteCount(photo), 0),
    )
    const partitions = partitionItems(photos, {
        maxCount: MAX_PART_PHOTO_COUNT,
        maxSize: MAX_PART_BYTES,
        getSize: getImageByteCount,
    })
    const onPhotoWritten = ({ number }: ExportPhoto): void => {
        controls.signal.throwIfAborted()
        controls.onProgress({
            completedCount: number,
            totalCount: photos.length,
        })
    }

    const paths: string[] = []
    const changedPhotos: Photo[] = []
    for (const [index, partition] of partitions.entries()) {
        const fileName = formatExportFileName(
            name,
            extension,
            index + 1,
            partitions.length,
        )
        const path = `${outputDirectory}/${fileName}`
        const fileWriter = fileSystem.openWriter(path)
        try {
            const { addEntry, finishArchive } = createZipWriter(
                fileWriter.writeBytes,
            )
            const part = { job, photos: partition, addEntry, onPhotoWritten }
            changedPhotos.push(...(await writeEntries(dependencies, part)))
            await finishArchive()
        } finally {
            await fileWriter.closeFile()
        }
        paths.push(path)
    }
    const missingPhotos = photos
        .filter((photo) => getImageByteCount(photo) === 0)
        .map(({ photo }) => photo)
    return { paths, missingPhotos, changedPhotos }
}
