import { TEST_TIMESTAMP } from '../../test/builders/photos'
import { getLocalDateTime } from './dateTime'
import type { PhotoMetadata } from './exif'
import { findExceededImportLimit, getImportedFields } from './photoImport'

function getFields(metadata: Partial<PhotoMetadata>) {
    return getImportedFields(
        {
            localDateTime: null,
            utcOffsetMinutes: null,
            location: null,
            altitudeM: null,
            isMocked: false,
            ...metadata,
        },
        new Date(TEST_TIMESTAMP),
    )
}

describe('getImportedFields', () => {
    it('keeps the local date of a time whose UTC date differs', () => {
        expect(
            getFields({
                localDateTime: '2024-03-03T23:30:15',
                utcOffsetMinutes: -180,
            }),
        ).toMatchObject({
            capturedAt: '2024-03-04T02:30:15.000Z',
            localDate: '2024-03-03',
            captureTimeKind: 'zoned',
        })
    })

    // The last two do not exist in São Paulo and Auckland respectively.
    it.each([
        ['2011-01-13', '14:33:39'],
        ['2018-11-04', '00:30:00'],
        ['2024-09-29', '02:30:00'],
    ])(
        'keeps the wall-clock time %s %s without an EXIF offset',
        (date, time) => {
            const fields = getFields({ localDateTime: `${date}T${time}` })

            expect(fields.captureTimeKind).toBe('local')
            expect(
                getLocalDateTime(fields.capturedAt, fields.utcOffsetMinutes),
            ).toEqual({ date, time })
        },
    )

    it('marks the import time as unknown when EXIF has no date', () => {
        expect(getFields({})).toMatchObject({
            capturedAt: TEST_TIMESTAMP,
            captureTimeKind: 'unknown',
        })
    })
})

describe('findExceededImportLimit', () => {
    it.each([
        [50_000_000, 10_000, null],
        [50_000_001, 10_000, 'tooManyBytes'],
        [50_000_000, 10_001, 'tooManyPixels'],
    ])(
        'classifies %i bytes at 11,000 x %i pixels as %s',
        (byteCount, height, expected) => {
            expect(
                findExceededImportLimit({ byteCount, width: 11_000, height }),
            ).toBe(expected)
        },
    )
})
