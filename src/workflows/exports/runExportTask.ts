import { randomUUID } from 'expo-crypto'
import type { Photo } from '../../domain/photo'
import { TEMPORARY_DIRECTORY } from '../../domain/storagePaths'
import type { ExportPhoto } from '../../export/exportPhoto'
import type { Dependencies } from '../dependencies'
import { waitForDelay } from '../timers'
import { listExportPhotos } from './listExportPhotos'

/** Has one subdirectory per export, because another app may still be reading an earlier one. */
export const EXPORTS_DIRECTORY = `${TEMPORARY_DIRECTORY}/exports`

const CAPTURE_POLL_INTERVAL_MS = 100
/** Exceeds the timeout of a capture's provider requests. */
const CAPTURE_WAIT_TIMEOUT_MS = 6000

/** A photo that was just taken enters the photo queue only after its provider requests have settled. */
async function waitForActiveCaptures(
    { activeCaptures }: Dependencies,
    photos: readonly Photo[],
    signal: AbortSignal,
): Promise<void> {
    const isActive = ({ id }: Photo): boolean => activeCaptures.has(id)
    const activePhotos = photos.filter(isActive)
    const deadlineMs = Date.now() + CAPTURE_WAIT_TIMEOUT_MS
    while (activePhotos.some(isActive) && Date.now() < deadlineMs) {
        await waitForDelay(CAPTURE_POLL_INTERVAL_MS)
        signal.throwIfAborted()
    }
}

/**
 * Runs `writeFiles` on the photo queue: queued renders finish first, and no photo file changes meanwhile.
 * An abort rejects at once. `outputDirectory` is new, and is deleted if `writeFiles` fails.
 */
export async function runExportTask<Result>(
    dependencies: Dependencies,
    photos: readonly Photo[],
    signal: AbortSignal,
    writeFiles: (
        exportPhotos: readonly ExportPhoto[],
        outputDirectory: string,
    ) => Promise<Result>,
): Promise<Result> {
    const outputDirectory = `${EXPORTS_DIRECTORY}/${randomUUID()}`
    await waitForActiveCaptures(dependencies, photos, signal)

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
