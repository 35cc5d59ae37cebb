import * as v from 'valibot'
import { CountSchema, TimestampSchema } from './schemaPrimitives'
import { joinParts } from './text'

const SavedNoteSchema = v.object({
    id: v.string(),
    text: v.string(),
    /** Equals the note's index in `NoteState.notes`. */
    order: CountSchema,
    createdAt: TimestampSchema,
})

export type SavedNote = v.InferOutput<typeof SavedNoteSchema>

export const NoteStateSchema = v.object({
    notes: v.optional(v.array(SavedNoteSchema), []),
    selectedNoteId: v.nullish(v.string(), null),
})

export type NoteState = v.InferOutput<typeof NoteStateSchema>

export function getSelectedNoteText({
    notes,
    selectedNoteId,
}: NoteState): string {
    return notes.find((note) => note.id === selectedNoteId)?.text ?? ''
}

/** The draft after the user picks `noteText`. It replaces another saved note, but is appended to typed text. */
export function applySavedNoteText(
    draftText: string,
    noteText: string,
    notes: readonly Pick<SavedNote, 'text'>[],
): string {
    if (draftText === noteText) {
        return ''
    }
    const isSavedText = notes.some((note) => note.text === draftText)
    return isSavedText ? noteText : joinParts([draftText, noteText])
}

export function renumberNotes(notes: readonly SavedNote[]): SavedNote[] {
    return notes.map((note, order) => ({ ...note, order }))
}
