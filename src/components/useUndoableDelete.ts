import { useTranslation } from 'react-i18next'
import { useDependencies } from '../context/DependenciesContext'
import { useSnackbar } from '../context/SnackbarProvider'
import { useErrorReporter } from '../context/useErrorReporter'
import { deletePhotos } from '../workflows/library/deletePhotos'
import { restorePhotos } from '../workflows/library/restorePhotos'

/** Returns a function that moves photos to the recycle bin and then offers Undo. */
export function useUndoableDelete(): (
    photoIds: readonly string[],
) => Promise<void> {
    const { t } = useTranslation()
    const dependencies = useDependencies()
    const showSnackbar = useSnackbar()
    const reportError = useErrorReporter()

    return async (photoIds) => {
        await deletePhotos(dependencies, photoIds)
        showSnackbar({
            text: t('recycleBin.moved', { count: photoIds.length }),
            action: {
                label: t('common.undo'),
                onPress: () => {
                    restorePhotos(dependencies, photoIds).catch(reportError)
                },
            },
        })
    }
}
