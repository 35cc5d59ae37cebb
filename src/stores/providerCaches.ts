import { MS_PER_DAY, MS_PER_MINUTE } from '../domain/dateTime'
import type { WeatherSnapshot } from '../domain/weather'
import type { FileSystem } from '../services/fileSystem'
import { createRequestCache, type RequestCache } from './requestCache'

const MAX_ENTRY_COUNT = 256
const WEATHER_MAX_AGE_MS = 10 * MS_PER_MINUTE

export interface ProviderCaches {
    readonly addresses: RequestCache<string | null>
    /** Paths of temporary files. */
    readonly mapImages: RequestCache<string>
    /** `null` for a failed request, which also counts against the request limit. */
    readonly weather: RequestCache<WeatherSnapshot | null>
}

export function createProviderCaches(fileSystem: FileSystem): ProviderCaches {
    return {
        addresses: createRequestCache({
            maxEntryCount: MAX_ENTRY_COUNT,
            maxAgeMs: MS_PER_DAY,
        }),
        mapImages: createRequestCache({
            maxEntryCount: MAX_ENTRY_COUNT,
            maxAgeMs: MS_PER_DAY,
            onEvict: fileSystem.deleteFile,
        }),
        weather: createRequestCache({
            maxEntryCount: MAX_ENTRY_COUNT,
            maxAgeMs: WEATHER_MAX_AGE_MS,
        }),
    }
}
