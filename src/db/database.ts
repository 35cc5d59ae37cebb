import type { KeyValueStorage } from '../services/keyValueStorage'

export interface Database {
    readonly keyValueStorage: KeyValueStorage
    /** Called for a stored value that failed to load. That value must stay in storage unchanged. */
    readonly reportUnreadableKey: (key: string) => void
}
