import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Icon } from 'react-native-paper'
import Sortable from 'react-native-sortables'
import { useStore } from 'zustand'
import { HeaderAction } from '../../components/HeaderAction'
import { ListRow } from '../../components/ListRow'
import { useDependencies } from '../../context/DependenciesContext'
import { useErrorReporter } from '../../context/useErrorReporter'
import type { SavedNote } from '../../domain/savedNotes'
import { CARD_RADIUS, MIN_TOUCH_SIZE, useAppTheme } from '../../theme/theme'
import { selectSavedNote } from '../../workflows/notes/savedNotes'

interface SavedNoteRowProps {
    readonly note: SavedNote
    readonly onOptionsPress: (note: SavedNote) => void
}

export function SavedNoteRow({
    note,
    onOptionsPress,
}: SavedNoteRowProps): ReactNode {
    const { t } = useTranslation()
    const { colors } = useAppTheme()
    const dependencies = useDependencies()
    const reportError = useErrorReporter()
    const isSelected = useStore(
        dependencies.noteStore,
        ({ selectedNoteId }) => selectedNoteId === note.id,
    )
    const backgroundColor = isSelected
        ? colors.secondaryContainer
        : colors.surfaceContainer

    return (
        <View style={[styles.card, { backgroundColor }]}>
            <ListRow
                role="checkbox"
                icon={isSelected ? 'check-circle' : 'circle-outline'}
                title={note.text}
                isChecked={isSelected}
                onPress={() => {
                    selectSavedNote(
                        dependencies,
                        isSelected ? null : note.id,
                    ).catch(reportError)
                }}
                action={
                    <View style={styles.actions}>
                        <HeaderAction
                            icon="dots-vertical"
                            label={t('notes.options', { text: note.text })}
                            onPress={() => {
                                onOptionsPress(note)
                            }}
                        />
                        <Sortable.Handle>
                            <View
                                aria-hidden
                                testID="note-drag-handle"
                                style={styles.handle}
                            >
                                <Icon
                                    source="drag-horizontal-variant"
                                    size={24}
                                    color={colors.onSurfaceVariant}
                                />
                            </View>
                        </Sortable.Handle>
                    </View>
                }
            />
        </View>
    )
}

const styles = StyleSheet.create({
    card: { borderRadius: CARD_RADIUS, overflow: 'hidden' },
    actions: { flexDirection: 'row' },
    handle: {
        width: MIN_TOUCH_SIZE,
        height: MIN_TOUCH_SIZE,
        alignItems: 'center',
        justifyContent: 'center',
    },
})
