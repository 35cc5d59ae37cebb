import type { MapImageRequest } from '../domain/mapImage'

export interface MapImageSource {
    /** Resolves with an encoded image that has a pin at its center. Rejects with `ProviderError`. */
    readonly fetchMapImage: (
        request: MapImageRequest,
        signal: AbortSignal,
    ) => Promise<Uint8Array>
}
