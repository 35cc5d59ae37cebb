import {
    Accuracy,
    getForegroundPermissionsAsync,
    hasServicesEnabledAsync,
    watchPositionAsync,
    type LocationObject,
    type LocationObjectCoords,
} from 'expo-location'
import { Platform } from 'react-native'
import { acceptFix } from '../../domain/fixFreshness'
import type { LocationFix } from '../../domain/location'
import type { LocationAvailability, LocationSource } from '../locationSource'
import type { Logger } from '../logger'
import type { Unsubscribe } from '../subscription'
import { startWatch } from './startWatch'

type FixListener = (fix: LocationFix) => void

const IDLE_TIMEOUT_MS = 15_000

/** Neither platform reports `null`: iOS sends an arbitrary value and Android sends 0. */
function getAltitudeM({
    altitude,
    altitudeAccuracy,
}: LocationObjectCoords): number | null {
    // Android receivers can report an altitude without a vertical accuracy.
    const hasVerticalFix =
        (altitudeAccuracy ?? 0) > 0 ||
        (Platform.OS === 'android' && altitude !== 0)
    return hasVerticalFix ? altitude : null
}

function convertLocation({
    coords,
    mocked,
    timestamp,
}: LocationObject): LocationFix {
    return {
        lat: coords.latitude,
        lon: coords.longitude,
        // Android reports an unknown accuracy as 0.
        accuracyM: coords.accuracy === 0 ? null : coords.accuracy,
        altitudeM: getAltitudeM(coords),
        altitudeDatum: Platform.OS === 'ios' ? 'msl' : 'hae',
        isMocked: mocked ?? false,
        timestampMs: timestamp,
        receivedAtMs: Date.now(),
    }
}

function watchNativeFixes(onFix: FixListener, logger: Logger): Unsubscribe {
    const options = {
        accuracy: Accuracy.Highest,
        distanceInterval: 0,
        timeInterval: 1000,
        mayShowUserSettingsDialog: false,
    }
    return startWatch<LocationObject>(
        (listener) => watchPositionAsync(options, listener),
        (location) => {
            // iOS marks invalid coordinates with a negative accuracy.
            if ((location.coords.accuracy ?? 0) >= 0) {
                onFix(convertLocation(location))
            }
        },
        logger.logError,
    )
}

/** iOS can pause a stationary watch and ends one when location services are off. Neither resumes. */
function watchNativeFixesWithRestart(
    onFix: FixListener,
    logger: Logger,
): Unsubscribe {
    let isFirstAfterRestart = false
    let idleTimer = setTimeout(restartWatch, IDLE_TIMEOUT_MS)
    let stopWatch = watchNativeFixes(handleFix, logger)

    function resetIdleTimer(): void {
        clearTimeout(idleTimer)
        idleTimer = setTimeout(restartWatch, IDLE_TIMEOUT_MS)
    }

    function handleFix(fix: LocationFix): void {
        // A new watch can begin with a cached fix, and the caller cannot observe the restart.
        const agedFix = isFirstAfterRestart ? acceptFix(null, fix) : fix
        isFirstAfterRestart = false
        resetIdleTimer()
        onFix(agedFix)
    }

    function restartWatch(): void {
        stopWatch()
        isFirstAfterRestart = true
        stopWatch = watchNativeFixes(handleFix, logger)
        resetIdleTimer()
    }

    return () => {
        clearTimeout(idleTimer)
        stopWatch()
    }
}

async function getAvailability(): Promise<LocationAvailability> {
    if (!(await hasServicesEnabledAsync())) {
        return 'services_off'
    }
    const { android, ios } = await getForegroundPermissionsAsync()
    return android?.accuracy === 'coarse' || ios?.accuracy === 'reduced'
        ? 'approximate'
        : 'precise'
}

export function createDeviceLocationSource(logger: Logger): LocationSource {
    return {
        watchLocation: (onFix) =>
            Platform.OS === 'ios'
                ? watchNativeFixesWithRestart(onFix, logger)
                : watchNativeFixes(onFix, logger),
        getAvailability,
    }
}
