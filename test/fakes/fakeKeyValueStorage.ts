import type { KeyValueStorage } from '../../src/services/keyValueStorage'

/** Android cannot read a larger row. */
const MAX_VALUE_BYTES = 2_000_000

export interface FakeKeyValueStorage extends KeyValueStorage {
    readonly values: Map<string, string>
}

export function createFakeKeyValueStorage(): FakeKeyValueStorage {
    const values = new Map<string, string>()

    return {
        values,
        getItem: (key) => Promise.resolve(values.get(key) ?? null),
        getAllKeys: () => Promise.resolve([...values.keys()]),
        setItem: (key, value) => {
            const byteCount = Buffer.byteLength(value)
            if (byteCount > MAX_VALUE_BYTES) {
                return Promise.reject(
                    new RangeError(
                        `value for key "${key}" must be at most ${MAX_VALUE_BYTES} bytes, received ${byteCount}`,
                    ),
                )
            }
            values.set(key, value)
            return Promise.resolve()
        },
        removeItem: (key) => {
            values.delete(key)
            return Promise.resolve()
        },
    }
}
