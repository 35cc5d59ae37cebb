interface RequestCacheOptions<Value> {
    readonly maxEntryCount: number
    readonly maxAgeMs: number
    readonly onEvict?: (value: Value) => void
}

interface CacheEntry<Value> {
    readonly response: Promise<Value>
    readonly requestedAtMs: number
}

/** A least-recently-used cache in which concurrent callers share one request. Rejections are not cached. */
export interface RequestCache<Value> {
    readonly getValue: (
        key: string,
        fetchValue: () => Promise<Value>,
    ) => Promise<Value>
}

export function createRequestCache<Value>({
    maxEntryCount,
    maxAgeMs,
    onEvict,
}: RequestCacheOptions<Value>): RequestCache<Value> {
    /** In order of last use. */
    const entries = new Map<string, CacheEntry<Value>>()

    function evictEntry(key: string): void {
        // The callers of `getValue` handle a rejected response.
        entries
            .get(key)
            ?.response.then(onEvict)
            .catch(() => null)
        entries.delete(key)
    }

    async function getValue(
        key: string,
        fetchValue: () => Promise<Value>,
    ): Promise<Value> {
        const cached = entries.get(key)
        if (cached && Math.abs(Date.now() - cached.requestedAtMs) >= maxAgeMs) {
            evictEntry(key)
        }
        const entry = entries.get(key) ?? {
            response: fetchValue(),
            requestedAtMs: Date.now(),
        }
        entries.delete(key)
        entries.set(key, entry)

        const [oldestKey] = entries.keys()
        if (oldestKey !== undefined && entries.size > maxEntryCount) {
            evictEntry(oldestKey)
        }

        try {
            return await entry.response
        } catch (error) {
            if (entries.get(key) === entry) {
                entries.delete(key)
            }
            throw error
        }
    }

    return { getValue }
}
