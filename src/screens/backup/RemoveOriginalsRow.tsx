import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ConfirmDialog } from '../../components/ConfirmDialog'
import { ListRow } from '../../components/ListRow'
import { ProgressDialog } from '../../components/ProgressDialog'
import { useCancelableTask } from '../../components/useCancelableTask'
import { useDisclosure } from '../../components/useDisclosure'
import { useDependencies } from '../../context/DependenciesContext'
import { useSnackbar } from '../../context/SnackbarProvider'
import { usePhotoLibrary } from '../../context/usePhotos'
import { canRemoveOriginal } from '../../domain/photo'
import { createPhotoSelector } from '../../domain/photoLibrary'
import { joinParts } from '../../domain/text'
import { formatByteCount } from '../../i18n/formatByteCount'
import { removeOriginals } from '../../workflows/library/removeOriginals'

const selectFinishedPhotos = createPhotoSelector(
    (photo) => photo.deletedAt === null && canRemoveOriginal(photo),
)

export function RemoveOriginalsRow(): ReactNode {
    const { t } = useTranslation()
    const dependencies = useDependencies()
    const showSnackbar = useSnackbar()
    const dialog = useDisclosure()
    const { runningTask, startTask } = useCancelableTask()
    const photos = usePhotoLibrary(selectFinishedPhotos)
    const byteCount = photos.reduce(
        (sum, photo) => sum + photo.originalByteCount,
        0,
    )

    function confirmRemoval(): void {
        dialog.onClose()
        startTask(async (controls) => {
            const photoIds = photos.map(({ id }) => id)
            const count = await removeOriginals(
                dependencies,
                photoIds,
                controls,
            )
            showSnackbar({
                text:
                    count === 0
                        ? t('backup.nothingToRemove')
                        : joinParts([
                              t('backup.originalsRemoved'),
                              t('common.photoCount', { count }),
                          ]),
            })
        })
    }

    return (
        <>
            <ListRow
                icon="broom"
                title={t('backup.removeOriginals')}
                description={
                    photos.length === 0
                        ? t('backup.nothingToRemove')
                        : joinParts([
                              t('common.photoCount', { count: photos.length }),
                              t('backup.removeOriginalsHint', {
                                  size: formatByteCount(byteCount, t),
                              }),
                          ])
                }
                disabled={photos.length === 0}
                onPress={dialog.onOpen}
            />
            {dialog.isOpen && (
                <ConfirmDialog
                    title={t('backup.removeOriginalsTitle')}
                    message={t('backup.removeOriginalsMessage')}
                    confirmLabel={t('backup.removeOriginals')}
                    onConfirm={confirmRemoval}
                    onCancel={dialog.onClose}
                />
            )}
            {runningTask && (
                <ProgressDialog
                    title={t('backup.removeOriginals')}
                    task={runningTask}
                />
            )}
        </>
    )
}
