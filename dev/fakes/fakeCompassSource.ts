import { createStore } from 'zustand/vanilla'
import { RADIANS_PER_DEGREE } from '../../src/domain/number'
import type { CompassSource } from '../../src/services/compassSource'
import { watchState, type Controllable } from './watchState'

export interface FakeCompassState {
    /** The true bearing of the back camera of an upright phone; `null` simulates no magnetometer. */
    readonly bearingDegrees: number | null
}

const HORIZONTAL_FIELD_MICROTESLAS = 20
const VERTICAL_FIELD_MICROTESLAS = 44

export function createFakeCompassSource(): CompassSource &
    Controllable<FakeCompassState> {
    const stateStore = createStore<FakeCompassState>(() => ({
        bearingDegrees: null,
    }))

    return {
        stateStore,
        watchCompass: (onReading) =>
            watchState(stateStore, ({ bearingDegrees }) => {
                if (bearingDegrees === null) {
                    return
                }
                const radians = bearingDegrees * RADIANS_PER_DEGREE
                onReading({
                    up: { x: 0, y: 1, z: 0 },
                    magneticField: {
                        x: -HORIZONTAL_FIELD_MICROTESLAS * Math.sin(radians),
                        y: -VERTICAL_FIELD_MICROTESLAS,
                        z: -HORIZONTAL_FIELD_MICROTESLAS * Math.cos(radians),
                    },
                    declinationDegrees: 0,
                    isCalibrated: true,
                })
            }),
    }
}
