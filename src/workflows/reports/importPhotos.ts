import { MAX_IMPORT_FILE_COUNT } from '../../domain/limits'
import { getImportedFields, type ImportFailure } from '../../domain/photoImport'
import type { TaskControls } from '../../domain/progress'
import type { ResizeOptions } from '../../services/imageResizer'
import type { PickedPhoto } from '../../services/photoPicker'
import type { Dependencies } from '../dependencies'
import { storeImportedPhoto } from '../library/storeImportedPhoto'
import { runWithTemporaryJpeg } from '../storage/temporaryFiles'
import { decodePickedPhoto } from './decodePickedPhoto'
import { addDraftPhotoIds, getActiveDraft } from './editReportDraft'

const TRANSCODE_OPTIONS: ResizeOptions = {
    maxLongSide: 4096,
    format: 'jpeg',
    quality: 0.92,
}

export class ImportCountError extends RangeError {}

export interface ImportResult {
    readonly importedCount: number
    readonly failures: readonly ImportFailure[]
}

async function importPhoto(
    dependencies: Dependencies,
    pickedPhoto: PickedPhoto,
    temporaryPath: string,
): Promise<ImportFailure | null> {
    const { fileSystem } = dependencies
    // Loaded on first use, to keep exifreader out of start-up.
    const { readPhotoMetadata } = await import('../../domain/exif')

    await fileSystem.copyExternalFile(pickedPhoto.uri, temporaryPath)
    const byteCount =
        pickedPhoto.byteCount || fileSystem.getFileSize(temporaryPath)
    const { image, failure } = await decodePickedPhoto(
        dependencies,
        { ...pickedPhoto, byteCount },
        TRANSCODE_OPTIONS,
    )
    if (failure) {
        return failure
    }

    const metadata = readPhotoMetadata(
        await fileSystem.readBytes(temporaryPath),
    )
    const photo = await storeImportedPhoto(dependencies, image, {
        ...getImportedFields(metadata, new Date()),
        fileName: pickedPhoto.name,
        projectName: getActiveDraft(dependencies).projectFilter,
    })
    await addDraftPhotoIds(dependencies, 'importedPhotoIds', [photo.id])
    return null
}

/**
 * Adds `pickedPhotos` to the library and the active draft, one at a time to bound memory.
 * A failed file does not stop the others, and an abort keeps the photos imported so far.
 */
export async function importPhotos(
    dependencies: Dependencies,
    pickedPhotos: readonly PickedPhoto[],
    { signal, onProgress }: TaskControls,
): Promise<ImportResult> {
    const totalCount = pickedPhotos.length
    if (totalCount > MAX_IMPORT_FILE_COUNT) {
        throw new ImportCountError(
            `pickedPhotos.length must be at most ${MAX_IMPORT_FILE_COUNT}, received ${totalCount}`,
        )
    }

    const failures: ImportFailure[] = []
    let completedCount = 0
    for (const pickedPhoto of pickedPhotos) {
        if (signal.aborted) {
            break
        }
        onProgress({ completedCount, totalCount })
        const failure = await runWithTemporaryJpeg(
            dependencies.fileSystem,
            (temporaryPath) =>
                importPhoto(dependencies, pickedPhoto, temporaryPath),
        ).catch((error: unknown): ImportFailure => {
            dependencies.logger.logError(error)
            return { fileName: pickedPhoto.name, cause: 'writeFailed' }
        })
        if (failure) {
            failures.push(failure)
        }
        completedCount += 1
    }
    return { importedCount: completedCount - failures.length, failures }
}
