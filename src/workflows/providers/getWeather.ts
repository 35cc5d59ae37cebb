import * as v from 'valibot'
import { getGridCellKey } from '../../domain/distance'
import type { Coordinates } from '../../domain/location'
import {
    WeatherSnapshotSchema,
    type WeatherSnapshot,
} from '../../domain/weather'
import { ProviderError } from '../../services/providerError'
import type { Dependencies } from '../dependencies'
import { requestWithTimeout } from './requestWithTimeout'

const WEATHER_CELL_SIZE_M = 1000

/**
 * Requests the weather at most once per 10 minutes per 1 km cell. Never rejects: resolves with `null`
 * on failure, and without a request if the device is offline or weather or location is hidden.
 */
export async function getWeather(
    dependencies: Dependencies,
    { lat, lon }: Coordinates,
): Promise<WeatherSnapshot | null> {
    const { logger, networkStore, providerCaches, weatherSource } = dependencies
    const { showLocation, showWeather } = dependencies.settingsStore.getState()
    const { isOnline } = networkStore.getState()
    if (!weatherSource || !showLocation || !showWeather || !isOnline) {
        return null
    }

    const cellKey = getGridCellKey({ lat, lon }, WEATHER_CELL_SIZE_M)
    return providerCaches.weather.getValue(cellKey, async () => {
        try {
            const weather = await requestWithTimeout((signal) =>
                weatherSource.fetchWeather({ lat, lon }, signal),
            )
            // An invalid snapshot would make the record of the next capture invalid.
            return v.parse(WeatherSnapshotSchema, weather)
        } catch (error) {
            if (!(error instanceof ProviderError)) {
                logger.logError(error)
            }
            return null
        }
    })
}
