import type { Unsubscribe } from './subscription'

export interface NetworkMonitor {
    /** Reports the current state, then each change. It is a hint: requests can fail while online. */
    readonly watchConnectivity: (
        onChange: (isOnline: boolean) => void,
    ) => Unsubscribe
}
