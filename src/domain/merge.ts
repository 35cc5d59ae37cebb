/** `current`, followed by the items of `incoming` whose key it lacks. */
export function mergeByKey<Item>(
    current: readonly Item[],
    incoming: readonly Item[],
    getKey: (item: Item) => string,
): Item[] {
    const currentKeys = new Set(current.map(getKey))
    return [
        ...current,
        ...incoming.filter((item) => !currentKeys.has(getKey(item))),
    ]
}

/** `current`, with each field that still has its default value taken from `incoming`. */
export function replaceDefaults<State extends object>(
    current: State,
    incoming: State,
    defaults: State,
): State {
    const merged = { ...current }
    for (const key of Object.keys(defaults) as (keyof State)[]) {
        if (current[key] === defaults[key]) {
            merged[key] = incoming[key]
        }
    }
    return merged
}
