import { router } from 'expo-router'
import { useEffect, useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useDependencies } from '../../../context/DependenciesContext'
import { useIsScreenActive } from '../../../context/useIsScreenActive'
import {
    LOW_STORAGE_BYTES,
    MIN_CAPTURE_STORAGE_BYTES,
} from '../../../domain/limits'
import { formatByteCount } from '../../../i18n/formatByteCount'
import { startPolling } from '../../../workflows/liveReadings/startPolling'
import { StatusBadge } from './StatusBadge'

const STORAGE_POLL_INTERVAL_MS = 5000

/** Most severe first. */
const STORAGE_WARNINGS = [
    { name: 'storageFull', thresholdBytes: MIN_CAPTURE_STORAGE_BYTES },
    { name: 'storageLow', thresholdBytes: LOW_STORAGE_BYTES },
] as const

type StorageWarning = (typeof STORAGE_WARNINGS)[number]

export function StorageBadge(): ReactNode {
    const { t } = useTranslation()
    const { fileSystem } = useDependencies()
    const isActive = useIsScreenActive()
    const [warning, setWarning] = useState<StorageWarning>()

    useEffect(() => {
        if (!isActive) {
            return undefined
        }
        return startPolling(() => {
            const availableBytes = fileSystem.getAvailableBytes() ?? Infinity
            setWarning(
                STORAGE_WARNINGS.find(
                    ({ thresholdBytes }) => availableBytes < thresholdBytes,
                ),
            )
        }, STORAGE_POLL_INTERVAL_MS)
    }, [fileSystem, isActive])

    if (!warning) {
        return null
    }

    return (
        <StatusBadge
            tone="warning"
            icon="alert-outline"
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
