import type { Database } from './database'
import { deserializeValue, serializeValue, type StoredSchema } from './format'

export interface StoredValue<Value> {
    /** `null` if nothing readable is stored. */
    readonly initialValue: Value | null
    readonly saveValue: (value: Value) => Promise<void>
}

/**
 * Reads the value at `baseKey`. An unreadable value is never overwritten: its replacement is stored at
 * `baseKey~1` (then `~2`, and so on), and it is reported until a replacement exists.
 */
export async function openStoredValue<Value>(
    { keyValueStorage, reportUnreadableKey }: Database,
    baseKey: string,
    schema: StoredSchema<Value>,
): Promise<StoredValue<Value>> {
    for (let generation = 0; ; generation += 1) {
        const key = generation === 0 ? baseKey : `${baseKey}~${generation}`
        const saveValue = (value: Value): Promise<void> =>
            keyValueStorage.setItem(key, serializeValue(value))

        const text = await keyValueStorage.getItem(key)
        if (text === null) {
            if (generation > 0) {
                reportUnreadableKey(baseKey)
            }
            return { initialValue: null, saveValue }
        }

        const initialValue = deserializeValue(schema, text)
        if (initialValue !== null) {
            return { initialValue, saveValue }
        }
    }
}
