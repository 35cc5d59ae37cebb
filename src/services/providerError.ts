import type { SyncFailure } from '../domain/photo'

/** A classified failure of the map, address or weather provider. */
export class ProviderError extends Error {
    readonly code: SyncFailure['cause']

    constructor(code: SyncFailure['cause'], message: string) {
        super(message)
        this.name = 'ProviderError'
        this.code = code
    }
}
