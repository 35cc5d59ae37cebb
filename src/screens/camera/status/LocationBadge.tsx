import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'
import { useDependencies } from '../../../context/DependenciesContext'
import { useErrorReporter } from '../../../context/useErrorReporter'
import { useLiveSnapshot } from '../../../context/useLiveSnapshot'
import { isWeakAccuracy } from '../../../domain/location'
import { formatAccuracy } from '../../../domain/valueFormats'
import { StatusBadge } from './StatusBadge'

function AccuracyBadge(): ReactNode {
    const { t } = useTranslation()
    const { location, stampSettings } = useLiveSnapshot()

    if (!location) {
        return (
            <StatusBadge
                tone="warning"
                icon="crosshairs"
                label={t('cameraStatus.searching')}
                message={t('cameraStatus.searchingMessage')}
            />
        )
    }

    const isWeak = isWeakAccuracy(location.accuracyM)
    const accuracy =
        location.accuracyM === null
            ? undefined
            : formatAccuracy(location.accuracyM, stampSettings.units, t)

    return (
        <StatusBadge
            tone={isWeak ? 'warning' : 'active'}
            icon={isWeak ? 'crosshairs-question' : 'crosshairs-gps'}
            label={accuracy ?? t('cameraStatus.unknownAccuracy')}
            accessibilityLabel={
                accuracy && t('cameraStatus.accuracy', { accuracy })
            }
            message={t(
                isWeak
                    ? 'cameraStatus.weakFixMessage'
                    : 'cameraStatus.goodFixMessage',
            )}
        />
    )
}

export function LocationBadge(): ReactNode {
    const { t } = useTranslation()
    const { permissionStore, liveReadingsStore, permissionManager } =
        useDependencies()
    const reportError = useErrorReporter()
    const isGranted = useStore(permissionStore).location === 'granted'
    const availability = useStore(
        liveReadingsStore,
        (readings) => readings.locationAvailability,
    )

    if (!isGranted) {
        return (
            <StatusBadge
                tone="warning"
                icon="map-marker-off-outline"
                label={t('cameraStatus.denied')}
                message={t('cameraStatus.deniedMessage')}
                action={{
                    label: t('permissions.review'),
                    onPress: () => {
                        router.push('/permissions')
                    },
                }}
            />
        )
    }
    if (availability === 'services_off') {
        return (
            <StatusBadge
                tone="warning"
                icon="crosshairs-off"
                label={t('cameraStatus.servicesOff')}
                message={t('cameraStatus.servicesOffMessage')}
                action={{
                    label: t('cameraStatus.turnOnLocation'),
                    onPress: () => {
                        permissionManager
                            .openLocationSettings()
                            .catch(reportError)
                    },
                }}
            />
        )
    }
    if (availability === 'approximate') {
        return (
            <StatusBadge
                tone="warning"
                icon="map-marker-radius-outline"
                label={t('cameraStatus.approximate')}
                message={t('cameraStatus.approximateMessage')}
                action={{
                    label: t('common.openSettings'),
                    onPress: () => {
                        permissionManager.openAppSettings().catch(reportError)
                    },
                }}
            />
        )
    }
    return <AccuracyBadge />
}
