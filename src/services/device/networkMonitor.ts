import {
    addNetworkStateListener,
    getNetworkStateAsync,
    type NetworkState,
} from 'expo-network'
import type { Logger } from '../logger'
import type { NetworkMonitor } from '../networkMonitor'
import type { Unsubscribe } from '../subscription'

export function createDeviceNetworkMonitor(logger: Logger): NetworkMonitor {
    function watchConnectivity(
        onChange: (isOnline: boolean) => void,
    ): Unsubscribe {
        let isAwaitingFirstState = true

        function reportState({ isConnected }: NetworkState): void {
            isAwaitingFirstState = false
            onChange(isConnected ?? true)
        }

        const subscription = addNetworkStateListener(reportState)
        getNetworkStateAsync().then((state) => {
            // The query can take 5 s on iOS, and an event that arrived meanwhile is newer.
            if (isAwaitingFirstState) {
                reportState(state)
            }
        }, logger.logError)

        return () => {
            isAwaitingFirstState = false
            subscription.remove()
        }
    }

    return { watchConnectivity }
}
