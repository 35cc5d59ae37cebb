import type { Unsubscribe } from '../../services/subscription'

export function combineSubscriptions(
    subscriptions: readonly Unsubscribe[],
): Unsubscribe {
    return () => {
        for (const unsubscribe of subscriptions) {
            unsubscribe()
        }
    }
}
