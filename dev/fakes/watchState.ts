import type { StoreApi } from 'zustand/vanilla'
import type { Unsubscribe } from '../../src/services/subscription'

/** A fake whose behavior is controlled by setting the state of `stateStore`. */
export interface Controllable<State> {
    readonly stateStore: StoreApi<State>
}

const SAMPLE_INTERVAL_MS = 1000

/** Reports the state as a sensor does: immediately, on each change and once a second. */
export function watchState<State>(
    stateStore: StoreApi<State>,
    onSample: (state: State) => void,
): Unsubscribe {
    const emitSample = (): void => {
        onSample(stateStore.getState())
    }
    const unsubscribe = stateStore.subscribe(emitSample)
    const intervalId = setInterval(emitSample, SAMPLE_INTERVAL_MS)
    emitSample()

    return () => {
        unsubscribe()
        clearInterval(intervalId)
    }
}
