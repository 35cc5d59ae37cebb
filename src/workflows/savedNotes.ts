import { randomUUID } from 'expo-crypto'
import { MAX_NOTE_GRAPHEMES } from '../domain/limits'
import type { SavedNote } from '../domain/savedNotes'
import { countGraphemes } from '../domain/text'
import type { Dependencies } from './dependencies'

function assertValidText(text: string): void {
    const graphemeCount = countGraphemes(text)
    if (graphemeCount < 1 || graphemeCount > MAX_NOTE_GRAPHEMES) {
        throw new RangeError(
            `text must have [1, ${MAX_NOTE_GRAPHEMES}] graphemes, received ${graphemeCount}`,
        )
    }
}

function assignOrder(notes: readonly SavedNote[]): SavedNote[] {
    return notes.map((note, order) => ({ ...note, order }))
}

/** Stores `note` at index `note.order`, replacing the note with the same id. Edits, moves and restores use it. */
export async function upsertSavedNote(
    { noteStore }: Dependencies,
    note: SavedNote,
): Promise<void> {
    assertValidText(note.text)
    const notes = noteStore.getState().notes.filter(({ id }) => id !== note.id)
    notes.splice(note.order, 0, note)
    await noteStore.updateState({ notes: assignOrder(notes) })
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
        notes: assignOrder(notes.filter(({ id }) => id !== note.id)),
        selectedNoteId: wasSelected ? null : selectedNoteId,
    })

    return async () => {
        await upsertSavedNote(dependencies, note)
        if (wasSelected) {
            await selectSavedNote(dependencies, note.id)
        }
    }
}
