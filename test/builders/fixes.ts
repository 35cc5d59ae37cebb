import type { LocationFix } from '../../src/domain/location'

/** A fix that has just arrived, without an altitude. */
export function buildFix(overrides: Partial<LocationFix> = {}): LocationFix {
    return {
        lat: 51.5007,
        lon: -0.1246,
        accuracyM: 4,
        altitudeM: null,
        altitudeDatum: 'hae',
        isMocked: false,
        timestampMs: Date.now(),
        receivedAtMs: Date.now(),
        ...overrides,
    }
}
