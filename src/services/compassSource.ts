import type { CompassReading } from '../domain/bearing'
import type { Unsubscribe } from './subscription'

export interface CompassSource {
    /** Delivers no readings on a device without a magnetometer. */
    readonly watchCompass: (
        onReading: (reading: CompassReading) => void,
    ) => Unsubscribe
}
