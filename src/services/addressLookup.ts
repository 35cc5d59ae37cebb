import type { Coordinates } from '../domain/location'

export interface AddressLookup {
    /** Resolves with `null` when no address exists at `coordinates`. Rejects with `ProviderError`. */
    readonly fetchAddress: (
        coordinates: Coordinates,
        signal: AbortSignal,
    ) => Promise<string | null>
}
