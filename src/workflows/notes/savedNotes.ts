import { randomUUID } from 'expo-crypto'
import { MAX_NOTE_GRAPHEMES } from '../../domain/limits'
import { renumberNotes, type SavedNote } from '../../domain/savedNotes'
import { assertGraphemeCount } from '../../domain/text'
import type { Dependencies } from '../dependencies'

/** Stores `note` at index `note.order`, replacing the note with the same id. Edits, moves and restores use it. */
export async function upsertSavedNote(
    { noteStore }: Dependencies,
    note: SavedNote,
): Promise<void> {
    assertGraphemeCount('note.text', note.text, [1, MAX_NOTE_GRAPHEMES])
    const notes = noteStore.getState().notes.filter(({ id }) => id !== note.id)
    notes.splice(note.order, 0, note)
    await noteStore.updateState({ notes: renumberNotes(notes) })
}

/** Appends a note and resolves with its id. */
export async function addSavedNote(
    dependencies: Dependencies,
    text: string,
): Promise<string> {
    const id = randomUUID()
    await upsertSavedNote(dependencies, {
        id,
        text,
        order: dependencies.noteStore.getState().notes.length,
        createdAt: new Date().toISOString(),
    })
    return id
}

/** @param selectedNoteId `null` clears the selection. */
export async function selectSavedNote(
    { noteStore }: Dependencies,
    selectedNoteId: string | null,
): Promise<void> {
    await noteStore.updateState({ selectedNoteId })
}

/** Resolves with a function that restores the note, its index and its selection. */
export async function deleteSavedNote(
    dependencies: Dependencies,
    note: SavedNote,
): Promise<() => Promise<void>> {
    const { notes, selectedNoteId } = dependencies.noteStore.getState()
    const wasSelected = selectedNoteId === note.id
    await dependencies.noteStore.updateState({
        notes: renumberNotes(notes.filter(({ id }) => id !== note.id)),
        selectedNoteId: wasSelected ? null : selectedNoteId,
    })

    return async () => {
        await upsertSavedNote(dependencies, note)
        if (wasSelected) {
            await selectSavedNote(dependencies, note.id)
        }
    }
}
