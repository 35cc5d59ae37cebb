import { createStore } from 'zustand/vanilla'
import type { MapStyle } from '../../src/domain/mapImage'
import type { AddressLookup } from '../../src/services/addressLookup'
import type { MapImageSource } from '../../src/services/mapImageSource'
import { ProviderError } from '../../src/services/providerError'
import type { WeatherSource } from '../../src/services/weatherSource'
import type { FakeNetworkMonitor } from './fakeNetworkMonitor'
import type { Controllable } from './watchState'

export interface FakeProviderState {
    readonly latencyMs: number
    readonly errorCode: ProviderError['code'] | null
    readonly requestCount: number
}

type ProviderControls = Controllable<FakeProviderState>

function waitForLatency(latencyMs: number, signal: AbortSignal): Promise<void> {
    return new Promise((resolve, reject) => {
        const timeoutId = setTimeout(resolve, latencyMs)
        signal.addEventListener('abort', () => {
            clearTimeout(timeoutId)
            reject(
                new ProviderError(
                    'timeout',
                    `Request aborted before latencyMs=${latencyMs} elapsed`,
                ),
            )
        })
    })
}

function createFakeEndpoint(
    networkMonitor: FakeNetworkMonitor,
): ProviderControls & {
    readonly sendRequest: (signal: AbortSignal) => Promise<void>
} {
    const stateStore = createStore<FakeProviderState>(() => ({
        latencyMs: 0,
        errorCode: null,
        requestCount: 0,
    }))

    async function sendRequest(signal: AbortSignal): Promise<void> {
        const { latencyMs, errorCode, requestCount } = stateStore.getState()
        stateStore.setState({ requestCount: requestCount + 1 })
        if (!networkMonitor.stateStore.getState().isOnline) {
            throw new ProviderError(
                'unreachable',
                'Simulated failure: isOnline=false',
            )
        }
        if (latencyMs > 0) {
            await waitForLatency(latencyMs, signal)
        }
        if (errorCode !== null) {
            throw new ProviderError(
                errorCode,
                `Simulated failure: errorCode=${errorCode}`,
            )
        }
    }

    return { stateStore, sendRequest }
}

export function createFakeMapImageSource(
    networkMonitor: FakeNetworkMonitor,
    loadImage: (mapStyle: MapStyle) => Promise<Uint8Array>,
): MapImageSource & ProviderControls {
    const { stateStore, sendRequest } = createFakeEndpoint(networkMonitor)
    return {
        stateStore,
        fetchMapImage: async ({ mapStyle }, signal) => {
            await sendRequest(signal)
            return loadImage(mapStyle)
        },
    }
}

export function createFakeAddressLookup(
    networkMonitor: FakeNetworkMonitor,
): AddressLookup & ProviderControls {
    const { stateStore, sendRequest } = createFakeEndpoint(networkMonitor)
    return {
        stateStore,
        fetchAddress: async (_coordinates, signal) => {
            await sendRequest(signal)
            return 'Bridge Street, Westminster, London SW1A 2JR, United Kingdom'
        },
    }
}

export function createFakeWeatherSource(
    networkMonitor: FakeNetworkMonitor,
): WeatherSource & ProviderControls {
    const { stateStore, sendRequest } = createFakeEndpoint(networkMonitor)
    return {
        stateStore,
        fetchWeather: async (_coordinates, signal) => {
            await sendRequest(signal)
            return {
                tempC: 9,
                condition: 'partly_cloudy',
                humidityPct: 71,
                windMs: 4,
                fetchedAt: new Date().toISOString(),
            }
        },
    }
}
