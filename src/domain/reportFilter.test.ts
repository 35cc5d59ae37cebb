import {
    buildAgedPhoto,
    buildPhotoLookup,
    NOW_MS,
    resolvePhotos,
    ROLLING_FILTERS,
} from '../../test/builders/reportFilters'
import { buildReport } from '../../test/builders/reports'
import { MS_PER_DAY } from './dateTime'
import { createReportFilter, resolveReportPhotos } from './reportFilter'

describe('resolveReportPhotos', () => {
    it.each(ROLLING_FILTERS)(
        'ends %s at exactly %i x 24 hours',
        (type, dayCount) => {
            const oldestMatch = buildAgedPhoto(dayCount * MS_PER_DAY)

            expect(
                resolvePhotos(
                    [oldestMatch, buildAgedPhoto(dayCount * MS_PER_DAY + 1)],
                    { filter: { type } },
                ),
            ).toEqual([oldestMatch])
        },
    )

    it('starts today at local midnight', () => {
        const oldestMatch = buildAgedPhoto(MS_PER_DAY / 2)

        expect(
            resolvePhotos([oldestMatch, buildAgedPhoto(MS_PER_DAY / 2 + 1)], {
                filter: { type: 'today' },
            }),
        ).toEqual([oldestMatch])
    })

    it('includes both ends of a range', () => {
        const photos = [1, 2, 4, 5].map((dayCount) =>
            buildAgedPhoto(dayCount * MS_PER_DAY),
        )

        const matches = resolvePhotos(photos, {
            filter: { type: 'range', from: '2027-01-04', to: '2027-01-06' },
        })

        expect(matches.map((photo) => photo.localDate)).toEqual([
            '2027-01-06',
            '2027-01-04',
        ])
    })

    it.each([
        ['2027-01-06', 0],
        ['2027-01-07', 1],
        ['2027-01-08', 1],
        ['2027-01-09', 0],
    ])(
        'compares assignedDate %s instead of capturedAt',
        (assignedDate, expectedCount) => {
            expect(
                resolvePhotos(
                    [buildAgedPhoto(400 * MS_PER_DAY, { assignedDate })],
                    { filter: { type: 'last1' } },
                ),
            ).toHaveLength(expectedCount)
        },
    )

    it('restricts a period to projectFilter', () => {
        const match = buildAgedPhoto(0, { projectName: 'Bridge' })

        expect(
            resolvePhotos([match, buildAgedPhoto(0)], {
                projectFilter: 'Bridge',
            }),
        ).toEqual([match])
    })

    it.each(['importedPhotoIds', 'pinnedPhotoIds'] as const)(
        'lists %s outside the period and the project',
        (listName) => {
            const photo = buildAgedPhoto(0, { assignedDate: '2026-03-03' })

            expect(
                resolvePhotos([photo], {
                    [listName]: [photo.id],
                    projectFilter: 'Bridge',
                }),
            ).toEqual([photo])
        },
    )

    it('lists an import once when it also matches the filter', () => {
        const photo = buildAgedPhoto(0)

        expect(
            resolvePhotos([photo], { importedPhotoIds: [photo.id] }),
        ).toEqual([photo])
    })

    it('omits deleted and unknown photos from a manual selection', () => {
        const photo = buildAgedPhoto(0, {
            deletedAt: '2027-01-08T00:00:00.000Z',
        })

        expect(
            resolvePhotos([photo], {
                filter: { type: 'manual', photoIds: [photo.id, 'unknown'] },
            }),
        ).toEqual([])
    })

    it('counts only the excluded photos that match', () => {
        const photos = [buildAgedPhoto(0), buildAgedPhoto(9 * MS_PER_DAY)]
        const criteria = buildReport({
            excludedPhotoIds: photos.map(({ id }) => id),
        })

        expect(
            resolveReportPhotos(buildPhotoLookup(photos), criteria, NOW_MS),
        ).toEqual({ photos: [], excludedCount: 1 })
    })

    it('reads the photos of a day outside the period only once', () => {
        const photo = buildAgedPhoto(90 * MS_PER_DAY)
        const readAssignedDate = jest.fn(() => null)
        Object.defineProperty(photo, 'assignedDate', { get: readAssignedDate })
        const lookup = buildPhotoLookup([photo])

        for (const [type] of ROLLING_FILTERS) {
            resolveReportPhotos(
                lookup,
                buildReport({ filter: { type } }),
                NOW_MS,
            )
        }

        expect(readAssignedDate).toHaveBeenCalledTimes(1)
    })
})

describe('createReportFilter', () => {
    it('starts a range with the seven days up to currentDate', () => {
        expect(createReportFilter('range', '2027-01-03')).toEqual({
            type: 'range',
            from: '2026-12-28',
            to: '2027-01-03',
        })
    })
})
