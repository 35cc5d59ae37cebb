import { buildPhoto, TEST_TIMESTAMP } from '../../test/builders/photos'
import {
    collectSections,
    createDayFilter,
    findAdjacentPhoto,
    type PhotoFilter,
} from './photoFilter'

const photos = {
    pending: buildPhoto({
        id: 'pending',
        localDate: '2027-01-08',
        status: 'pending_sync',
        projectName: 'Bridge',
    }),
    deleted: buildPhoto({
        id: 'deleted',
        localDate: '2027-01-08',
        deletedAt: TEST_TIMESTAMP,
    }),
    unrendered: buildPhoto({
        id: 'unrendered',
        localDate: '2027-01-08',
        status: 'pending_sync',
        renderedRevision: 0,
    }),
    imported: buildPhoto({
        id: 'imported',
        localDate: '2027-01-07',
        source: 'imported',
        directoryName: 'Depot',
    }),
    failed: buildPhoto({
        id: 'failed',
        localDate: '2027-01-06',
        status: 'sync_failed',
        projectName: 'Bridge',
    }),
}
const days = [
    {
        localDate: '2027-01-08',
        photos: [photos.pending, photos.deleted, photos.unrendered],
    },
    { localDate: '2027-01-07', photos: [photos.imported] },
    { localDate: '2027-01-06', photos: [photos.failed] },
]

describe('createDayFilter', () => {
    it.each<[PhotoFilter, string[]]>([
        [{}, ['pending', 'unrendered', 'imported', 'failed']],
        [{ category: 'pending' }, ['pending', 'failed']],
        [{ category: 'imported' }, ['imported']],
        [{ projectName: 'Bridge' }, ['pending', 'failed']],
        [{ directoryName: 'Depot' }, ['imported']],
        [{ projectName: 'Bridge', query: 'fail' }, ['failed']],
    ])('applies %j', (filter, expectedIds) => {
        expect(
            days.flatMap(createDayFilter(filter)).map(({ id }) => id),
        ).toEqual(expectedIds)
    })

    it('returns the cached result for an unchanged day', () => {
        const filterDay = createDayFilter({})

        expect(days.map(filterDay)[0]).toBe(days.map(filterDay)[0])
    })
})

describe('collectSections', () => {
    it('examines no day after minPhotoCount is reached', () => {
        const filterDay = jest.fn(createDayFilter({}))

        collectSections(days, filterDay, 3)

        expect(filterDay).toHaveBeenCalledTimes(2)
    })

    it('omits days without a match', () => {
        expect(
            collectSections(
                days,
                createDayFilter({ category: 'imported' }),
                10,
            ),
        ).toEqual({
            sections: [{ date: '2027-01-07', photos: [photos.imported] }],
            isTruncated: false,
        })
    })
})

describe('findAdjacentPhoto', () => {
    it.each<[keyof typeof photos, 1 | -1, PhotoFilter, string | undefined]>([
        ['pending', 1, {}, 'unrendered'],
        ['unrendered', 1, {}, 'imported'],
        ['imported', -1, {}, 'unrendered'],
        ['pending', -1, {}, undefined],
        ['failed', 1, {}, undefined],
        ['pending', 1, { projectName: 'Bridge' }, 'failed'],
        ['imported', -1, { projectName: 'Bridge' }, 'pending'],
    ])('from %s by %i under %j returns %s', (id, step, filter, expectedId) => {
        expect(
            findAdjacentPhoto(days, createDayFilter(filter), photos[id], step)
                ?.id,
        ).toBe(expectedId)
    })
})
