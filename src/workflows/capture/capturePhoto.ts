import { MIN_CAPTURE_STORAGE_BYTES } from '../../domain/limits'
import type { Photo } from '../../domain/photo'
import type { ImageFile } from '../../services/imageResizer'
import type { Dependencies } from '../dependencies'
import { getEnrichmentRequest } from '../providers/enrichmentRequest'
import { fetchEnrichment, type Enrichment } from '../providers/fetchEnrichment'
import { storeEnrichment } from '../providers/storeEnrichment'
import { scheduleAutoReminder } from '../reminders/scheduleAutoReminder'
import { renderPhoto } from '../render/renderPhoto'
import { hasFreeSpace, InsufficientStorageError } from '../storage/freeSpace'
import { getCaptureSnapshot } from './getCaptureSnapshot'
import { storeCapture } from './storeCapture'

export interface Capture {
    /** The record as it was stored at the shutter. */
    readonly photo: Photo
    /**
     * Stores the note and allows the render to start; `null` keeps the note that was selected at the
     * shutter. Does not wait for the render. After a rejection it must be called again.
     */
    readonly completeCapture: (dynamicNote: string | null) => Promise<void>
    /** Never rejects. Resolves with false if the first render failed, which `resumeRendering` retries. */
    readonly waitForRender: () => Promise<boolean>
}

function applyEnrichment(
    dependencies: Dependencies,
    photoId: string,
    enrichment: Enrichment,
): Promise<void> {
    const status = enrichment.failure ? 'pending_sync' : 'stamped'
    return dependencies.photoQueue.add(() =>
        storeEnrichment(dependencies, photoId, enrichment, (photo) => ({
            ...photo,
            status,
        })),
    )
}

/** Renders `photo` once both its provider requests and its note have settled. */
function createCapture(
    dependencies: Dependencies,
    photo: Photo,
    enrichmentFetch: Promise<Enrichment> | null,
): Capture {
    const { activeCaptures, logger, photoStore } = dependencies
    let resolveNoteEntry: () => void
    const noteEntry = new Promise<void>((resolve) => {
        resolveNoteEntry = resolve
    })
    const enrichmentWrite = enrichmentFetch
        ?.then((result) => applyEnrichment(dependencies, photo.id, result))
        .catch(logger.logError)

    async function renderCapture(): Promise<boolean> {
        await Promise.all([noteEntry, enrichmentWrite])
        activeCaptures.delete(photo.id)
        try {
            await renderPhoto(dependencies, photo.id)
            return true
        } catch (error) {
            logger.logError(error)
            return false
        }
    }

    async function completeCapture(dynamicNote: string | null): Promise<void> {
        if (dynamicNote !== null && dynamicNote !== photo.dynamicNote) {
            await photoStore.updatePhotos([photo.id], (latestPhoto) =>
                activeCaptures.has(photo.id)
                    ? { ...latestPhoto, dynamicNote }
                    : latestPhoto,
            )
        }
        resolveNoteEntry()
    }

    const render = renderCapture()
    return { photo, completeCapture, waitForRender: () => render }
}

/**
 * Freezes the stamp's values, starts the provider requests and takes the picture. Resolves once the
 * original and the record are stored, without waiting for the network, the geoid grid or a render.
 */
export async function capturePhoto(
    dependencies: Dependencies,
    takePicture: () => Promise<ImageFile>,
): Promise<Capture> {
    const { fileSystem, logger, networkStore, settingsStore } = dependencies
    if (!hasFreeSpace(fileSystem, MIN_CAPTURE_STORAGE_BYTES)) {
        throw new InsufficientStorageError(MIN_CAPTURE_STORAGE_BYTES)
    }

    const settings = settingsStore.getState()
    const snapshot = getCaptureSnapshot(dependencies, new Date())
    const request = getEnrichmentRequest(dependencies, snapshot)
    const enrichmentFetch =
        request && networkStore.getState().isOnline
            ? fetchEnrichment(dependencies, request)
            : null

    const image = await takePicture()
    const photo = await storeCapture(dependencies, image, snapshot, settings)
    scheduleAutoReminder(dependencies, photo).catch(logger.logError)
    return createCapture(dependencies, photo, enrichmentFetch)
}
