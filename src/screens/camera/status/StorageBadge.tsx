import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { formatByteCount } from '../../../i18n/formatByteCount'
import { StatusBadge } from './StatusBadge'
import type { StorageWarning } from './useStorageWarning'

interface StorageBadgeProps {
    readonly warning: StorageWarning
    readonly isCompact: boolean
}

export function StorageBadge({
    warning,
    isCompact,
}: StorageBadgeProps): ReactNode {
    const { t } = useTranslation()

    return (
        <StatusBadge
            tone="warning"
            icon="database-alert-outline"
            isCompact={isCompact}
            label={t(`cameraStatus.${warning.name}`)}
            message={t(`cameraStatus.${warning.name}Message`, {
                size: formatByteCount(warning.thresholdBytes, t),
            })}
            action={{
                label: t('cameraStatus.freeSpace'),
                onPress: () => {
                    router.push('/backup')
                },
            }}
        />
    )
}
