import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'
import { Notice } from '../../components/Notice'
import { useDependencies } from '../../context/DependenciesContext'
import { useIsScanRunning } from '../../context/useIsScanRunning'
import { useUnsyncedCount } from '../../context/usePhotos'
import { useSyncProviders } from '../../context/useSyncProviders'

/** Offers the scan while photos are unsynced and the device is online. */
export function SyncScanNotice(): ReactNode {
    const { t } = useTranslation()
    const { networkStore } = useDependencies()
    const { isOnline } = useStore(networkStore)
    const isRunning = useIsScanRunning()
    const providers = useSyncProviders()
    const count = useUnsyncedCount()

    if (!isOnline || count === 0) {
        return null
    }

    return (
        <View style={styles.container}>
            <Notice
                icon="cloud-sync-outline"
                text={t(`syncScan.${providers}.needed`, { count })}
                action={{
                    label: isRunning
                        ? t('gallery.viewScan')
                        : t('gallery.scan'),
                    onPress: () => {
                        router.push('/sync-scan')
                    },
                }}
            />
        </View>
    )
}

const styles = StyleSheet.create({
    container: { paddingVertical: 6 },
})
