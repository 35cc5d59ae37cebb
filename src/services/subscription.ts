export type Unsubscribe = () => void

export function combineSubscriptions(
    subscriptions: readonly Unsubscribe[],
): Unsubscribe {
    return () => {
        for (const unsubscribe of subscriptions) {
            unsubscribe()
        }
    }
}
