import type { Photo, SyncFailure } from '../../domain/photo'
import { selectUnsyncedPhotos } from '../../domain/photoLibrary'
import type { SyncScanStopCause } from '../../stores/syncScanStore'
import type { Dependencies } from '../dependencies'
import type { Enrichment } from '../providers/fetchEnrichment'
import { commitScanResult } from './commitScanResult'
import { fetchWithBackoff } from './fetchWithBackoff'
import { stopSyncScan } from './stopSyncScan'

/** The maximum number of photos whose requests are in flight or waiting for the renderer. */
const PREFETCH_PHOTO_COUNT = 8

function getStopCause(
    { networkStore }: Dependencies,
    { cause }: SyncFailure,
): SyncScanStopCause | null {
    if (cause === 'unauthorized' || cause === 'unreachable') {
        return cause
    }
    return networkStore.getState().isOnline ? null : 'unreachable'
}

function reportResult(
    dependencies: Dependencies,
    failure: SyncFailure | null,
): void {
    dependencies.syncScanStore.setState(({ doneCount, failedCount }) =>
        failure
            ? { failedCount: failedCount + 1 }
            : { doneCount: doneCount + 1 },
    )
    const stopCause = failure && getStopCause(dependencies, failure)
    if (stopCause) {
        stopSyncScan(dependencies, stopCause)
    }
}

async function scanPhotos(
    dependencies: Dependencies,
    photos: readonly Photo[],
    scanId: number,
): Promise<void> {
    const { syncScanStore } = dependencies
    const isLatestScan = (): boolean =>
        syncScanStore.getState().scanId === scanId
    const isRunning = (): boolean =>
        isLatestScan() && syncScanStore.getState().status === 'running'
    const fetches = new Map<Photo, Promise<Enrichment>>()

    function getEnrichment(photo: Photo): Promise<Enrichment> {
        const result =
            fetches.get(photo) ??
            fetchWithBackoff(dependencies, photo, isRunning)
        fetches.set(photo, result)
        return result
    }

    for (const [index, photo] of photos.entries()) {
        if (!isRunning()) {
            return
        }
        syncScanStore.setState({
            totalCount: photos.length,
            currentPhotoId: photo.id,
        })
        for (const nextPhoto of photos.slice(
            index,
            index + PREFETCH_PHOTO_COUNT,
        )) {
            void getEnrichment(nextPhoto)
        }
        const enrichment = await getEnrichment(photo)
        if (!isRunning()) {
            return
        }
        const failure = await commitScanResult(
            dependencies,
            photo.id,
            enrichment,
        )
        if (isLatestScan()) {
            reportResult(dependencies, failure)
        }
    }
    if (isRunning()) {
        syncScanStore.setState({ status: 'done', currentPhotoId: null })
    }
}

/**
 * Adds the map and address to pending and failed photos, committing one photo at a time and reporting
 * through `syncScanStore`. Does nothing while a scan is running.
 *
 * @param photoIds Restricts the scan, for a retry.
 */
export async function runSyncScan(
    dependencies: Dependencies,
    photoIds?: readonly string[],
): Promise<void> {
    const { photoStore, syncScanStore } = dependencies
    if (syncScanStore.getState().status === 'running') {
        return
    }
    const scanId = syncScanStore.getState().scanId + 1
    syncScanStore.setState({
        ...syncScanStore.getInitialState(),
        status: 'running',
        scanId,
    })

    await photoStore.waitForAllShards()
    const selectedIds = photoIds && new Set(photoIds)
    const photos = selectUnsyncedPhotos(photoStore.getState()).filter(
        ({ id }) => selectedIds?.has(id) ?? true,
    )
    await scanPhotos(dependencies, photos, scanId)
}
