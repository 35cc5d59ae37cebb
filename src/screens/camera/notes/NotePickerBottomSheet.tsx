import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Divider } from 'react-native-paper'
import { useStore } from 'zustand'
import { AppBottomSheet } from '../../../components/AppBottomSheet'
import { ListRow, NavigationRow, RadioRow } from '../../../components/ListRow'
import { SavedNoteDialog } from '../../../components/SavedNoteDialog'
import { SwitchRow } from '../../../components/SwitchRow'
import { useDisclosure } from '../../../components/useDisclosure'
import { useDependencies } from '../../../context/DependenciesContext'
import { useErrorReporter } from '../../../context/useErrorReporter'
import { useSettings, useSettingsUpdater } from '../../../context/useSettings'
import {
    addSavedNote,
    selectSavedNote,
} from '../../../workflows/notes/savedNotes'

interface NotePickerBottomSheetProps {
    readonly onClose: () => void
}

/** Selects the saved note that applies to every photo until it is cleared. */
export function NotePickerBottomSheet({
    onClose,
}: NotePickerBottomSheetProps): ReactNode {
    const { t } = useTranslation()
    const dependencies = useDependencies()
    const reportError = useErrorReporter()
    const { notes, selectedNoteId } = useStore(dependencies.noteStore)
    const { dynamicNoteOn } = useSettings()
    const updateSettings = useSettingsUpdater()
    const addDialog = useDisclosure()

    async function addAndSelectNote(text: string): Promise<void> {
        const noteId = await addSavedNote(dependencies, text)
        await selectSavedNote(dependencies, noteId)
    }

    if (addDialog.isOpen) {
        return <SavedNoteDialog onSave={addAndSelectNote} onClose={onClose} />
    }

    return (
        <AppBottomSheet title={t('notes.pickerTitle')} onDismiss={onClose}>
            {[{ id: null, text: t('notes.none') }, ...notes].map(
                ({ id, text }) => (
                    <RadioRow
                        key={id ?? ''}
                        title={text}
                        isChecked={id === selectedNoteId}
                        onPress={() => {
                            selectSavedNote(dependencies, id).catch(reportError)
                            onClose()
                        }}
                    />
                ),
            )}
            <Divider horizontalInset />
            <ListRow
                icon="plus"
                title={t('notes.add')}
                onPress={addDialog.onOpen}
            />
            <NavigationRow
                icon="playlist-edit"
                title={t('notes.manage')}
                onPress={() => {
                    onClose()
                    router.push('/notes')
                }}
            />
            <SwitchRow
                icon="note-plus-outline"
                title={t('notes.askAfterPhoto')}
                value={dynamicNoteOn}
                onValueChange={(value) => {
                    updateSettings({ dynamicNoteOn: value })
                }}
            />
        </AppBottomSheet>
    )
}
