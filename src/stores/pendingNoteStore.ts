import { createStore, type StoreApi } from 'zustand/vanilla'
import type { Photo } from '../domain/photo'

/** A stored photo whose first render waits for its dynamic note. */
export interface PendingNote {
    readonly photo: Photo
    readonly draftText: string
    readonly completeCapture: (dynamicNote: string | null) => Promise<void>
}

/** Oldest first. Held outside React so that unmounting the camera drops neither a capture nor its draft. */
export type PendingNoteStore = StoreApi<{
    readonly pendingNotes: readonly PendingNote[]
}>

export function createPendingNoteStore(): PendingNoteStore {
    return createStore(() => ({ pendingNotes: [] }))
}
