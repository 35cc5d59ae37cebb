import { router } from 'expo-router'
import { useState, type ReactElement, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { FlatList, StyleSheet } from 'react-native'
import { ConfirmDialog } from '../../../components/ConfirmDialog'
import { useDependencies } from '../../../context/DependenciesContext'
import { useErrorReporter } from '../../../context/useErrorReporter'
import {
    isExported,
    type Report,
    type ReportDraft,
} from '../../../domain/report'
import { SCREEN_MARGIN } from '../../../theme/theme'
import { deleteReport } from '../../../workflows/reports/deleteReport'
import { discardReportDraft } from '../../../workflows/reports/editReportDraft'
import { reopenReport } from '../../../workflows/reports/startReportDraft'
import { ReportActions } from './ReportActions'
import { DraftCard, ReportCard } from './ReportCard'

interface ReportListProps {
    /** The active draft, if it has unexported changes. */
    readonly activeDraft: ReportDraft | null
    /** Exported reports and archived drafts. */
    readonly reports: readonly Report[]
}

export function openReportBuilder(): void {
    router.navigate('/report-builder')
}

export function ReportList({
    activeDraft,
    reports,
}: ReportListProps): ReactNode {
    const { t } = useTranslation()
    const dependencies = useDependencies()
    const reportError = useErrorReporter()
    const [openReport, setOpenReport] = useState<Report | null>(null)
    const [draftToDelete, setDraftToDelete] = useState<ReportDraft | null>(null)

    function editReport(report: Report): void {
        reopenReport(dependencies, report).then(openReportBuilder, reportError)
    }

    function deleteDraft(draft: ReportDraft): void {
        setDraftToDelete(null)
        const deletion =
            draft === activeDraft
                ? discardReportDraft(dependencies)
                : deleteReport(dependencies, draft.id)
        deletion.catch(reportError)
    }

    function renderDraft(
        draft: ReportDraft,
        onResume: () => void,
    ): ReactElement {
        return (
            <DraftCard
                draft={draft}
                onResume={onResume}
                onDelete={() => {
                    setDraftToDelete(draft)
                }}
            />
        )
    }

    return (
        <>
            <FlatList
                data={reports}
                keyExtractor={(report) => report.id}
                contentContainerStyle={styles.content}
                ListHeaderComponent={
                    activeDraft
                        ? renderDraft(activeDraft, openReportBuilder)
                        : undefined
                }
                renderItem={({ item: report }) =>
                    isExported(report) ? (
                        <ReportCard
                            report={report}
                            onOpenActions={() => {
                                setOpenReport(report)
                            }}
                        />
                    ) : (
                        renderDraft(report, () => {
                            editReport(report)
                        })
                    )
                }
            />
            {openReport && (
                <ReportActions
                    report={openReport}
                    onEdit={() => {
                        editReport(openReport)
                    }}
                    onClose={() => {
                        setOpenReport(null)
                    }}
                />
            )}
            {draftToDelete && (
                <ConfirmDialog
                    title={t('reports.deleteDraftTitle')}
                    message={t('reports.deleteDraftMessage')}
                    confirmLabel={t('common.delete')}
                    onConfirm={() => {
                        deleteDraft(draftToDelete)
                    }}
                    onCancel={() => {
                        setDraftToDelete(null)
                    }}
                />
            )}
        </>
    )
}

const styles = StyleSheet.create({
    content: { gap: 8, paddingHorizontal: SCREEN_MARGIN, paddingVertical: 4 },
})
