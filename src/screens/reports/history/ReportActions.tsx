import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Divider } from 'react-native-paper'
import { AppBottomSheet } from '../../../components/AppBottomSheet'
import { ConfirmDialog } from '../../../components/ConfirmDialog'
import { ExportBottomSheet } from '../../../components/ExportBottomSheet'
import { ListRow } from '../../../components/ListRow'
import { useDependencies } from '../../../context/DependenciesContext'
import { useErrorReporter } from '../../../context/useErrorReporter'
import { useIsLibraryLoaded } from '../../../context/usePhotos'
import { convertToDraft, type Report } from '../../../domain/report'
import { deleteReport } from '../../../workflows/reports/deleteReport'
import { PdfShareRows } from '../PdfShareRows'
import { useDraftPhotos } from '../useReportDraft'

interface ReportActionsProps {
    readonly report: Report
    readonly onEdit: () => void
    readonly onClose: () => void
}

/** The action sheet of an exported report, and the sheet or dialog that follows it. */
export function ReportActions({
    report,
    onEdit,
    onClose,
}: ReportActionsProps): ReactNode {
    const { t } = useTranslation()
    const dependencies = useDependencies()
    const reportError = useErrorReporter()
    const { photos } = useDraftPhotos(convertToDraft(report))
    const isFullyLoaded = useIsLibraryLoaded()
    const [step, setStep] = useState<'menu' | 'export' | 'delete'>('menu')

    if (step === 'export') {
        return (
            <ExportBottomSheet
                photos={photos}
                name={report.title}
                onClose={onClose}
            />
        )
    }
    if (step === 'delete') {
        return (
            <ConfirmDialog
                title={t('reports.deleteTitle')}
                message={t('reports.deleteMessage')}
                confirmLabel={t('common.delete')}
                onConfirm={() => {
                    onClose()
                    deleteReport(dependencies, report.id).catch(reportError)
                }}
                onCancel={onClose}
            />
        )
    }
    return (
        <AppBottomSheet title={report.title} onDismiss={onClose}>
            <PdfShareRows pdfPaths={report.pdfPaths} />
            <ListRow
                icon="file-export-outline"
                title={t('reports.otherFormats')}
                description={t('reports.otherFormatsDescription')}
                disabled={photos.length === 0 || !isFullyLoaded}
                onPress={() => {
                    setStep('export')
                }}
            />
            <Divider horizontalInset />
            <ListRow
                icon="pencil-outline"
                title={t('common.edit')}
                onPress={() => {
                    onClose()
                    onEdit()
                }}
            />
            <ListRow
                icon="trash-can-outline"
                title={t('common.delete')}
                onPress={() => {
                    setStep('delete')
                }}
            />
        </AppBottomSheet>
    )
}
