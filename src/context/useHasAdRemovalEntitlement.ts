import { useStore } from 'zustand'
import { useDependencies } from './DependenciesContext'

export function useHasAdRemovalEntitlement(): boolean {
    return useStore(
        useDependencies().installationStore,
        (state) => state.hasAdRemovalEntitlement,
    )
}
