import fc from 'fast-check'
import { buildPhoto } from '../../test/builders'
import { buildReport } from '../../test/reportFixtures'
import { MS_PER_DAY } from './dateTime'
import type { Photo } from './photo'
import {
    createReportFilter,
    resolveReportPhotos,
    type ReportCriteria,
} from './reportFilter'

/** Noon on 8 January in the time zone of the test run. */
const NOW_MS = new Date('2027-01-08T12:00:00').getTime()
const ROLLING_FILTERS = [
    ['last1', 1],
    ['last7', 7],
    ['last30', 30],
] as const

function buildAgedPhoto(ageMs: number, overrides: Partial<Photo> = {}) {
    const date = new Date(NOW_MS - ageMs)
    return buildPhoto({
        capturedAt: date.toISOString(),
        utcOffsetMinutes: -date.getTimezoneOffset(),
        ...overrides,
    })
}

function buildIndex(photos: Photo[]) {
    const newestFirst = [...photos].sort(
        (first, second) =>
            Date.parse(second.capturedAt) - Date.parse(first.capturedAt),
    )
    return {
        days: [...new Set(newestFirst.map((photo) => photo.localDate))].map(
            (localDate) => ({
                localDate,
                photos: newestFirst.filter(
                    (photo) => photo.localDate === localDate,
                ),
            }),
        ),
        getPhoto: (id: string) => photos.find((photo) => photo.id === id),
    }
}

function resolvePhotos(photos: Photo[], criteria: Partial<ReportCriteria>) {
    return resolveReportPhotos(
        buildIndex(photos),
        buildReport(criteria),
        NOW_MS,
    ).photos
}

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
            resolveReportPhotos(buildIndex(photos), criteria, NOW_MS),
        ).toEqual({ photos: [], excludedCount: 1 })
    })

    it('reads the photos of a day outside the period only once', () => {
        const photo = buildAgedPhoto(90 * MS_PER_DAY)
        const readAssignedDate = jest.fn(() => null)
        Object.defineProperty(photo, 'assignedDate', { get: readAssignedDate })
        const index = buildIndex([photo])

        for (const [type] of ROLLING_FILTERS) {
            resolveReportPhotos(
                index,
                buildReport({ filter: { type } }),
                NOW_MS,
            )
        }

        expect(readAssignedDate).toHaveBeenCalledTimes(1)
    })
})

describe('resolveReportPhotos properties', () => {
    const dateArbitrary = fc
        .date({
            min: new Date('2026-12-01'),
            max: new Date('2027-01-12'),
            noInvalidDate: true,
        })
        .map((date) => date.toISOString().slice(0, 10))
    const libraryArbitrary = fc.array(
        fc
            .tuple(
                fc.integer({ min: -2 * 24, max: 33 * 24 }),
                fc.record({
                    utcOffsetMinutes: fc.constantFrom(-720, -180, 0, 330, 840),
                    assignedDate: fc.option(dateArbitrary, { freq: 2 }),
                }),
            )
            .map(([ageHours, fields]) =>
                buildAgedPhoto(ageHours * 3_600_000, fields),
            ),
        { maxLength: 60, size: 'max' },
    )

    function getTimeSpanMs({ assignedDate, capturedAt }: Photo) {
        return {
            startMs: Date.parse(
                assignedDate ? `${assignedDate}T00:00:00.000` : capturedAt,
            ),
            endMs: Date.parse(
                assignedDate ? `${assignedDate}T23:59:59.999` : capturedAt,
            ),
        }
    }

    it.each(ROLLING_FILTERS)(
        '%s equals a scan for time spans that overlap %i days',
        (type, dayCount) => {
            const overlapsWindow = (photo: Photo) => {
                const { startMs, endMs } = getTimeSpanMs(photo)
                return (
                    startMs <= NOW_MS && endMs >= NOW_MS - dayCount * MS_PER_DAY
                )
            }
            const property = fc.property(libraryArbitrary, (photos) => {
                expect(
                    new Set(resolvePhotos(photos, { filter: { type } })),
                ).toEqual(new Set(photos.filter(overlapsWindow)))
            })

            fc.assert(property, { seed: 20270108 })
        },
    )

    it('partitions the library between two adjacent ranges', () => {
        const property = fc.property(
            libraryArbitrary,
            dateArbitrary,
            (photos, lastDate) => {
                const nextDate = new Date(Date.parse(lastDate) + MS_PER_DAY)
                    .toISOString()
                    .slice(0, 10)
                const matches = [
                    ...resolvePhotos(photos, {
                        filter: {
                            type: 'range',
                            from: '2000-01-01',
                            to: lastDate,
                        },
                    }),
                    ...resolvePhotos(photos, {
                        filter: {
                            type: 'range',
                            from: nextDate,
                            to: '2099-01-01',
                        },
                    }),
                ]

                expect(matches).toHaveLength(photos.length)
                expect(new Set(matches)).toEqual(new Set(photos))
            },
        )

        fc.assert(property, { seed: 20270108 })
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
