import { router } from 'expo-router'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard, StyleSheet } from 'react-native'
import { Text } from 'react-native-paper'
import { ActionButton, ButtonPair } from '../../../components/ActionButton'
import { AppDialog } from '../../../components/AppDialog'
import { ProgressDialog } from '../../../components/ProgressDialog'
import { useCancelableTask } from '../../../components/useCancelableTask'
import { useDisclosure } from '../../../components/useDisclosure'
import { useDependencies } from '../../../context/DependenciesContext'
import type { Photo } from '../../../domain/photo'
import { getSinglePdfPath, type Report } from '../../../domain/report'
import { joinParts } from '../../../domain/text'
import { formatByteCount } from '../../../i18n/formatByteCount'
import { useAppTheme } from '../../../theme/theme'
import { estimatePdfByteCount } from '../../../workflows/exports/exportReportPdf'
import { exportReport } from '../../../workflows/reports/exportReport'
import { usePdfSharer } from '../usePdfSharer'
import { ReportReadyBottomSheet } from './ReportReadyBottomSheet'

interface ExportFooterProps {
    readonly photos: readonly Photo[]
    readonly canExport: boolean
}

export function ExportFooter({
    photos,
    canExport,
}: ExportFooterProps): ReactNode {
    const { t } = useTranslation()
    const { colors } = useAppTheme()
    const dependencies = useDependencies()
    const sharePdf = usePdfSharer()
    const { runningTask, startTask } = useCancelableTask()
    const failureDialog = useDisclosure()
    const [exportedReport, setExportedReport] = useState<Report | null>(null)
    const estimatedByteCount = Number(
        estimatePdfByteCount(photos.length).toPrecision(2),
    )

    function showReport(report: Report): void {
        setExportedReport(report)
        const pdfPath = getSinglePdfPath(report)
        if (pdfPath !== null) {
            sharePdf(pdfPath)
        }
    }

    function startExport(): void {
        Keyboard.dismiss()
        failureDialog.onClose()
        startTask(
            (controls) =>
                exportReport(dependencies, photos, controls).then(showReport),
            (error) => {
                dependencies.logger.logError(error)
                failureDialog.onOpen()
            },
        )
    }

    return (
        <>
            {photos.length > 0 && (
                <Text
                    variant="bodySmall"
                    aria-live="polite"
                    style={[
                        styles.estimate,
                        { color: colors.onSurfaceVariant },
                    ]}
                >
                    {joinParts([
                        t('common.photoCount', { count: photos.length }),
                        t('reportBuilder.estimatedSize', {
                            size: formatByteCount(estimatedByteCount, t),
                        }),
                    ])}
                </Text>
            )}
            <ButtonPair
                secondary={
                    <ActionButton
                        mode="outlined"

                        label={t('reportOptions.title')}
                        onPress={() => {
                            router.navigate('/report-builder/options')
                        }}
                    />
                }
                primary={
                    <ActionButton
                        icon="file-pdf-box"
                        label={t('reportBuilder.export')}
                        disabled={!canExport || runningTask !== null}
                        onPress={startExport}
                    />
                }
            />
            {runningTask && (
                <ProgressDialog
                    title={t('reportBuilder.exporting')}
                    task={runningTask}
                />
            )}
            {failureDialog.isOpen && (
                <AppDialog
                    title={t('reportBuilder.failedTitle')}
                    message={t('reportBuilder.failedMessage')}
                    actions={
                        <>
                            <ActionButton
                                mode="text"
                                label={t('common.close')}
                                onPress={failureDialog.onClose}
                            />
                            <ActionButton
                                mode="text"
                                label={t('common.retry')}
                                onPress={startExport}
                            />
                        </>
                    }
                    onDismiss={failureDialog.onClose}
                />
            )}
            {exportedReport && (
                <ReportReadyBottomSheet
                    report={exportedReport}
                    onClose={() => {
                        setExportedReport(null)
                    }}
                />
            )}
        </>
    )
}

const styles = StyleSheet.create({
    estimate: { marginTop: -4, textAlign: 'center' },
})
