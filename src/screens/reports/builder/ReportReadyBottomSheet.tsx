import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { ActionButton } from '../../../components/ActionButton'
import { AppBottomSheet } from '../../../components/AppBottomSheet'
import { Notice } from '../../../components/Notice'
import { Footnote } from '../../../components/Section'
import type { Report } from '../../../domain/report'
import { joinParts } from '../../../domain/text'
import { SCREEN_MARGIN } from '../../../theme/theme'
import { PdfShareRows } from '../PdfShareRows'

interface ReportReadyBottomSheetProps {
    readonly report: Report
    readonly onClose: () => void
}

export function ReportReadyBottomSheet({
    report,
    onClose,
}: ReportReadyBottomSheetProps): ReactNode {
    const { t } = useTranslation()

    return (
        <AppBottomSheet title={t('reports.readyTitle')} onDismiss={onClose}>
            <View style={styles.block}>
                <Notice
                    tone="success"
                    icon="check-circle-outline"
                    title={report.title}
                    text={joinParts([
                        report.projectName,
                        t('common.photoCount', {
                            count: report.photoIds.length,
                        }),
                    ])}
                />
                {report.pdfPaths.length > 1 && (
                    <Footnote>{t('reports.volumesNotice')}</Footnote>
                )}
            </View>
            <PdfShareRows pdfPaths={report.pdfPaths} />
            <View style={styles.block}>
                <ActionButton
                    label={t('common.done')}
                    onPress={() => {
                        onClose()
                        router.dismissTo('/reports')
                    }}
                />
            </View>
        </AppBottomSheet>
    )
}

const styles = StyleSheet.create({
    block: { gap: 8, paddingHorizontal: SCREEN_MARGIN, paddingVertical: 6 },
})
