import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { ScrollView } from 'react-native-gesture-handler'
import { useStore } from 'zustand'
import { ChipGroup, ToggleChip } from '../../../components/ToggleChip'
import { useDependencies } from '../../../context/DependenciesContext'
import { useErrorReporter } from '../../../context/useErrorReporter'
import { MAX_NOTE_GRAPHEMES } from '../../../domain/limits'
import { applySavedNoteText } from '../../../domain/savedNotes'
import { exceedsGraphemeLimit } from '../../../domain/text'
import { addSavedNote } from '../../../workflows/notes/savedNotes'
import { useIsKeyboardVisible } from './useIsKeyboardVisible'

interface SavedNoteChipsProps {
    readonly text: string
    readonly onChangeText: (text: string) => void
}

/** Collapses to one row while the keyboard is visible, so that the sheet's buttons stay above it. */
export function SavedNoteChips({
    text,
    onChangeText,
}: SavedNoteChipsProps): ReactNode {
    const { t } = useTranslation()
    const dependencies = useDependencies()
    const reportError = useErrorReporter()
    const { notes } = useStore(dependencies.noteStore)
    const isKeyboardVisible = useIsKeyboardVisible()
    const canAddNote =
        text !== '' &&
        !exceedsGraphemeLimit(text, MAX_NOTE_GRAPHEMES) &&
        notes.every((note) => note.text !== text)

    return (
        <ScrollView
            horizontal={isKeyboardVisible}
            keyboardShouldPersistTaps="handled"
            showsHorizontalScrollIndicator={false}
            style={styles.scrollView}
        >
            <ChipGroup>
                {notes.map((note) => (
                    <ToggleChip
                        key={note.id}
                        label={note.text}
                        isSelected={note.text === text}
                        onPress={() => {
                            onChangeText(
                                applySavedNoteText(text, note.text, notes),
                            )
                        }}
                    />
                ))}
                {(canAddNote || notes.length === 0) && (
                    <ToggleChip
                        icon="plus"
                        label={t('notes.addToSaved')}
                        disabled={!canAddNote}
                        onPress={() => {
                            addSavedNote(dependencies, text).catch(reportError)
                        }}
                    />
                )}
            </ChipGroup>
        </ScrollView>
    )
}

const styles = StyleSheet.create({
    // Three and a half rows, so that a cut row indicates scrolling.
    scrollView: { maxHeight: 150 },
})
