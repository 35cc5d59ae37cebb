import { useTransition, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator } from 'react-native-paper'
import { ConfirmDialog } from '../../components/ConfirmDialog'
import { ListRow } from '../../components/ListRow'
import { useDisclosure } from '../../components/useDisclosure'
import { useDependencies } from '../../context/DependenciesContext'
import { useSnackbar } from '../../context/SnackbarProvider'
import { useErrorReporter } from '../../context/useErrorReporter'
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
    const reportError = useErrorReporter()
    const dialog = useDisclosure()
    const [isRemoving, startTransition] = useTransition()
    const photos = usePhotoLibrary(selectFinishedPhotos)
    const byteCount = photos.reduce(
        (sum, photo) => sum + photo.originalByteCount,
        0,
    )

    function confirmRemoval(): void {
        dialog.onClose()
        startTransition(() =>
            removeOriginals(
                dependencies,
                photos.map(({ id }) => id),
            ).then(() => {
                showSnackbar({ text: t('backup.originalsRemoved') })
            }, reportError),
        )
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
                trailing={isRemoving && <ActivityIndicator />}
                disabled={photos.length === 0 || isRemoving}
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
        </>
    )
}
