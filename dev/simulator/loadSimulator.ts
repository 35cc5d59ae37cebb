import AsyncStorage from '@react-native-async-storage/async-storage'
import {
    createSimulator,
    listStateStores,
    updateSimulator,
    type Simulator,
    type SimulatorChanges,
} from './simulator'

const STORAGE_KEY = 'simulator'

function serializeState(simulator: Simulator): string {
    const states = listStateStores(simulator).map(
        ([name, stateStore]) => [name, stateStore.getState()] as const,
    )
    return JSON.stringify({
        ...Object.fromEntries(states),
        // An object URL is invalid after a reload.
        camera: { ...simulator.camera.stateStore.getState(), imageUri: null },
    })
}

/** Creates the simulator in its last state and saves each change, so that the state survives a reload. */
export async function loadSimulator(): Promise<Simulator> {
    const simulator = createSimulator()
    const savedText = (await AsyncStorage.getItem(STORAGE_KEY)) ?? '{}'
    updateSimulator(simulator, JSON.parse(savedText) as SimulatorChanges)

    for (const [, stateStore] of listStateStores(simulator)) {
        stateStore.subscribe(() => {
            void AsyncStorage.setItem(STORAGE_KEY, serializeState(simulator))
        })
    }
    return simulator
}

export function deleteSimulatorState(): Promise<void> {
    return AsyncStorage.removeItem(STORAGE_KEY)
}
