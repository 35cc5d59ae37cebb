import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'
import { ActionButton } from '../../components/ActionButton'
import { LoadingState } from '../../components/EmptyState'
import { ListRow, NavigationRow } from '../../components/ListRow'
import { Notice } from '../../components/Notice'
import { ProgressDialog } from '../../components/ProgressDialog'
import { Screen, ScreenScrollView } from '../../components/Screen'
import { ScreenHeader } from '../../components/ScreenHeader'
import { Section } from '../../components/Section'
import { useDependencies } from '../../context/DependenciesContext'
import { useIsLibraryLoaded } from '../../context/usePhotos'
import { useStampSettings } from '../../context/useSettings'
import {
    formatDate,
    formatTime,
    getDeviceDateTime,
} from '../../domain/dateTime'
import { joinParts } from '../../domain/text'
import { MediaLibraryCopyRow } from './MediaLibraryCopyRow'
import { StorageSection } from './StorageSection'
import { TransferResultDialog } from './TransferResultDialog'
import { useBackupTransfers } from './useBackupTransfers'

function LastBackupRow(): ReactNode {
    const { t } = useTranslation()
    const locale = useStampSettings()
    const lastBackupAt = useStore(
        useDependencies().installationStore,
        (state) => state.lastBackupAt,
    )
    const localDateTime =
        lastBackupAt === null ? null : getDeviceDateTime(new Date(lastBackupAt))

    return (
        <ListRow
            icon="history"
            title={t('backup.lastBackup')}
            description={
                localDateTime
                    ? joinParts([
                          formatDate(
                              localDateTime.date,
                              locale.language,
                              'mediumWithWeekday',
                          ),
                          formatTime(localDateTime.time, locale, 'minutes'),
                      ])
                    : t('backup.neverBackedUp')
            }
        />
    )
}

export function BackupScreen(): ReactNode {
    const { t } = useTranslation()
    const transfers = useBackupTransfers()
    const isFullyLoaded = useIsLibraryLoaded()

    return (
        <Screen
            header={<ScreenHeader title={t('navigation.backup')} />}
            footer={
                <ActionButton
                    icon="archive-arrow-up-outline"
                    label={t('backup.backUp')}
                    onPress={transfers.startBackup}
                />
            }
        >
            <ScreenScrollView>
                <Notice
                    icon="information-outline"
                    text={t('backup.uninstallWarning')}
                />
                {isFullyLoaded ? <StorageSection /> : <LoadingState />}
                <Section
                    title={t('backup.copiesSection')}
                    footnote={t('backup.backUpHint')}
                >
                    <MediaLibraryCopyRow />
                    <LastBackupRow />
                    <NavigationRow
                        icon="archive-arrow-down-outline"
                        title={t('backup.restore')}
                        description={t('backup.restoreHint')}
                        onPress={transfers.startRestore}
                    />
                </Section>
            </ScreenScrollView>
            {transfers.runningTask && (
                <ProgressDialog
                    title={transfers.progressTitle}
                    task={transfers.runningTask}
                />
            )}
            {transfers.summary && (
                <TransferResultDialog
                    summary={transfers.summary}
                    onClose={transfers.closeSummary}
                />
            )}
        </Screen>
    )
}
