import { AppState } from 'react-native'
import type { Unsubscribe } from '../services/subscription'

export function subscribeToAppState(onChange: () => void): Unsubscribe {
    const subscription = AppState.addEventListener('change', onChange)
    return () => {
        subscription.remove()
    }
}
