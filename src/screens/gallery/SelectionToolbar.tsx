import { router } from 'expo-router'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { ActionBar, ActionBarItem } from '../../components/ActionBar'
import { ExportBottomSheet } from '../../components/ExportBottomSheet'
import { ProgressDialog } from '../../components/ProgressDialog'
import { ProjectBottomSheet } from '../../components/ProjectBottomSheet'
import { useBusyState } from '../../components/useBusyState'
import { useCancelableTask } from '../../components/useCancelableTask'
import { useProjectMove } from '../../components/useProjectMove'
import { useUndoableDelete } from '../../components/useUndoableDelete'
import { useDependencies } from '../../context/DependenciesContext'
import type { Photo } from '../../domain/photo'
import { getCommonProjectName } from '../../domain/projects'
import { CARD_RADIUS, SCREEN_MARGIN, useAppTheme } from '../../theme/theme'
import { startReportDraft } from '../../workflows/reports/startReportDraft'

interface SelectionToolbarProps {
    readonly selectedIds: ReadonlySet<string>
    /** Called after an action that consumes the selection has succeeded. */
    readonly onComplete: () => void
}

interface OpenSheet {
    readonly type: 'export' | 'move'
    readonly photos: readonly Photo[]
}

export function SelectionToolbar({
    selectedIds,
    onComplete,
}: SelectionToolbarProps): ReactNode {
    const { t } = useTranslation()
    const { colors } = useAppTheme()
    const dependencies = useDependencies()
    const movePhotos = useProjectMove()
    const deletePhotosWithUndo = useUndoableDelete()
    const reportState = useBusyState()
    const moveTask = useCancelableTask()
    const deleteState = useBusyState()
    const [sheet, setSheet] = useState<OpenSheet | null>(null)
    const photoIds = [...selectedIds]
    const count = photoIds.length
    const disabled = count === 0 || reportState.isBusy || deleteState.isBusy

    function openSheet(type: OpenSheet['type']): void {
        setSheet({
            type,
            photos: photoIds.flatMap(
                (id) => dependencies.photoStore.getPhoto(id) ?? [],
            ),
        })
    }

    function closeSheet(): void {
        setSheet(null)
    }

    async function startReport(): Promise<void> {
        await startReportDraft(dependencies, photoIds)
        router.push('/report-builder')
    }

    return (
        <View
            style={[
                styles.toolbar,
                { backgroundColor: colors.secondaryContainer },
            ]}
        >
            <ActionBar>
                <ActionBarItem
                    icon="share-variant-outline"
                    label={t('gallery.export')}
                    disabled={disabled}
                    onPress={() => {
                        openSheet('export')
                    }}
                />
                <ActionBarItem
                    icon="file-document-plus-outline"
                    label={t('gallery.report')}
                    disabled={disabled}
                    isBusy={reportState.isBusy}
                    onPress={() => {
                        reportState.trackTask(startReport().then(onComplete))
                    }}
                />
                <ActionBarItem
                    icon="folder-move-outline"
                    label={t('gallery.move')}
                    disabled={disabled}

                    onPress={() => {
                        openSheet('move')
                    }}
                />
                <ActionBarItem
                    icon="trash-can-outline"
                    label={t('common.delete')}
                    disabled={disabled}
                    isBusy={deleteState.isBusy}
                    onPress={() => {
                        deleteState.trackTask(
                            deletePhotosWithUndo(photoIds).then(onComplete),
                        )
                    }}
                />
            </ActionBar>
            {sheet?.type === 'export' && (
                <ExportBottomSheet
                    photos={sheet.photos}
                    name={
                        getCommonProjectName(sheet.photos) ??
                        t('gallery.exportName')
                    }
                    onClose={closeSheet}
                />
            )}
            {sheet?.type === 'move' && (
                <ProjectBottomSheet
                    title={t('projects.moveTitle')}
                    selectedName={getCommonProjectName(sheet.photos)}
                    onSelect={(name) => {
                        moveTask.startTask((controls) =>
                            movePhotos(photoIds, name, controls).then(
                                onComplete,
                            ),
                        )
                    }}
                    onClose={closeSheet}
                />
            )}
            {moveTask.runningTask && (
                <ProgressDialog
                    title={t('projects.moveTitle')}
                    task={moveTask.runningTask}
                />
            )}
        </View>
    )
}

const styles = StyleSheet.create({
    toolbar: {
        marginHorizontal: SCREEN_MARGIN,
        marginVertical: 8,
        borderRadius: CARD_RADIUS,
    },
})
