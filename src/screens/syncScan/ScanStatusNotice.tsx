import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'
import { Notice } from '../../components/Notice'
import { useDependencies } from '../../context/DependenciesContext'

/** Explains why the scan cannot start or has stopped. */
export function ScanStatusNotice(): ReactNode {
    const { t } = useTranslation()
    const { networkStore, syncScanStore } = useDependencies()
    const { isOnline } = useStore(networkStore)
    const { status, stopCause } = useStore(syncScanStore)

    if (!isOnline) {
        return (
            <Notice
                tone="warning"
                icon="cloud-off-outline"
                text={t('syncScan.offline')}
            />
        )
    }
    if (status !== 'stopped' || stopCause === null) {
        return null
    }
    return (
        <Notice
            tone={stopCause === 'user' ? 'neutral' : 'error'}
            icon={
                stopCause === 'user'
                    ? 'pause-circle-outline'
                    : 'alert-circle-outline'
            }
            text={t(`syncScan.stopped.${stopCause}`)}
        />
    )
}
