import { randomUUID } from 'expo-crypto'
import type { CaptureSnapshot } from '../../domain/captureSnapshot'
import { createPhotoRecord } from '../../domain/newPhoto'
import type { Photo } from '../../domain/photo'
import type { Settings } from '../../domain/settings'
import { getOriginalPath } from '../../domain/storagePaths'
import type { ImageFile } from '../../services/imageResizer'
import type { Dependencies } from '../dependencies'
import { getEnrichmentRequest } from '../providers/enrichmentRequest'
import { runFileTransaction } from '../storage/fileTransaction'
import { getNextPhotoName } from './getNextPhotoName'
import { advanceSequenceCounters } from './sequenceNumbers'

/** Names the photo, stores its original and its record, and leaves it in `activeCaptures`. */
export async function storeCapture(
    dependencies: Dependencies,
    image: ImageFile,
    snapshot: CaptureSnapshot,
    settings: Settings,
): Promise<Photo> {
    const { activeCaptures, fileSystem, logger, photoStore } = dependencies
    const id = randomUUID()
    const name = getNextPhotoName(dependencies, settings, snapshot)
    const originalPath = getOriginalPath(id)
    const projectName = snapshot.stampedProjectName
    // The photo is pending until its requests succeed, so that a kill leaves it for the scan.
    const isPending = getEnrichmentRequest(dependencies, snapshot) !== null
    const photo: Photo = {
        ...createPhotoRecord(
            { id, source: 'camera', projectName, ...name },
            snapshot,
            image,
        ),
        status: isPending ? 'pending_sync' : 'stamped',
        originalPath,
    }

    activeCaptures.set(id, name)
    // A lost counter causes a collision suffix at worst, so it must not fail the capture.
    const counterWrite = advanceSequenceCounters(dependencies, [photo]).catch(
        logger.logError,
    )
    try {
        await runFileTransaction(dependencies, photo, async () => {
            await fileSystem.moveExternalFile(image.uri, originalPath)
            await counterWrite
            await photoStore.addPhotos([photo])
        })
    } catch (error) {
        // Resolving the failed transaction retries the record write.
        if (!photoStore.getPhoto(id)) {
            activeCaptures.delete(id)
            throw error
        }
        logger.logError(error)
    }
    return photo
}
