import * as v from 'valibot'
import { CountSchema, TimestampSchema } from './schemaPrimitives'

const SavedNoteSchema = v.object({
    id: v.string(),
    text: v.string(),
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
