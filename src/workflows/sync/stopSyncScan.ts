import type { SyncScanStopCause } from '../../stores/syncScanStore'
import type { Dependencies } from '../dependencies'

/** Takes effect at once. A photo whose commit has begun is still completed. */
export function stopSyncScan(
    { syncScanStore }: Dependencies,
    stopCause: SyncScanStopCause = 'user',
): void {
    if (syncScanStore.getState().status === 'running') {
        syncScanStore.setState({
            status: 'stopped',
            stopCause,
            currentPhotoId: null,
        })
    }
}
