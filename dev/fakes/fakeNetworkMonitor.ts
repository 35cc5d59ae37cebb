import { createStore } from 'zustand/vanilla'
import type { NetworkMonitor } from '../../src/services/networkMonitor'
import type { Controllable } from './watchState'

export type FakeNetworkMonitor = NetworkMonitor &
    Controllable<{ readonly isOnline: boolean }>

export function createFakeNetworkMonitor(): FakeNetworkMonitor {
    const stateStore = createStore(() => ({ isOnline: true }))

    return {
        stateStore,
        watchConnectivity: (onChange) => {
            onChange(stateStore.getState().isOnline)
            return stateStore.subscribe(({ isOnline }) => {
                onChange(isOnline)
            })
        },
    }
}
