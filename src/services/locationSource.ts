import type { LocationFix } from '../domain/location'
import type { Unsubscribe } from './subscription'

export type LocationAvailability = 'precise' | 'approximate' | 'services_off'

/** Both functions require the location permission. */
export interface LocationSource {
    /** Never throws: a watch that cannot start delivers no fixes. */
    readonly watchLocation: (onFix: (fix: LocationFix) => void) => Unsubscribe
    readonly getAvailability: () => Promise<LocationAvailability>
}
