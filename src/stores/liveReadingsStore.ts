import { createStore, type StoreApi } from 'zustand/vanilla'
import type { Bearing, LocationFix } from '../domain/location'
import type { WeatherSnapshot } from '../domain/weather'

/** What the sensors and providers currently report for the live stamp. */
export interface LiveReadings {
    /** The latest fix, which may be stale. */
    readonly fix: LocationFix | null
    readonly bearing: Bearing | null
    readonly weather: WeatherSnapshot | null
    readonly address: string | null
    readonly mapImagePath: string | null
}

export function createLiveReadingsStore(): StoreApi<LiveReadings> {
    return createStore<LiveReadings>(() => ({
        fix: null,
        bearing: null,
        weather: null,
        address: null,
        mapImagePath: null,
    }))
}
