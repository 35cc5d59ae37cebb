import { useSyncExternalStore } from 'react'
import { useDependencies } from '../../context/DependenciesContext'
import { subscribeToAppState } from '../../context/subscribeToAppState'
import {
    combineSubscriptions,
    type Unsubscribe,
} from '../../services/subscription'

/** Whether `path` exists. It is checked again after each library change and on foreground. */
export function useHasFile(path: string | null): boolean {
    const { fileSystem, photoStore } = useDependencies()

    function subscribeToChanges(onChange: () => void): Unsubscribe {
        return combineSubscriptions([
            photoStore.subscribe(onChange),
            subscribeToAppState(onChange),
        ])
    }

    return useSyncExternalStore(
        subscribeToChanges,
        () => path !== null && fileSystem.hasFile(path),
    )
}
