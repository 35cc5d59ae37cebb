import * as v from 'valibot'
import { createFakeKeyValueStorage } from '../../test/fakes/fakeKeyValueStorage'
import { createPersistedStore } from './persistedStore'

const CounterSchema = v.object({
    count: v.optional(v.pipe(v.number(), v.minValue(0)), 0),
    label: v.optional(v.string(), 'default'),
})

async function loadStore(keyValueStorage = createFakeKeyValueStorage()) {
    const reportUnreadableKey = jest.fn()
    const store = createPersistedStore(
        { keyValueStorage, reportUnreadableKey },
        'counter',
        CounterSchema,
    )
    await store.loadState()
    return { store, keyValueStorage, reportUnreadableKey }
}

function createStorageWithValue(text: string) {
    const keyValueStorage = createFakeKeyValueStorage()
    keyValueStorage.values.set('counter', text)
    return keyValueStorage
}

it('loads an update after a restart', async () => {
    const { store, keyValueStorage } = await loadStore()
    await store.updateState({ count: 3 })

    const restarted = await loadStore(keyValueStorage)

    expect(restarted.store.getState().count).toBe(3)
})

it('fills a field that the stored value lacks with its default', async () => {
    const { store } = await loadStore(
        createStorageWithValue('{"version":1,"data":{"count":2}}'),
    )

    expect(store.getState()).toEqual({ count: 2, label: 'default' })
})

it('reverts an update whose write fails', async () => {
    const { store, keyValueStorage } = await loadStore()
    await store.updateState({ count: 1 })
    jest.spyOn(keyValueStorage, 'setItem').mockRejectedValue(
        new Error('Disk full'),
    )

    await expect(store.updateState({ count: 2 })).rejects.toThrow('Disk full')

    expect(store.getState().count).toBe(1)
})

it('rejects an update that violates the schema', async () => {
    const { store } = await loadStore()

    await expect(store.updateState({ count: -1 })).rejects.toThrow(
        'Expected >=0 but received -1',
    )
})

describe.each([
    ['truncated JSON', '{"version":1,"da'],
    ['an unknown format version', '{"version":99,"data":{"count":2}}'],
    ['an invalid field', '{"version":1,"data":{"count":"two"}}'],
])('a stored value with %s', (_description, text) => {
    it('is reported', async () => {
        const { reportUnreadableKey } = await loadStore(
            createStorageWithValue(text),
        )

        expect(reportUnreadableKey).toHaveBeenCalledWith('counter')
    })

    it('is not overwritten by an update', async () => {
        const { store, keyValueStorage } = await loadStore(
            createStorageWithValue(text),
        )

        await store.updateState({ count: 5 })

        expect(keyValueStorage.values.get('counter')).toBe(text)
    })

    it('is superseded by an update after a restart', async () => {
        const { store, keyValueStorage } = await loadStore(
            createStorageWithValue(text),
        )
        await store.updateState({ count: 5 })

        const restarted = await loadStore(keyValueStorage)

        expect(restarted.store.getState().count).toBe(5)
    })
})
