import { BYTES_PER_MEGABYTE } from '../../src/domain/limits'
import type { Services } from '../../src/services/services'
import type { Simulator } from './simulator'

/** Adds what the dev entry simulates on every platform: providers, billing and storage faults. */
export function applySimulator(
    services: Services,
    simulator: Simulator,
): Services {
    const { fileSystem, keyValueStorage } = services
    const { configured } = simulator.providers.stateStore.getState()
    const getStorageState = simulator.storage.stateStore.getState

    function addWriteFault<Content>(
        writeContent: (key: string, content: Content) => Promise<void>,
    ): typeof writeContent {
        return (key, content) =>
            getStorageState().isWriteFailing
                ? Promise.reject(
                      new Error('Simulated failure: isWriteFailing=true'),
                  )
                : writeContent(key, content)
    }

    return {
        ...services,
        mapImageSource:
            configured === 'none'
                ? null
                : (services.mapImageSource ?? simulator.map),
        addressLookup: configured === 'all' ? simulator.address : null,
        weatherSource: configured === 'all' ? simulator.weather : null,
        billing: configured === 'all' ? simulator.billing : null,
        keyValueStorage: {
            ...keyValueStorage,
            setItem: addWriteFault(keyValueStorage.setItem),
        },
        fileSystem: {
            ...fileSystem,
            writeFile: addWriteFault(fileSystem.writeFile),
            getAvailableBytes: () =>
                Math.min(
                    fileSystem.getAvailableBytes() ?? Infinity,
                    getStorageState().availableMegabytes * BYTES_PER_MEGABYTE,
                ),
        },
    }
}
