import { createStore, del, get, keys, set } from 'idb-keyval'
import type { KeyValueStorage } from '../../src/services/keyValueStorage'

/** Uses IndexedDB, because AsyncStorage's localStorage backend holds only about 3,900 records. */
export function createBrowserKeyValueStorage(): KeyValueStorage {
    const store = createStore('trigpoint-values', 'values')

    return {
        getItem: async (key) => (await get<string>(key, store)) ?? null,
        setItem: (key, value) => set(key, value, store),
        removeItem: (key) => del(key, store),
        getAllKeys: () => keys<string>(store),
    }
}
