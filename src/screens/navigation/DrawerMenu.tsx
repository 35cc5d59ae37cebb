import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, View } from 'react-native'
import { Divider, Text } from 'react-native-paper'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useStore } from 'zustand'
import { ActionButton } from '../../components/ActionButton'
import { AppLogo } from '../../components/AppLogo'
import type { IconName } from '../../components/iconName'
import { ListRow } from '../../components/ListRow'
import { useDependencies } from '../../context/DependenciesContext'
import { usePhotoLibrary, useUnsyncedCount } from '../../context/usePhotos'
import { useSyncProviders } from '../../context/useSyncProviders'
import { APP_NAME } from '../../domain/appName'
import { selectActiveReminders } from '../../domain/reminderList'
import { selectStorageUsage } from '../../domain/storageUsage'
import { joinParts } from '../../domain/text'
import { formatByteCount } from '../../i18n/formatByteCount'
import { useAppTheme } from '../../theme/theme'

function LibrarySummary(): ReactNode {
    const { t } = useTranslation()
    const { colors } = useAppTheme()
    const usage = usePhotoLibrary((library) =>
        library.isFullyLoaded ? selectStorageUsage(library) : null,
    )

    return (
        <View accessible style={styles.summary}>
            <AppLogo size={44} />
            <View style={styles.fill}>
                <Text variant="headlineSmall">{APP_NAME}</Text>
                <Text
                    variant="bodySmall"
                    style={{ color: colors.onSurfaceVariant }}
                >
                    {usage
                        ? joinParts([
                              t('common.photoCount', {
                                  count: usage.photoCount,
                              }),
                              usage.totalByteCount > 0 &&
                                  formatByteCount(usage.totalByteCount, t),
                          ])
                        : t('common.loading')}
                </Text>
            </View>
        </View>
    )
}

interface DrawerMenuProps {
    readonly onClose: () => void
}

export function DrawerMenu({ onClose }: DrawerMenuProps): ReactNode {
    const { t } = useTranslation()
    const insets = useSafeAreaInsets()
    const { reminderStore } = useDependencies()
    const unsyncedCount = useUnsyncedCount()
    const reminderCount = useStore(
        reminderStore,
        (state) => selectActiveReminders(state).length,
    )
    const hasSyncScan = useSyncProviders() !== 'none' || unsyncedCount > 0

    function createNavigationHandler(href: string): () => void {
        return () => {
            onClose()
            router.push(href)
        }
    }

    function renderItem(
        icon: IconName,
        title: string,
        href: string,
        count = 0,
    ): ReactNode {
        return (
            <ListRow
                icon={icon}
                title={title}
                trailing={
                    count > 0 && <Text variant="titleSmall">{count}</Text>
                }
                onPress={createNavigationHandler(href)}
            />
        )
    }

    return (
        <ScrollView
            contentContainerStyle={[
                styles.content,
                { paddingTop: insets.top, paddingBottom: insets.bottom },
            ]}
        >
            <LibrarySummary />
            <Divider style={styles.divider} />
            {renderItem(
                'folder-outline',
                t('navigation.projects'),
                '/projects',
            )}
            {renderItem('note-text-outline', t('navigation.notes'), '/notes')}
            {renderItem(
                'view-dashboard-outline',
                t('navigation.templates'),
                '/templates',
            )}
            <Divider style={styles.divider} />
            {hasSyncScan &&
                renderItem(
                    'cloud-sync-outline',
                    t('navigation.syncScan'),
                    '/sync-scan',
                    unsyncedCount,
                )}
            {renderItem(
                'bell-outline',
                t('navigation.reminders'),
                '/reminders',
                reminderCount,
            )}
            {renderItem(
                'trash-can-outline',
                t('navigation.recycleBin'),
                '/recycle-bin',
            )}
            <Divider style={styles.divider} />
            {renderItem(
                'shield-check-outline',
                t('navigation.verifyPhoto'),
                '/verify-photo',
            )}
            {renderItem(
                'archive-arrow-up-outline',
                t('navigation.backup'),
                '/backup',
            )}
            {renderItem('cog-outline', t('navigation.settings'), '/settings')}
            <View style={styles.footer}>
                <ActionButton
                    mode="text"
                    label={t('navigation.licenses')}
                    onPress={createNavigationHandler('/licenses')}
                />
                <ActionButton
                    mode="text"
                    label={t('navigation.privacy')}
                    onPress={createNavigationHandler('/privacy')}
                />
            </View>
        </ScrollView>
    )
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
    content: { flexGrow: 1, paddingHorizontal: 8 },
    summary: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 12,
        padding: 16,
    },
    divider: { marginHorizontal: 16, marginVertical: 4 },
    footer: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        justifyContent: 'center',
        marginTop: 'auto',
    },
})
