import { Platform } from 'react-native'
import type { Vector3 } from '../../src/domain/vectors'

function createMockSensor() {
    const listeners = new Set<(sample: Vector3) => void>()
    return {
        setUpdateInterval: jest.fn(),
        getListenerCount: () => listeners.size,
        addListener: (listener: (sample: Vector3) => void) => {
            listeners.add(listener)
            return { remove: () => listeners.delete(listener) }
        },
        emitSample: (sample: Vector3) => {
            for (const listener of listeners) {
                listener(sample)
            }
        },
    }
}

export const Accelerometer = createMockSensor()
export const Magnetometer = createMockSensor()

/** Emits enough samples of a phone at rest for the smoothing to converge, with the platform's sign. */
export function emitUpVector({ x, y, z }: Vector3) {
    const sample = Platform.OS === 'ios' ? { x: -x, y: -y, z: -z } : { x, y, z }
    for (let index = 0; index < 10; index += 1) {
        Accelerometer.emitSample(sample)
    }
}
