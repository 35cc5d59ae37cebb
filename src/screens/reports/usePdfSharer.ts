import { useTranslation } from 'react-i18next'
import { useDependencies } from '../../context/DependenciesContext'
import { useSnackbar } from '../../context/SnackbarProvider'
import { useErrorReporter } from '../../context/useErrorReporter'

/** Returns a function that opens the share sheet for a report's PDF, or reports that the file is missing. */
export function usePdfSharer(): (pdfPath: string) => void {
    const { t } = useTranslation()
    const { fileSharer, fileSystem } = useDependencies()
    const reportError = useErrorReporter()
    const showSnackbar = useSnackbar()

    return (pdfPath) => {
        if (fileSystem.hasFile(pdfPath)) {
            fileSharer.shareFile(pdfPath, 'application/pdf').catch(reportError)
        } else {
            showSnackbar({ text: t('reports.pdfMissing') })
        }
    }
}
