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

const LOCATION_WARNINGS = {
    denied: {
        name: 'denied',
        icon: 'map-marker-off-outline',
        actionKey: 'permissions.review',
    },
    services_off: {
        name: 'servicesOff',
        icon: 'crosshairs-off',
        actionKey: 'cameraStatus.turnOnLocation',
    },
    approximate: {
        name: 'approximate',
        icon: 'map-marker-radius-outline',
        actionKey: 'common.openSettings',
    },
} as const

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

    const status = isGranted ? availability : 'denied'

    if (status === 'precise') {
        return <AccuracyBadge />
    }

    const { name, icon, actionKey } = LOCATION_WARNINGS[status]
    const actionHandlers: Record<typeof status, () => void> = {
        denied: () => {
            router.push('/permissions')
        },
        services_off: () => {
            permissionManager.openLocationSettings().catch(reportError)
        },
        approximate: () => {
            permissionManager.openAppSettings().catch(reportError)
        },
    }

    return (
        <StatusBadge
            tone="warning"
            icon={icon}
            label={t(`cameraStatus.${name}`)}
            message={t(`cameraStatus.${name}Message`)}
            action={{ label: t(actionKey), onPress: actionHandlers[status] }}
        />
    )
}
