import { parse } from 'papaparse'
import { buildExportPhoto, SAMPLE_SENTENCES } from '../../test/builders/exports'
import { buildLocation, buildStampSettings } from '../../test/builders/photos'
import type { Photo } from '../domain/photo'
import { buildCsv } from './csv'
import { buildExportRow } from './exportRow'

function buildCsvBytes(overrides?: Partial<Photo>) {
    return Buffer.from(buildCsv([buildExportRow(buildExportPhoto(overrides))]))
}

function parseFirstRow(overrides?: Partial<Photo>) {
    return parse<Record<string, string>>(buildCsvBytes(overrides).toString(), {
        header: true,
    }).data[0]
}

describe('buildCsv', () => {
    it('starts with the UTF-8 byte order mark', () => {
        expect(buildCsvBytes().toString('hex', 0, 3)).toBe('efbbbf')
    })

    it('writes a negative longitude as an unquoted number', () => {
        expect(buildCsvBytes().toString()).toContain(',51.5007,-0.1246,')
    })

    it.each(['=1+1', '+1', '-1', '@SUM(A1)', '\t=1', '=1+1\nsecond line'])(
        'escapes the formula %j',
        (dynamicNote) => {
            expect(parseFirstRow({ dynamicNote })?.note).toBe(`'${dynamicNote}`)
        },
    )

    it.each([SAMPLE_SENTENCES.hindi, SAMPLE_SENTENCES.arabic, 'a, "b"\nc'])(
        'preserves the note %j',
        (dynamicNote) => {
            expect(parseFirstRow({ dynamicNote })?.note).toBe(dynamicNote)
        },
    )

    it.each([
        ['zoned', '2027-03-03T00:30:00+05:30'],
        ['local', '2027-03-03T00:30:00'],
        ['unknown', ''],
    ] as const)(
        'writes a capture time of kind %s as %j',
        (captureTimeKind, expected) => {
            const row = parseFirstRow({
                captureTimeKind,
                capturedAt: '2027-03-02T19:00:00.000Z',
                utcOffsetMinutes: 330,
            })

            expect(row?.taken_at).toBe(expected)
        },
    )

    it('marks a mocked fix', () => {
        const row = parseFirstRow({
            location: buildLocation({ isMocked: true }),
        })

        expect(row?.location_simulated).toBe('true')
    })

    it('leaves every column of a hidden location empty', () => {
        const row = parseFirstRow({
            address: 'Bridge Street',
            stampSettings: buildStampSettings({ showLocation: false }),
        })

        expect(row).toMatchObject({
            latitude: '',
            longitude: '',
            accuracy_m: '',
            altitude_msl_m: '',
            altitude_hae_m: '',
            address: '',
        })
    })
})
