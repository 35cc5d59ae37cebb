import type { CaptureSnapshot } from '../../domain/captureSnapshot'
import type { Coordinates } from '../../domain/location'
import { MAX_MAP_LATITUDE, type MapImageOptions } from '../../domain/mapImage'
import { roundToDecimals } from '../../domain/number'
import { getVisibleLocation } from '../../domain/photo'
import { getTemplate } from '../../domain/templates'
import type { Dependencies } from '../dependencies'

/** About 11 m. Photos within one such cell share a request. */
const CACHE_DECIMAL_COUNT = 4

export interface EnrichmentRequest {
    readonly coordinates: Coordinates
    /** `null` requests no map. */
    readonly mapImageOptions: MapImageOptions | null
    readonly needsAddress: boolean
}

type StampInputs = Pick<
    CaptureSnapshot,
    'address' | 'mapImagePath' | 'stampSettings' | 'templateId'
>

/** What a stamp at `coordinates` lacks and a configured provider can supply, or `null` for nothing. */
export function getEnrichmentRequestAt(
    { addressLookup, mapImageSource }: Dependencies,
    { address, mapImagePath, stampSettings, templateId }: StampInputs,
    { lat, lon }: Coordinates,
): EnrichmentRequest | null {
    const needsAddress = addressLookup !== null && address === null
    const needsMap =
        mapImageSource !== null &&
        mapImagePath === null &&
        stampSettings.showMap &&
        Math.abs(lat) <= MAX_MAP_LATITUDE
    if (!stampSettings.showLocation || (!needsAddress && !needsMap)) {
        return null
    }
    return {
        coordinates: {
            lat: roundToDecimals(lat, CACHE_DECIMAL_COUNT),
            lon: roundToDecimals(lon, CACHE_DECIMAL_COUNT),
        },
        mapImageOptions: needsMap
            ? getTemplate(templateId).mapImageOptions
            : null,
        needsAddress,
    }
}

export function getEnrichmentRequest(
    dependencies: Dependencies,
    snapshot: CaptureSnapshot,
): EnrichmentRequest | null {
    const location = getVisibleLocation(snapshot)
    return location && getEnrichmentRequestAt(dependencies, snapshot, location)
}
