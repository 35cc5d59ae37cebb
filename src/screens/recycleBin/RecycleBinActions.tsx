import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ActionButton, ButtonPair } from '../../components/ActionButton'
import { ConfirmDialog } from '../../components/ConfirmDialog'
import { ProgressDialog } from '../../components/ProgressDialog'
import { useBusyState } from '../../components/useBusyState'
import { useCancelableTask } from '../../components/useCancelableTask'
import { useDisclosure } from '../../components/useDisclosure'
import { useDependencies } from '../../context/DependenciesContext'
import { useSnackbar } from '../../context/SnackbarProvider'
import { purgePhotos } from '../../workflows/library/purgePhotos'
import { restorePhotos } from '../../workflows/library/restorePhotos'

interface RecycleBinActionsProps {
    readonly photoIds: readonly string[]
    /** False if `photoIds` is the whole bin because nothing is selected. */
    readonly hasSelection: boolean
    readonly onComplete: () => void
}

export function RecycleBinActions({
    photoIds,
    hasSelection,
    onComplete,
}: RecycleBinActionsProps): ReactNode {
    const { t } = useTranslation()
    const dependencies = useDependencies()
    const showSnackbar = useSnackbar()
    const confirmation = useDisclosure()
    const restoreState = useBusyState()
    const { runningTask, startTask } = useCancelableTask()
    const count = photoIds.length
    const purgeLabel = hasSelection
        ? t('recycleBin.purge')
        : t('recycleBin.purgeAll')

    async function completeTask(
        task: Promise<unknown>,
        successText: string,
    ): Promise<void> {
        await task
        showSnackbar({ text: successText })
        onComplete()
    }

    return (
        <>
            <ButtonPair
                secondary={
                    <ActionButton
                        mode="destructive"
                        icon="delete-forever-outline"
                        label={purgeLabel}
                        disabled={restoreState.isBusy}
                        onPress={confirmation.onOpen}
                    />
                }
                primary={
                    <ActionButton
                        icon="restore"
                        label={
                            hasSelection
                                ? t('recycleBin.restore')
                                : t('recycleBin.restoreAll')
                        }
                        isBusy={restoreState.isBusy}
                        onPress={() => {
                            restoreState.trackTask(
                                completeTask(
                                    restorePhotos(dependencies, photoIds),
                                    t('recycleBin.restored', { count }),
                                ),
                            )
                        }}
                    />
                }
            />
            {confirmation.isOpen && (
                <ConfirmDialog
                    title={t('recycleBin.purgeTitle', { count })}
                    message={t('recycleBin.purgeMessage')}
                    confirmLabel={t('common.delete')}
                    onCancel={confirmation.onClose}
                    onConfirm={() => {
                        confirmation.onClose()
                        startTask((controls) =>
                            completeTask(
                                purgePhotos(dependencies, photoIds, controls),
                                t('recycleBin.purged', { count }),
                            ),
                        )
                    }}
                />
            )}
            {runningTask && (
                <ProgressDialog title={purgeLabel} task={runningTask} />
            )}
        </>
    )
}
