import type { Photo } from '../../domain/photo'
import type { Dependencies } from '../dependencies'
import { getEnrichmentRequest } from '../providers/enrichmentRequest'
import { fetchEnrichment, type Enrichment } from '../providers/fetchEnrichment'
import { waitForDelay } from '../timers'

/** The sum exceeds Mapbox's one-minute rate limit window. */
const BACKOFF_DELAYS_MS = [2000, 4000, 8000, 16_000, 32_000]

/** Fetches what `photo` lacks, retrying while it is rate limited and `isRunning` holds. Never rejects. */
export async function fetchWithBackoff(
    dependencies: Dependencies,
    photo: Photo,
    isRunning: () => boolean,
): Promise<Enrichment> {
    const request = getEnrichmentRequest(dependencies, photo)
    let enrichment = await fetchEnrichment(dependencies, request)

    for (const delayMs of BACKOFF_DELAYS_MS) {
        if (enrichment.failure?.cause !== 'rate_limited') {
            break
        }
        await waitForDelay(delayMs)
        if (!isRunning()) {
            break
        }
        enrichment = await fetchEnrichment(dependencies, request)
    }
    return enrichment
}
