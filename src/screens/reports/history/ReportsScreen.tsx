import { useEffect, useEffectEvent, useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'
import { ActionButton } from '../../../components/ActionButton'
import { AdSlot } from '../../../components/AdSlot'
import { EmptyState, LoadingState } from '../../../components/EmptyState'
import { MenuAction } from '../../../components/HeaderAction'
import { Screen } from '../../../components/Screen'
import { ScreenHeader } from '../../../components/ScreenHeader'
import { useDependencies } from '../../../context/DependenciesContext'
import { useErrorReporter } from '../../../context/useErrorReporter'
import { SCREEN_MARGIN } from '../../../theme/theme'
import { recoverPickedPhotos } from '../../../workflows/reports/pickReportPhotos'
import { startReportDraft } from '../../../workflows/reports/startReportDraft'
import { PhotoImportDialogs } from '../PhotoImportDialogs'
import { usePhotoImport } from '../usePhotoImport'
import { openReportBuilder, ReportList } from './ReportList'

function ReportsContent(): ReactNode {
    const { t } = useTranslation()
    const dependencies = useDependencies()
    const { logger, reportDraftStore, reportStore } = dependencies
    const reportError = useErrorReporter()
    const { reports } = useStore(reportStore)
    const activeDraft = useStore(reportDraftStore, (state) =>
        state.hasChanges ? state.draft : null,
    )
    const [hasLoadFailed, setHasLoadFailed] = useState(false)

    useEffect(() => {
        if (!hasLoadFailed) {
            reportStore.loadReports().catch((error: unknown) => {
                logger.logError(error)
                setHasLoadFailed(true)
            })
        }
    }, [hasLoadFailed, logger, reportStore])

    if (reports === null) {
        return hasLoadFailed ? (
            <EmptyState
                icon="alert-circle-outline"
                title={t('reports.loadFailed')}
            >
                <ActionButton
                    label={t('common.retry')}
                    onPress={() => {
                        setHasLoadFailed(false)
                    }}
                />
            </EmptyState>
        ) : (
            <LoadingState />
        )
    }

    const createButton = (
        <ActionButton
            icon="plus"
            label={t('reports.create')}
            onPress={() => {
                startReportDraft(dependencies).then(
                    openReportBuilder,
                    reportError,
                )
            }}
        />
    )

    if (reports.length === 0 && activeDraft === null) {
        return (
            <EmptyState
                icon="file-document-plus-outline"
                title={t('reports.emptyTitle')}
                message={t('reports.emptyMessage')}
            >
                {createButton}
            </EmptyState>
        )
    }
    return (
        <>
            <ReportList activeDraft={activeDraft} reports={reports} />
            <View style={styles.footer}>{createButton}</View>
        </>
    )
}

export function ReportsScreen(): ReactNode {
    const { t } = useTranslation()
    const dependencies = useDependencies()
    const reportError = useErrorReporter()
    const photoImport = usePhotoImport()

    const resumeInterruptedImport = useEffectEvent(() => {
        recoverPickedPhotos(dependencies).then((pickedPhotos) => {
            if (pickedPhotos.length > 0) {
                openReportBuilder()
                photoImport.startImport(pickedPhotos)
            }
        }, reportError)
    })
    useEffect(() => {
        resumeInterruptedImport()
    }, [])

    return (
        <Screen
            isAboveTabBar
            header={
                <ScreenHeader
                    title={t('navigation.reports')}
                    leading={<MenuAction />}
                />
            }
        >
            <ReportsContent />
            <AdSlot />
            <PhotoImportDialogs photoImport={photoImport} />
        </Screen>
    )
}

const styles = StyleSheet.create({
    footer: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: 12 },
})
