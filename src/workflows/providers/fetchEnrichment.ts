import type { SyncFailure } from '../../domain/photo'
import { ProviderError } from '../../services/providerError'
import type { Dependencies } from '../dependencies'
import { createTemporaryPath } from '../storage/temporaryFiles'
import type { EnrichmentRequest } from './enrichmentRequest'
import { requestWithTimeout } from './requestWithTimeout'

/** Whichever of map and address arrived, and the reason if one did not. */
export interface Enrichment {
    readonly address: string | null
    /** A temporary file that belongs to the cache. */
    readonly mapImagePath: string | null
    readonly failure: SyncFailure | null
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
