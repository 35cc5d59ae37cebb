import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'
import { useDependencies } from '../../../context/DependenciesContext'
import { useSyncProviders } from '../../../context/useSyncProviders'
import { StatusBadge } from './StatusBadge'

interface OfflineBadgeProps {
    readonly isCompact: boolean
}

export function OfflineBadge({ isCompact }: OfflineBadgeProps): ReactNode {
    const { t } = useTranslation()
    const { networkStore } = useDependencies()
    const { isOnline } = useStore(networkStore)
    const hasScanProvider = useSyncProviders() !== 'none'

    if (isOnline) {
        return null
    }

    return (
        <StatusBadge
            icon="cloud-off-outline"
            isCompact={isCompact}
            label={t('cameraStatus.offline')}
            message={t(
                hasScanProvider
                    ? 'cameraStatus.offlineScanMessage'
                    : 'cameraStatus.offlineMessage',
            )}
        />
    )
}
