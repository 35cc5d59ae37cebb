import type { Vector3 } from '../domain/location'
import type { Unsubscribe } from './subscription'

export interface CompassReading {
    /** Smoothed unit vector that points away from the ground. */
    readonly up: Vector3
    /** Microteslas. */
    readonly magneticField: Vector3
    /** True heading minus magnetic heading; `null` when unknown. */
    readonly declinationDegrees: number | null
    /** False when the operating system reports a low compass accuracy. */
    readonly isCalibrated: boolean
}

export interface CompassSource {
    /** Delivers no readings on a device without a magnetometer. */
    readonly watchCompass: (
        onReading: (reading: CompassReading) => void,
    ) => Unsubscribe
}
