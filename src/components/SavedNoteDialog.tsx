import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'
import { useDependencies } from '../context/DependenciesContext'
import { MAX_NOTE_GRAPHEMES } from '../domain/limits'
import type { SavedNote } from '../domain/savedNotes'
import { TextInputDialog } from './TextInputDialog'

interface SavedNoteDialogProps {
    /** Omitted for a new note. */
    readonly note?: SavedNote
    readonly onSave: (text: string) => Promise<unknown>
    readonly onClose: () => void
}

export function SavedNoteDialog({
    note,
    onSave,
    onClose,
}: SavedNoteDialogProps): ReactNode {
    const { t } = useTranslation()
    const { notes } = useStore(useDependencies().noteStore)

    function validateText(text: string): string | null {
        if (text === '') {
            return t('notes.textRequired')
        }
        const isDuplicate = notes.some(
            (other) => other.id !== note?.id && other.text === text,
        )
        return isDuplicate ? t('notes.duplicate') : null
    }

    return (
        <TextInputDialog
            multiline
            title={t(note ? 'notes.editTitle' : 'notes.newTitle')}
            label={t('notes.label')}
            initialText={note?.text ?? ''}
            maxGraphemeCount={MAX_NOTE_GRAPHEMES}
            validateText={validateText}
            onSave={onSave}
            onClose={onClose}
        />
    )
}
