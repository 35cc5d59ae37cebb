import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { ActionBar, ActionBarItem } from '../../components/ActionBar'
import { navigateBack } from '../../components/navigateBack'
import { ReminderBottomSheet } from '../../components/ReminderBottomSheet'
import { TextInputDialog } from '../../components/TextInputDialog'
import { useDisclosure } from '../../components/useDisclosure'
import { useUndoableDelete } from '../../components/useUndoableDelete'
import { useDependencies } from '../../context/DependenciesContext'
import { useErrorReporter } from '../../context/useErrorReporter'
import { MAX_NOTE_GRAPHEMES } from '../../domain/limits'
import { canRestamp, type Photo } from '../../domain/photo'
import { editPhotoNote } from '../../workflows/library/editPhotoNote'

interface PhotoActionsProps {
    readonly photo: Photo
    readonly canShare: boolean
    readonly onShare: () => void
}

export function PhotoActions({
    photo,
    canShare,
    onShare,
}: PhotoActionsProps): ReactNode {
    const { t } = useTranslation()
    const dependencies = useDependencies()
    const reportError = useErrorReporter()
    const deletePhotosWithUndo = useUndoableDelete()
    const reminderSheet = useDisclosure()
    const noteDialog = useDisclosure()

    return (
        <View style={styles.container}>
            <ActionBar>
                <ActionBarItem
                    icon="share-variant-outline"
                    label={t('common.share')}
                    disabled={!canShare}
                    onPress={onShare}
                />
                <ActionBarItem
                    icon="bell-plus-outline"
                    label={t('photoDetail.setReminder')}
                    onPress={reminderSheet.onOpen}
                />
                <ActionBarItem
                    icon="note-edit-outline"
                    label={t('photoDetail.editNote')}
                    onPress={noteDialog.onOpen}
                />
                <ActionBarItem
                    icon="trash-can-outline"
                    label={t('common.delete')}
                    onPress={() => {
                        navigateBack()
                        deletePhotosWithUndo([photo.id]).catch(reportError)
                    }}
                />
            </ActionBar>
            {reminderSheet.isOpen && (
                <ReminderBottomSheet
                    photo={photo}
                    onClose={reminderSheet.onClose}
                />
            )}
            {noteDialog.isOpen && (
                <TextInputDialog
                    multiline
                    title={t('photoDetail.editNote')}
                    message={
                        canRestamp(photo)
                            ? t('photoDetail.noteEffect.restamp')
                            : t(`photoDetail.noteEffect.${photo.source}`)
                    }
                    label={t('photoDetail.note')}
                    initialText={photo.dynamicNote}
                    maxGraphemeCount={MAX_NOTE_GRAPHEMES}
                    onSave={(text) =>
                        editPhotoNote(dependencies, photo.id, text)
                    }
                    onClose={noteDialog.onClose}
                />
            )}
        </View>
    )
}

const styles = StyleSheet.create({
    // The items have their own padding, which replaces that of the screen's footer.
    container: { marginHorizontal: -12, marginVertical: -8 },
})
