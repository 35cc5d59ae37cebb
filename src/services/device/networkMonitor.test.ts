import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network'
import { setImmediate as flushPromises } from 'node:timers/promises'
import { createDeviceNetworkMonitor } from './networkMonitor'

jest.mock('expo-network', () => ({
    addNetworkStateListener: jest.fn(() => ({ remove: jest.fn() })),
    getNetworkStateAsync: jest.fn(),
}))

function startOfflineWatch() {
    jest.mocked(getNetworkStateAsync).mockResolvedValue({ isConnected: false })
    const states: boolean[] = []
    const unsubscribe = createDeviceNetworkMonitor({
        logError: jest.fn(),
    }).watchConnectivity((isOnline) => states.push(isOnline))
    return { states, unsubscribe }
}

function emitConnectedEvent() {
    jest.mocked(addNetworkStateListener).mock.lastCall?.[0]({
        isConnected: true,
    })
}

it('reports the current state and then each change', async () => {
    const { states } = startOfflineWatch()

    await flushPromises()
    emitConnectedEvent()

    expect(states).toEqual([false, true])
})

it('ignores a query result that arrives after an event', async () => {
    const { states } = startOfflineWatch()

    emitConnectedEvent()
    await flushPromises()

    expect(states).toEqual([true])
})

it('ignores a query result that arrives after unsubscribe', async () => {
    const { states, unsubscribe } = startOfflineWatch()

    unsubscribe()
    await flushPromises()

    expect(states).toEqual([])
})
