import { useDependencies } from './DependenciesContext'

/** The configured providers that a sync scan uses. It is also the key of the matching wording. */
export function useSyncProviders():
    'mapAndAddress' | 'map' | 'address' | 'none' {
    const { mapImageSource, addressLookup } = useDependencies()

    if (mapImageSource) {
        return addressLookup ? 'mapAndAddress' : 'map'
    }
    return addressLookup ? 'address' : 'none'
}
