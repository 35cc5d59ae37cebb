import { buildPhoto } from '../../test/builders/photos'
import {
    createFakeServices,
    type FakeServices,
} from '../../test/fakes/createFakeServices'
import { serializeValue } from '../db/format'
import type { Photo } from '../domain/photo'
import { getAllPhotos } from '../domain/photoLibrary'
import { createPhotoStore, type PhotoStore } from './photoStore'

/** One photo per hour, with ids `p0`, `p1` and so on. */
function buildPhotos(photoCount: number, overrides?: Partial<Photo>) {
    return Array.from({ length: photoCount }, (_, index) =>
        buildPhoto({
            id: `p${index}`,
            capturedAt: new Date(Date.UTC(2025, 0, 1, index)).toISOString(),
            ...overrides,
        }),
    )
}

async function openStore(services: FakeServices) {
    const store = createPhotoStore(services)
    await store.loadNewestShard()
    return store
}

async function createLibrary(photos: readonly Photo[]) {
    const services = createFakeServices()
    const store = await openStore(services)
    await store.addPhotos(photos)
    return { services, store }
}

async function loadIds(store: PhotoStore) {
    await store.waitForAllShards()
    return getAllPhotos(store.getState()).map(({ id }) => id)
}

function setNote(photo: Photo): Photo {
    return { ...photo, dynamicNote: 'Edited' }
}

describe('loading', () => {
    it('reads only the newest shard at the start', async () => {
        const { services } = await createLibrary(buildPhotos(450))
        const getItem = jest.spyOn(services.keyValueStorage, 'getItem')

        await openStore(services)

        expect(getItem.mock.calls).toEqual([['photos/2']])
    })

    it('loads 10,000 records, newest first, from storage that refuses values over 2 MB', async () => {
        const photos = buildPhotos(10_000)
        const { services } = await createLibrary(photos)

        const ids = await loadIds(await openStore(services))

        expect(ids).toEqual(photos.map(({ id }) => id).reverse())
    })

    it('shares equal stamp settings between records', async () => {
        const { services } = await createLibrary(buildPhotos(2))

        const photos = getAllPhotos((await openStore(services)).getState())

        expect(new Set(photos.map((photo) => photo.stampSettings)).size).toBe(1)
    })

    it('loads the other shards when one cannot be read', async () => {
        const { services } = await createLibrary(buildPhotos(450))
        services.keyValueStorage.values.delete('photos/1')

        expect(await loadIds(await openStore(services))).toHaveLength(250)
    })

    it('does not reload the older copy of a removed record', async () => {
        const services = createFakeServices()
        for (const key of ['photos/0', 'photos/1']) {
            services.keyValueStorage.values.set(
                key,
                serializeValue(buildPhotos(1)),
            )
        }
        const store = await openStore(services)
        await store.waitForAllShards()

        await store.removePhotos(['p0'])

        expect(await loadIds(await openStore(services))).toEqual([])
    })
})

describe('a shard with an invalid record', () => {
    async function openDamagedStore() {
        const services = createFakeServices()
        services.keyValueStorage.values.set(
            'photos/0',
            serializeValue([{ id: 'invalid' }, ...buildPhotos(1)]),
        )
        return { services, store: await openStore(services) }
    }

    it('loads its valid records', async () => {
        const { store } = await openDamagedStore()

        expect(await loadIds(store)).toEqual(['p0'])
    })

    it('is reported as damaged', async () => {
        const { store } = await openDamagedStore()

        expect(store.getDamagedShardKeys()).toEqual(['photos/0'])
    })

    it('keeps that record when it is rewritten', async () => {
        const { services, store } = await openDamagedStore()

        await store.updatePhotos(['p0'], setNote)

        expect(services.keyValueStorage.values.get('photos/0')).toContain(
            '{"id":"invalid"}',
        )
    })
})

describe('writing', () => {
    it('writes one shard for a change to a record that was not loaded yet', async () => {
        const { services } = await createLibrary(buildPhotos(450))
        const store = await openStore(services)
        const setItem = jest.spyOn(services.keyValueStorage, 'setItem')

        await store.updatePhotos(['p200'], setNote)

        expect(setItem.mock.calls.map(([key]) => key)).toEqual(['photos/1'])
    })

    it('stays under the value limit with two maximal notes in every record', async () => {
        const note = '👨‍👩‍👧‍👦'.repeat(200)

        const { store } = await createLibrary(
            buildPhotos(200, { permanentNote: note, dynamicNote: note }),
        )

        expect(await loadIds(store)).toHaveLength(200)
    })

    it('replaces only the day that changed', async () => {
        const { store } = await createLibrary(buildPhotos(72))
        const { days } = store.getState()

        await store.updatePhotos(['p30'], setNote)

        expect(
            store.getState().days.map((day, index) => day === days[index]),
        ).toEqual([true, false, true])
    })

    it('keeps the index of an updated record among equal capture times', async () => {
        const { store } = await createLibrary(
            buildPhotos(3, { capturedAt: '2025-01-01T00:00:00.000Z' }),
        )

        await store.updatePhotos(['p1'], setNote)

        expect(await loadIds(store)).toEqual(['p2', 'p1', 'p0'])
    })

    it('leaves the state unchanged when the write fails', async () => {
        const { services, store } = await createLibrary(buildPhotos(1))
        jest.spyOn(services.keyValueStorage, 'setItem').mockRejectedValue(
            new Error('ENOSPC'),
        )

        await expect(store.updatePhotos(['p0'], setNote)).rejects.toThrow(
            'ENOSPC',
        )

        expect(store.getPhoto('p0')?.dynamicNote).toBe('')
    })

    it('applies concurrent updates to the latest record', async () => {
        const { store } = await createLibrary(buildPhotos(1))

        await Promise.all([
            store.updatePhotos(['p0'], setNote),
            store.updatePhotos(['p0'], (photo) => ({
                ...photo,
                projectName: 'Bridge',
            })),
        ])

        expect(getAllPhotos(store.getState())).toMatchObject([
            { dynamicNote: 'Edited', projectName: 'Bridge' },
        ])
    })

    it.each([
        ['an existing id', { id: 'p0' }, 'already exists'],
        ['an invalid value', { width: -1 }, 'Invalid value'],
    ])('rejects a record with %s', async (_, overrides, message) => {
        const { store } = await createLibrary(buildPhotos(1))

        await expect(store.addPhotos([buildPhoto(overrides)])).rejects.toThrow(
            message,
        )
    })
})
