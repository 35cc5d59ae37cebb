import type { Coordinates } from '../../domain/location'
import { getCaptureSnapshot } from '../capture/getCaptureSnapshot'
import type { Dependencies } from '../dependencies'
import { getEnrichmentRequestAt } from './enrichmentRequest'
import { fetchEnrichment, type Enrichment } from './fetchEnrichment'

/** The address and map that the current settings show at `coordinates`. Never rejects; requests nothing offline. */
export async function fetchLivePreviewData(
    dependencies: Dependencies,
    coordinates: Coordinates,
): Promise<Pick<Enrichment, 'address' | 'mapImagePath'>> {
    const request = dependencies.networkStore.getState().isOnline
        ? getEnrichmentRequestAt(
              dependencies,
              getCaptureSnapshot(dependencies, new Date()),
              coordinates,
          )
        : null
    const { address, mapImagePath } = await fetchEnrichment(
        dependencies,
        request,
    )
    return { address, mapImagePath }
}
