import type { Coordinates } from '../domain/location'
import type { WeatherSnapshot } from '../domain/weather'

export interface WeatherSource {
    /** Rejects with `ProviderError`. */
    readonly fetchWeather: (
        coordinates: Coordinates,
        signal: AbortSignal,
    ) => Promise<WeatherSnapshot>
}
