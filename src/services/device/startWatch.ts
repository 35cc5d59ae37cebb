import type { LocationSubscription } from 'expo-location'
import type { Unsubscribe } from '../subscription'

/** Adapts a watch that starts asynchronously, so that it can be stopped before it has started. */
export function startWatch<Event>(
    subscribe: (
        listener: (event: Event) => void,
    ) => Promise<LocationSubscription | null>,
    onEvent: (event: Event) => void,
    onError: (error: unknown) => void,
): Unsubscribe {
    let isActive = true
    const pendingSubscription = subscribe((event) => {
        if (isActive) {
            onEvent(event)
        }
    }).catch((error: unknown) => {
        onError(error)
        return null
    })

    return () => {
        isActive = false
        pendingSubscription
            .then((subscription) => subscription?.remove())
            .catch(onError)
    }
}
