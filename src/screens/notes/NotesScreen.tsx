import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import Animated, { useAnimatedRef } from 'react-native-reanimated'
import Sortable from 'react-native-sortables'
import { useStore } from 'zustand'
import { ActionButton } from '../../components/ActionButton'
import { EmptyState } from '../../components/EmptyState'
import { SavedNoteDialog } from '../../components/SavedNoteDialog'
import { Screen } from '../../components/Screen'
import { ScreenHeader } from '../../components/ScreenHeader'
import { Footnote, SectionTitle } from '../../components/Section'
import { useDisclosure } from '../../components/useDisclosure'
import { useDependencies } from '../../context/DependenciesContext'
import { useErrorReporter } from '../../context/useErrorReporter'
import type { SavedNote } from '../../domain/savedNotes'
import { SCREEN_MARGIN } from '../../theme/theme'
import { addSavedNote, upsertSavedNote } from '../../workflows/notes/savedNotes'
import { PermanentNoteSection } from './PermanentNoteSection'
import { SavedNoteOptions } from './SavedNoteOptions'
import { SavedNoteRow } from './SavedNoteRow'

export function NotesScreen(): ReactNode {
    const { t } = useTranslation()
    const dependencies = useDependencies()
    const reportError = useErrorReporter()
    const { notes } = useStore(dependencies.noteStore)
    const scrollViewRef = useAnimatedRef<Animated.ScrollView>()
    const addDialog = useDisclosure()
    const [optionsNote, setOptionsNote] = useState<SavedNote | null>(null)

    function moveNote(fromIndex: number, toIndex: number): void {
        const note = notes[fromIndex]
        if (note) {
            upsertSavedNote(dependencies, { ...note, order: toIndex }).catch(
                reportError,
            )
        }
    }

    return (
        <Screen
            header={<ScreenHeader title={t('navigation.notes')} />}
            footer={
                <ActionButton
                    icon="plus"
                    label={t('notes.add')}
                    onPress={addDialog.onOpen}
                />
            }
        >
            <Animated.ScrollView
                ref={scrollViewRef}
                contentContainerStyle={styles.content}
            >
                <PermanentNoteSection />
                <SectionTitle>{t('notes.saved')}</SectionTitle>
                {notes.length === 0 ? (
                    <EmptyState
                        icon="note-text-outline"
                        title={t('notes.emptyTitle')}
                        message={t('notes.emptyMessage')}
                    />
                ) : (
                    <>
                        <Footnote>{t('notes.savedHint')}</Footnote>
                        <Sortable.Grid
                            customHandle
                            data={notes}
                            rowGap={8}
                            scrollableRef={scrollViewRef}
                            overDrag="vertical"
                            activeItemScale={1.03}
                            dragActivationDelay={0}
                            renderItem={({ item }) => (
                                <SavedNoteRow
                                    note={item}
                                    onOptionsPress={setOptionsNote}
                                />
                            )}
                            onDragEnd={({ fromIndex, toIndex }) => {
                                moveNote(fromIndex, toIndex)
                            }}
                        />
                    </>
                )}
            </Animated.ScrollView>
            {addDialog.isOpen && (
                <SavedNoteDialog
                    onSave={(text) => addSavedNote(dependencies, text)}
                    onClose={addDialog.onClose}
                />
            )}
            {optionsNote && (
                <SavedNoteOptions
                    note={optionsNote}
                    noteCount={notes.length}
                    onClose={() => {
                        setOptionsNote(null)
                    }}
                />
            )}
        </Screen>
    )
}

const styles = StyleSheet.create({
    content: {
        flexGrow: 1,
        gap: 12,
        padding: SCREEN_MARGIN,
        paddingTop: 4,
    },
})
