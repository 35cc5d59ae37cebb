import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { AccessibilityInfo } from 'react-native'
import { Divider } from 'react-native-paper'
import { AppBottomSheet } from '../../components/AppBottomSheet'
import { ListRow } from '../../components/ListRow'
import { SavedNoteDialog } from '../../components/SavedNoteDialog'
import { useDisclosure } from '../../components/useDisclosure'
import { useDependencies } from '../../context/DependenciesContext'
import { useSnackbar } from '../../context/SnackbarProvider'
import { useErrorReporter } from '../../context/useErrorReporter'
import type { SavedNote } from '../../domain/savedNotes'
import {
    deleteSavedNote,
    upsertSavedNote,
} from '../../workflows/notes/savedNotes'

interface SavedNoteOptionsProps {
    readonly note: SavedNote
    readonly noteCount: number
    readonly onClose: () => void
}

/** The sheet of actions for one saved note, including the alternatives to dragging it. */
export function SavedNoteOptions({
    note,
    noteCount,
    onClose,
}: SavedNoteOptionsProps): ReactNode {
    const { t } = useTranslation()
    const dependencies = useDependencies()
    const reportError = useErrorReporter()
    const showSnackbar = useSnackbar()
    const editDialog = useDisclosure()

    async function moveNote(order: number): Promise<void> {
        onClose()
        await upsertSavedNote(dependencies, { ...note, order })
        AccessibilityInfo.announceForAccessibility(
            t('notes.moved', { position: order + 1, total: noteCount }),
        )
    }

    async function deleteNote(): Promise<void> {
        onClose()
        const restoreNote = await deleteSavedNote(dependencies, note)
        showSnackbar({
            text: t('notes.deleted'),
            action: {
                label: t('common.undo'),
                onPress: () => {
                    restoreNote().catch(reportError)
                },
            },
        })
    }

    if (editDialog.isOpen) {
        return (
            <SavedNoteDialog
                note={note}
                onSave={(text) =>
                    upsertSavedNote(dependencies, { ...note, text })
                }
                onClose={onClose}
            />
        )
    }

    return (
        <AppBottomSheet onDismiss={onClose}>
            <ListRow title={note.text} />
            <Divider horizontalInset />
            <ListRow
                icon="pencil-outline"
                title={t('common.edit')}
                onPress={editDialog.onOpen}
            />
            <ListRow
                icon="arrow-up"
                title={t('notes.moveUp')}
                disabled={note.order === 0}
                onPress={() => {
                    moveNote(note.order - 1).catch(reportError)
                }}
            />
            <ListRow
                icon="arrow-down"
                title={t('notes.moveDown')}
                disabled={note.order === noteCount - 1}
                onPress={() => {
                    moveNote(note.order + 1).catch(reportError)
                }}
            />
            <ListRow
                icon="trash-can-outline"
                title={t('common.delete')}
                onPress={() => {
                    deleteNote().catch(reportError)
                }}
            />
        </AppBottomSheet>
    )
}
