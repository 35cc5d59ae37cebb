import type { CaptureSnapshot } from '../../domain/captureSnapshot'
import type { Coordinates } from '../../domain/location'
import { MAX_MAP_LATITUDE, type MapImageOptions } from '../../domain/mapImage'
import { getVisibleLocation, type SyncFailure } from '../../domain/photo'
import { getTemplate } from '../../domain/templates'
import { ProviderError } from '../../services/providerError'
import type { Dependencies } from '../dependencies'
import { createTemporaryPath } from '../storage/temporaryFiles'
import { requestWithTimeout } from './requestWithTimeout'

/** About 11 m. Photos within one such cell share a request. */
const CACHE_DECIMAL_COUNT = 4

interface EnrichmentRequest {
    readonly coordinates: Coordinates
    /** `null` requests no map. */
    readonly mapImageOptions: MapImageOptions | null
    readonly needsAddress: boolean
}

/** Whichever of map and address arrived, and the reason if one did not. */
export interface Enrichment {
    readonly address: string | null
    /** A temporary file that belongs to the cache. */
    readonly mapImagePath: string | null
    readonly failure: SyncFailure | null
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
            lat: Number(lat.toFixed(CACHE_DECIMAL_COUNT)),
            lon: Number(lon.toFixed(CACHE_DECIMAL_COUNT)),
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

async function fetchMapImagePath(
    { fileSystem, mapImageSource, providerCaches }: Dependencies,
    { coordinates, mapImageOptions }: EnrichmentRequest,
): Promise<string | null> {
    if (!mapImageSource || !mapImageOptions) {
        return null
    }
    const { mapStyle, width, height } = mapImageOptions
    const request = { ...coordinates, mapStyle, width, height }
    return providerCaches.mapImages.getValue(
        JSON.stringify(request),
        async () => {
            const bytes = await requestWithTimeout((signal) =>
                mapImageSource.fetchMapImage(request, signal),
            )
            const path = createTemporaryPath('png')
            await fileSystem.writeFile(path, bytes)
            return path
        },
    )
}

async function fetchAddress(
    { addressLookup, providerCaches }: Dependencies,
    { coordinates, needsAddress }: EnrichmentRequest,
): Promise<string | null> {
    if (!addressLookup || !needsAddress) {
        return null
    }
    return providerCaches.addresses.getValue(JSON.stringify(coordinates), () =>
        requestWithTimeout((signal) =>
            addressLookup.fetchAddress(coordinates, signal),
        ),
    )
}

function getFailure(
    { logger }: Dependencies,
    step: SyncFailure['step'],
    result: PromiseSettledResult<unknown>,
): SyncFailure | null {
    if (result.status === 'fulfilled') {
        return null
    }
    if (result.reason instanceof ProviderError) {
        return { step, cause: result.reason.code }
    }
    logger.logError(result.reason)
    return { step, cause: 'failed' }
}

/** Requests map and address in parallel through their caches. Never rejects. */
export async function fetchEnrichment(
    dependencies: Dependencies,
    request: EnrichmentRequest | null,
): Promise<Enrichment> {
    if (!request) {
        return { address: null, mapImagePath: null, failure: null }
    }
    const [map, address] = await Promise.allSettled([
        fetchMapImagePath(dependencies, request),
        fetchAddress(dependencies, request),
    ])
    return {
        address: address.status === 'fulfilled' ? address.value : null,
        mapImagePath: map.status === 'fulfilled' ? map.value : null,
        failure:
            getFailure(dependencies, 'map', map) ??
            getFailure(dependencies, 'address', address),
    }
}
