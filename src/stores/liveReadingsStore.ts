import { createStore, type StoreApi } from 'zustand/vanilla'
import type { Bearing, LocationFix, PhotoLocation } from '../domain/location'
import type { PreviewRequest } from '../domain/previewRequest'
import type { WeatherSnapshot } from '../domain/weather'
import type { LocationAvailability } from '../services/locationSource'

/** What the sensors and providers currently report for the live stamp. */
export interface LiveReadings {
    /** The latest fix, which may be stale. */
    readonly fix: LocationFix | null
    /** The altitude of `fix` in both datums. It follows `fix` asynchronously. */
    readonly altitudes: Pick<
        PhotoLocation,
        'altitudeHae' | 'altitudeMsl'
    > | null
    readonly locationAvailability: LocationAvailability
    readonly bearing: Bearing | null
    readonly weather: WeatherSnapshot | null
    readonly address: string | null
    readonly mapImagePath: string | null
    /** The latest request for `address` and `mapImagePath`, which may be unsettled. */
    readonly previewRequest: PreviewRequest | null
}

export function createLiveReadingsStore(): StoreApi<LiveReadings> {
    return createStore<LiveReadings>(() => ({
        fix: null,
        altitudes: null,
        locationAvailability: 'precise',
        bearing: null,
        weather: null,
        address: null,
        mapImagePath: null,
        previewRequest: null,
    }))
}
