import { createStore } from 'zustand/vanilla'
import type { LocationFix } from '../../src/domain/location'
import type {
    LocationAvailability,
    LocationSource,
} from '../../src/services/locationSource'
import { watchState, type Controllable } from './watchState'

export interface FakeLocationState extends Omit<
    LocationFix,
    'timestampMs' | 'receivedAtMs'
> {
    readonly hasSignal: boolean
    readonly availability: LocationAvailability
}

export function createFakeLocationSource(): LocationSource &
    Controllable<FakeLocationState> {
    const stateStore = createStore<FakeLocationState>(() => ({
        lat: 51.5007,
        lon: -0.1246,
        accuracyM: 4,
        altitudeM: 12,
        altitudeDatum: 'msl',
        isMocked: false,
        hasSignal: true,
        availability: 'precise',
    }))

    return {
        stateStore,
        getAvailability: () =>
            Promise.resolve(stateStore.getState().availability),
        watchLocation: (onFix) =>
            watchState(
                stateStore,
                ({ hasSignal, availability, ...position }) => {
                    if (hasSignal && availability !== 'services_off') {
                        onFix({
                            ...position,
                            timestampMs: Date.now(),
                            receivedAtMs: Date.now(),
                        })
                    }
                },
            ),
    }
}
