import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { ActionButton, ButtonPair } from '../../../components/ActionButton'
import { AppBottomSheet } from '../../../components/AppBottomSheet'
import { DiscardChangesDialog } from '../../../components/ConfirmDialog'
import { TextField } from '../../../components/TextField'
import { useDisclosure } from '../../../components/useDisclosure'
import { useDependencies } from '../../../context/DependenciesContext'
import { useErrorReporter } from '../../../context/useErrorReporter'
import { MAX_NOTE_GRAPHEMES } from '../../../domain/limits'
import { exceedsGraphemeLimit } from '../../../domain/text'
import type { PendingNote } from '../../../stores/pendingNoteStore'
import {
    savePendingNote,
    setDraftText,
    skipPendingNote,
} from '../../../workflows/notes/pendingNotes'
import { NoteSheetHeader } from './NoteSheetHeader'
import { SavedNoteChips } from './SavedNoteChips'

interface NoteBottomSheetProps {
    readonly pendingNote: PendingNote
}

export function NoteBottomSheet({
    pendingNote,
}: NoteBottomSheetProps): ReactNode {
    const { t } = useTranslation()
    const dependencies = useDependencies()
    const reportError = useErrorReporter()
    const discardDialog = useDisclosure()
    const [saveStatus, setSaveStatus] = useState<'idle' | 'saving' | 'failed'>(
        'idle',
    )
    const { photo, draftText } = pendingNote
    const hasUnsavedText = !['', photo.dynamicNote].includes(draftText.trim())

    function changeText(text: string): void {
        setDraftText(dependencies, pendingNote, text)
    }

    function skipNote(): void {
        skipPendingNote(dependencies, pendingNote).catch(reportError)
    }

    function saveNote(): void {
        setSaveStatus('saving')
        savePendingNote(dependencies, pendingNote).catch((error: unknown) => {
            dependencies.logger.logError(error)
            setSaveStatus('failed')
        })
    }

    if (discardDialog.isOpen) {
        return (
            <DiscardChangesDialog
                onConfirm={skipNote}
                onCancel={discardDialog.onClose}
            />
        )
    }

    const requestSkip = hasUnsavedText ? discardDialog.onOpen : skipNote

    return (
        <AppBottomSheet isPadded onDismiss={requestSkip}>
            <NoteSheetHeader photo={photo} />
            <TextField
                multiline
                surface="sheet"
                label={t('notes.captureLabel')}
                value={draftText}
                maxGraphemeCount={MAX_NOTE_GRAPHEMES}
                helperText={t('notes.saved')}
                errorText={
                    saveStatus === 'failed' ? t('common.actionFailed') : null
                }
                returnKeyType="done"
                submitBehavior="blurAndSubmit"
                contentStyle={styles.input}
                onChangeText={changeText}
            />
            <SavedNoteChips text={draftText.trim()} onChangeText={changeText} />
            <ButtonPair
                secondary={
                    <ActionButton
                        mode="outlined"
                        label={t('notes.skip')}
                        onPress={requestSkip}
                    />
                }
                primary={
                    <ActionButton
                        icon="check"
                        label={t('notes.saveNote')}
                        disabled={exceedsGraphemeLimit(
                            draftText,
                            MAX_NOTE_GRAPHEMES,
                        )}
                        isBusy={saveStatus === 'saving'}
                        onPress={saveNote}
                    />
                }
            />
        </AppBottomSheet>
    )
}

const styles = StyleSheet.create({
    input: { maxHeight: 88 },
})
