import { Accelerometer } from 'expo-sensors'
import { Platform } from 'react-native'
import type { Vector3 } from '../../domain/vectors'
import type { Unsubscribe } from '../subscription'

/** The shortest interval that Android 12 grants without the HIGH_SAMPLING_RATE_SENSORS permission. */
export const SENSOR_INTERVAL_MS = 200

/** Reports the smoothed unit vector that points away from the ground. */
export function watchUpVector(onChange: (up: Vector3) => void): Unsubscribe {
    // At rest, Android reports the reaction to gravity and iOS reports gravity itself.
    const sign = Platform.OS === 'ios' ? -1 : 1
    let average: Vector3 = { x: 0, y: 0, z: 0 }

    Accelerometer.setUpdateInterval(SENSOR_INTERVAL_MS)
    const subscription = Accelerometer.addListener((sample) => {
        // An exponential moving average with a smoothing factor of 0.5.
        average = {
            x: (average.x + sign * sample.x) / 2,
            y: (average.y + sign * sample.y) / 2,
            z: (average.z + sign * sample.z) / 2,
        }
        const { x, y, z } = average
        const length = Math.hypot(x, y, z)
        if (length > 0) {
            onChange({ x: x / length, y: y / length, z: z / length })
        }
    })

    return () => {
        subscription.remove()
    }
}
