import {
    needsSync,
    recordEdit,
    type Photo,
    type SyncFailure,
} from '../../domain/photo'
import type { Dependencies } from '../dependencies'
import { removeOriginals } from '../library/removeOriginals'
import type { Enrichment } from '../providers/fetchEnrichment'
import { storeEnrichment } from '../providers/storeEnrichment'
import { renderPhotoInTask } from '../render/renderPhoto'

const RENDER_FAILURE: SyncFailure = { step: 'render', cause: 'failed' }

function setSyncStatus(photo: Photo, syncFailure: SyncFailure | null): Photo {
    const status = syncFailure ? 'sync_failed' : 'stamped'
    return { ...photo, status, syncFailure }
}

async function applyScanResult(
    dependencies: Dependencies,
    photoId: string,
    enrichment: Enrichment,
): Promise<void> {
    const storedPhoto = dependencies.photoStore.getPhoto(photoId)
    if (storedPhoto?.deletedAt !== null || !needsSync(storedPhoto)) {
        return
    }
    const { address, mapImagePath, failure } = enrichment
    const changesStamp = !failure || address !== null || mapImagePath !== null

    await storeEnrichment(dependencies, photoId, enrichment, (photo) =>
        setSyncStatus(
            changesStamp ? recordEdit(photo, 'scan', new Date()) : photo,
            failure,
        ),
    )
    await renderPhotoInTask(dependencies, photoId)
}

/** Stores and draws what arrived for one photo. Never rejects: resolves with its failure, or `null`. */
export async function commitScanResult(
    dependencies: Dependencies,
    photoId: string,
    enrichment: Enrichment,
): Promise<SyncFailure | null> {
    const { logger, photoQueue, photoStore, settingsStore } = dependencies
    try {
        await photoQueue.add(() =>
            applyScanResult(dependencies, photoId, enrichment),
        )
    } catch (error) {
        logger.logError(error)
        await photoStore
            .updatePhotos([photoId], (photo) =>
                setSyncStatus(photo, RENDER_FAILURE),
            )
            .catch(logger.logError)
        return RENDER_FAILURE
    }

    if (!settingsStore.getState().keepOriginal) {
        await removeOriginals(dependencies, [photoId]).catch(logger.logError)
    }
    return enrichment.failure
}
