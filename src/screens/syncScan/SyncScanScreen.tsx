import { FlashList } from '@shopify/flash-list'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'
import { ActionButton } from '../../components/ActionButton'
import { EmptyState, LoadingState } from '../../components/EmptyState'
import { FlashListCell } from '../../components/FlashListCell'
import { Screen } from '../../components/Screen'
import { ScreenHeader } from '../../components/ScreenHeader'
import { Section, SectionTitle } from '../../components/Section'
import { SwitchRow } from '../../components/SwitchRow'
import { useDependencies } from '../../context/DependenciesContext'
import { useErrorReporter } from '../../context/useErrorReporter'
import { useIsScanRunning } from '../../context/useIsScanRunning'
import { useIsLibraryLoaded, usePhotoLibrary } from '../../context/usePhotos'
import { useSettings, useSettingsUpdater } from '../../context/useSettings'
import type { Photo } from '../../domain/photo'
import { selectUnsyncedPhotos } from '../../domain/photoLibrary'
import { SCREEN_MARGIN } from '../../theme/theme'
import { runSyncScan } from '../../workflows/sync/runSyncScan'
import { stopSyncScan } from '../../workflows/sync/stopSyncScan'
import { ScanStatusNotice } from './ScanStatusNotice'
import { ScanSummary } from './ScanSummary'
import { UnsyncedPhotoRow } from './UnsyncedPhotoRow'

/** A string item is a section title. */
function buildSectionItems(
    title: string,
    photos: readonly Photo[],
): (string | Photo)[] {
    return photos.length > 0 ? [title, ...photos] : []
}

function KeepOriginalSection(): ReactNode {
    const { t } = useTranslation()
    const { keepOriginal } = useSettings()
    const updateSettings = useSettingsUpdater()

    return (
        <Section>
            <SwitchRow
                icon="image-multiple-outline"
                title={t('syncScan.keepOriginal')}
                description={
                    keepOriginal
                        ? t('syncScan.keepOriginalOn')
                        : t('syncScan.keepOriginalOff')
                }
                value={keepOriginal}
                onValueChange={(value) => {
                    updateSettings({ keepOriginal: value })
                }}
            />
        </Section>
    )
}

function SyncedState(): ReactNode {
    const { t } = useTranslation()
    const { doneCount } = useStore(useDependencies().syncScanStore)
    const hasScanned = doneCount > 0

    return (
        <EmptyState
            icon="cloud-check-outline"
            title={
                hasScanned
                    ? t('syncScan.finishedTitle')
                    : t('gallery.emptyTitle.pending')
            }
            message={
                hasScanned
                    ? t('syncScan.finishedMessage', { count: doneCount })
                    : t('gallery.emptyMessage.pending')
            }
        >
            <ActionButton
                mode={hasScanned ? 'filled' : 'tonal'}
                label={t('gallery.open')}
                onPress={() => {
                    router.dismissTo('/gallery')
                }}
            />
        </EmptyState>
    )
}

export function SyncScanScreen(): ReactNode {
    const { t } = useTranslation()
    const dependencies = useDependencies()
    const reportError = useErrorReporter()
    const photos = usePhotoLibrary(selectUnsyncedPhotos)
    const isFullyLoaded = useIsLibraryLoaded()
    const { isOnline } = useStore(dependencies.networkStore)
    const isRunning = useIsScanRunning()
    const header = <ScreenHeader title={t('navigation.syncScan')} />

    function startScan(photoIds?: string[]): void {
        runSyncScan(dependencies, photoIds).catch(reportError)
    }

    if (photos.length === 0 && !isRunning) {
        return (
            <Screen header={header}>
                {isFullyLoaded ? <SyncedState /> : <LoadingState />}
            </Screen>
        )
    }

    const failedPhotos = photos.filter(({ status }) => status === 'sync_failed')
    const pendingPhotos = photos.filter(
        ({ status }) => status === 'pending_sync',
    )
    const footer = isRunning ? (
        <ActionButton
            mode="outlined"
            icon="stop"
            label={t('syncScan.stop')}
            onPress={() => {
                stopSyncScan(dependencies)
            }}
        />
    ) : (
        <ActionButton
            icon="cloud-sync-outline"
            label={t('syncScan.start', { count: photos.length })}
            disabled={!isOnline}
            onPress={startScan}
        />
    )

    return (
        <Screen header={header} footer={footer}>
            <FlashList
                data={[
                    ...buildSectionItems(t('syncScan.failed'), failedPhotos),
                    ...buildSectionItems(t('syncScan.waiting'), pendingPhotos),
                ]}
                CellRendererComponent={FlashListCell}
                keyExtractor={(item) =>
                    typeof item === 'string' ? item : item.id
                }
                getItemType={(item) => typeof item}
                maintainVisibleContentPosition={{ disabled: true }}
                ListHeaderComponent={
                    <View style={styles.header}>
                        <ScanStatusNotice />
                        <ScanSummary
                            pendingCount={pendingPhotos.length}
                            failedCount={failedPhotos.length}
                        />
                        <KeepOriginalSection />
                    </View>
                }
                renderItem={({ item }) =>
                    typeof item === 'string' ? (
                        <View style={styles.sectionTitle}>
                            <SectionTitle>{item}</SectionTitle>
                        </View>
                    ) : (
                        <UnsyncedPhotoRow
                            photo={item}
                            canRetry={isOnline && !isRunning}
                            onRetry={startScan}
                        />
                    )
                }
            />
        </Screen>
    )
}

const styles = StyleSheet.create({
    header: { gap: 12, paddingHorizontal: SCREEN_MARGIN, paddingTop: 4 },
    sectionTitle: {
        paddingHorizontal: SCREEN_MARGIN,
        paddingTop: 12,
        paddingBottom: 4,
    },
})
