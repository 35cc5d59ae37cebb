import { useTranslation } from 'react-i18next'
import { useDependencies } from './DependenciesContext'
import { useSnackbar } from './SnackbarProvider'

/** Returns a rejection handler that logs the error and tells the user that the action failed. */
export function useErrorReporter(): (error: unknown) => void {
    const { logger } = useDependencies()
    const showSnackbar = useSnackbar()
    const { t } = useTranslation()

    return (error) => {
        logger.logError(error)
        showSnackbar({ text: t('common.actionFailed') })
    }
}
