import { useSyncExternalStore } from 'react'
import { AppState } from 'react-native'
import { useDependencies } from '../../context/DependenciesContext'

/** Whether `path` exists. It is checked again after each library change and on foreground. */
export function useHasFile(path: string | null): boolean {
    const { fileSystem, photoStore } = useDependencies()

    function subscribeToChanges(onChange: () => void): () => void {
        const unsubscribeFromLibrary = photoStore.subscribe(onChange)
        const appStateSubscription = AppState.addEventListener(
            'change',
            onChange,
        )
        return () => {
            unsubscribeFromLibrary()
            appStateSubscription.remove()
        }
    }

    return useSyncExternalStore(
        subscribeToChanges,
        () => path !== null && fileSystem.hasFile(path),
    )
}
