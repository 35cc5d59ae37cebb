import PQueue from 'p-queue'
import * as v from 'valibot'
import { createStore, type StoreApi } from 'zustand/vanilla'
import type { Database } from '../db/database'
import type { StoredSchema } from '../db/format'
import { openStoredValue, type StoredValue } from '../db/storedValue'

export type ReadonlyStore<State> = Omit<StoreApi<State>, 'setState'>

export interface PersistedStore<State> extends ReadonlyStore<State> {
    readonly loadState: () => Promise<void>
    /** Merges `changes` at once and resolves when they are stored. A failed write reverts them and rejects. */
    readonly updateState: (changes: Partial<State>) => Promise<void>
}

/** @param schema Must give every field a default, because the initial state is parsed from `{}`. */
export function createPersistedStore<State extends object>(
    database: Database,
    key: string,
    schema: StoredSchema<State>,
): PersistedStore<State> {
    const { setState, ...store } = createStore<State>(() => v.parse(schema, {}))
    const writeQueue = new PQueue({ concurrency: 1 })
    let storedValue: StoredValue<State> | null = null
    let savedState = store.getState()

    async function loadState(): Promise<void> {
        storedValue = await openStoredValue(database, key, schema)
        savedState = storedValue.initialValue ?? store.getInitialState()
        setState(savedState, true)
    }

    async function updateState(changes: Partial<State>): Promise<void> {
        if (!storedValue) {
            throw new Error(
                `updateState was called before loadState for key "${key}"`,
            )
        }
        const { saveValue } = storedValue
        const nextState = { ...store.getState(), ...changes }
        // A state that fails validation would be unreadable at the next start.
        v.parse(schema, nextState)
        setState(nextState, true)

        await writeQueue.add(async () => {
            try {
                await saveValue(nextState)
                savedState = nextState
            } catch (error) {
                // A newer state has its own queued write, which stores or reverts both changes.
                if (store.getState() === nextState) {
                    setState(savedState, true)
                }
                throw error
            }
        })
    }

    return { ...store, loadState, updateState }
}
