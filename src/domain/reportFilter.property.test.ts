import fc from 'fast-check'
import {
    buildAgedPhoto,
    NOW_MS,
    resolvePhotos,
    ROLLING_FILTERS,
} from '../../test/builders/reportFilters'
import { PROPERTY_SEED } from '../../test/propertyTests'
import { MS_PER_DAY } from './dateTime'
import type { Photo } from './photo'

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

            fc.assert(property, { seed: PROPERTY_SEED })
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

        fc.assert(property, { seed: PROPERTY_SEED })
    })
})
