import { useSyncExternalStore } from 'react'
import { AppState } from 'react-native'
import { subscribeToAppState } from './subscribeToAppState'

/** iOS reports `inactive` under a system prompt, while the screen is still visible. */
function isAppVisible(): boolean {
    return AppState.currentState !== 'background'
}

export function useIsAppVisible(): boolean {
    return useSyncExternalStore(subscribeToAppState, isAppVisible)
}
