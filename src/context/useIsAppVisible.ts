import { useSyncExternalStore } from 'react'
import { AppState } from 'react-native'
import type { Unsubscribe } from '../services/subscription'

function subscribeToAppState(onChange: () => void): Unsubscribe {
    const subscription = AppState.addEventListener('change', onChange)
    return () => {
        subscription.remove()
    }
}

/** iOS reports `inactive` under a system prompt, while the screen is still visible. */
function isAppVisible(): boolean {
    return AppState.currentState !== 'background'
}

export function useIsAppVisible(): boolean {
    return useSyncExternalStore(subscribeToAppState, isAppVisible)
}
