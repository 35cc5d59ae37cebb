import { useStore } from 'zustand'
import { useDependencies } from './DependenciesContext'

export function useIsScanRunning(): boolean {
    return useStore(
        useDependencies().syncScanStore,
        ({ status }) => status === 'running',
    )
}
