import type { PendingNote } from '../../stores/pendingNoteStore'
import type { Capture } from '../capture/capturePhoto'
import type { Dependencies } from '../dependencies'

/** Queues a capture for `NoteBottomSheet`, or completes it at once when the dynamic note is off. */
export async function requestDynamicNote(
    { settingsStore, pendingNoteStore }: Dependencies,
    { photo, completeCapture }: Capture,
): Promise<void> {
    if (!settingsStore.getState().dynamicNoteOn) {
        await completeCapture(null)
        return
    }
    const pendingNote = { photo, completeCapture, draftText: photo.dynamicNote }
    pendingNoteStore.setState(({ pendingNotes }) => ({
        pendingNotes: [...pendingNotes, pendingNote],
    }))
}

export function setDraftText(
    { pendingNoteStore }: Dependencies,
    { photo }: PendingNote,
    draftText: string,
): void {
    pendingNoteStore.setState(({ pendingNotes }) => ({
        pendingNotes: pendingNotes.map((entry) =>
            entry.photo === photo ? { ...entry, draftText } : entry,
        ),
    }))
}

function removePendingNote(
    { pendingNoteStore }: Dependencies,
    { photo }: PendingNote,
): void {
    pendingNoteStore.setState(({ pendingNotes }) => ({
        pendingNotes: pendingNotes.filter((entry) => entry.photo !== photo),
    }))
}

/** If the write fails, `pendingNote` stays queued with its draft. */
export async function savePendingNote(
    dependencies: Dependencies,
    pendingNote: PendingNote,
): Promise<void> {
    await pendingNote.completeCapture(pendingNote.draftText.trim())
    removePendingNote(dependencies, pendingNote)
}

/** Keeps the note that the live stamp showed at the shutter. */
export async function skipPendingNote(
    dependencies: Dependencies,
    pendingNote: PendingNote,
): Promise<void> {
    removePendingNote(dependencies, pendingNote)
    await pendingNote.completeCapture(null)
}
