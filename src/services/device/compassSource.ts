import {
    getForegroundPermissionsAsync,
    watchHeadingAsync,
    type LocationHeadingCallback,
    type LocationHeadingObject,
    type LocationSubscription,
} from 'expo-location'
import { Magnetometer } from 'expo-sensors'
import type { Vector3 } from '../../domain/vectors'
import type { CompassSource } from '../compassSource'
import type { Logger } from '../logger'
import { startWatch } from './startWatch'
import { SENSOR_INTERVAL_MS, watchUpVector } from './upVector'

/**
 * Other negative values are valid: Android does not wrap a heading that a western
 * declination takes below 0.
 */
const UNKNOWN_TRUE_HEADING = -1
/** On the scale 0 (none), 1 (low), 2 (medium), 3 (high). */
const MIN_HEADING_ACCURACY = 2

async function subscribeToHeading(
    listener: LocationHeadingCallback,
): Promise<LocationSubscription | null> {
    const { granted } = await getForegroundPermissionsAsync()
    return granted ? watchHeadingAsync(listener) : null
}

/** In [-180, 180). */
function getDeclinationDegrees(
    heading: LocationHeadingObject | null,
): number | null {
    if (heading === null || heading.trueHeading === UNKNOWN_TRUE_HEADING) {
        return null
    }
    return ((heading.trueHeading - heading.magHeading + 540) % 360) - 180
}

export function createDeviceCompassSource(logger: Logger): CompassSource {
    const watchCompass: CompassSource['watchCompass'] = (onReading) => {
        let up: Vector3 | null = null
        let heading: LocationHeadingObject | null = null

        const stopUpVectorWatch = watchUpVector((nextUp) => {
            up = nextUp
        })
        const stopHeadingWatch = startWatch<LocationHeadingObject>(
            subscribeToHeading,
            (nextHeading) => {
                heading = nextHeading
            },
            logger.logError,
        )
        Magnetometer.setUpdateInterval(SENSOR_INTERVAL_MS)
        const fieldSubscription = Magnetometer.addListener(({ x, y, z }) => {
            if (up !== null) {
                onReading({
                    up,
                    magneticField: { x, y, z },
                    declinationDegrees: getDeclinationDegrees(heading),
                    isCalibrated:
                        heading === null ||
                        heading.accuracy >= MIN_HEADING_ACCURACY,
                })
            }
        })

        return () => {
            fieldSubscription.remove()
            stopHeadingWatch()
            stopUpVectorWatch()
        }
    }

    return { watchCompass }
}
