import { createStore, type StoreApi } from 'zustand/vanilla'

export type SyncScanStopCause = 'user' | 'unauthorized' | 'unreachable'

export interface SyncScanState {
    readonly status: 'idle' | 'running' | 'stopped' | 'done'
    readonly stopCause: SyncScanStopCause | null
    readonly totalCount: number
    /** Photos that were completed. Excludes `failedCount`. */
    readonly doneCount: number
    readonly failedCount: number
    readonly currentPhotoId: string | null
    /** Increases with each start, so that a stopped scan cannot report into its successor. */
    readonly scanId: number
}

export function createSyncScanStore(): StoreApi<SyncScanState> {
    return createStore<SyncScanState>(() => ({
        status: 'idle',
        stopCause: null,
        totalCount: 0,
        doneCount: 0,
        failedCount: 0,
        currentPhotoId: null,
        scanId: 0,
    }))
}
