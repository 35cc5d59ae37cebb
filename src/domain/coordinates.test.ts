import fc from 'fast-check'
import { toPoint } from 'mgrs'
import { readFileSync } from 'node:fs'
import { createRangeArbitrary, PROPERTY_SEED } from '../../test/propertyTests'
import { formatCoordinates } from './coordinates'
import { getDistanceM } from './distance'
import { COORDINATE_FORMATS } from './stampSettings'

const REFERENCE_CASES = readFileSync('test/data/coordinates.tsv', 'utf8')
    .split(/\r?\n/)
    .filter((line) => line !== '' && !line.startsWith('#'))
    .map((line) => {
        const [lat, lon, dms, utm, mgrs] = line.split('\t')
        return { lat: Number(lat), lon: Number(lon), dms, utm, mgrs }
    })
const GRID_CASES = REFERENCE_CASES.filter(({ utm }) => utm !== undefined)

const PROPERTY_OPTIONS = { seed: PROPERTY_SEED, numRuns: 1000 }

const coordinatesArbitrary = fc.record({
    lat: createRangeArbitrary(-90, 90),
    lon: createRangeArbitrary(-180, 180),
})
const gridCoordinatesArbitrary = coordinatesArbitrary.filter(
    ({ lat }) => lat >= -80 && lat < 84,
)

describe('formatCoordinates', () => {
    it.each([
        [51.5007, -0.1246, '51.500700, -0.124600'],
        [-33.8568, 151.2153, '-33.856800, 151.215300'],
        [-0.0000001, -0, '0.000000, 0.000000'],
    ])('formats %d, %d in decimal degrees as %s', (lat, lon, expected) => {
        expect(formatCoordinates({ lat, lon }, 'decimal')).toBe(expected)
    })

    it.each([
        [12.1, `12°06'00.00"N 0°00'00.00"E`],
        [12.9999999, `13°00'00.00"N 0°00'00.00"E`],
    ])('rounds latitude %d before it splits it into DMS', (lat, expected) => {
        expect(formatCoordinates({ lat, lon: 0 }, 'dms')).toBe(expected)
    })

    it.each(REFERENCE_CASES)(
        'formats $lat, $lon in DMS',
        ({ lat, lon, dms }) => {
            expect(formatCoordinates({ lat, lon }, 'dms')).toBe(dms)
        },
    )

    it.each(GRID_CASES)('formats $lat, $lon in UTM', ({ lat, lon, utm }) => {
        expect(formatCoordinates({ lat, lon }, 'utm')).toBe(utm)
    })

    it.each(GRID_CASES)('formats $lat, $lon in MGRS', ({ lat, lon, mgrs }) => {
        expect(formatCoordinates({ lat, lon }, 'mgrs')).toBe(mgrs)
    })

    it.each([
        ['utm', 84, '84.000000, 10.000000'],
        ['mgrs', 90, '90.000000, 10.000000'],
        ['mgrs', -80.000001, '-80.000001, 10.000000'],
    ] as const)(
        'falls back from %s to decimal degrees at latitude %d',
        (format, lat, expected) => {
            expect(formatCoordinates({ lat, lon: 10 }, format)).toBe(expected)
        },
    )

    it.each([
        [91, 0],
        [0, -181],
        [NaN, 0],
    ])('rejects %d, %d', (lat, lon) => {
        expect(() => formatCoordinates({ lat, lon }, 'decimal')).toThrow(
            `lat must be in [-90, 90] and lon in [-180, 180], received ${lat}, ${lon}`,
        )
    })

    it.each(COORDINATE_FORMATS)(
        'never produces NaN, an exponent, negative zero or 60 seconds in %s',
        (format) => {
            fc.assert(
                fc.property(coordinatesArbitrary, (coordinates) => {
                    expect(formatCoordinates(coordinates, format)).not.toMatch(
                        /NaN|e|-0\.0{6}|60'|60\.00"/,
                    )
                }),
                PROPERTY_OPTIONS,
            )
        },
    )

    it('produces an MGRS reference that decodes to within 2 m of the input', () => {
        fc.assert(
            fc.property(gridCoordinatesArbitrary, (coordinates) => {
                const [lon, lat] = toPoint(
                    formatCoordinates(coordinates, 'mgrs'),
                )

                expect(getDistanceM(coordinates, { lat, lon })).toBeLessThan(2)
            }),
            PROPERTY_OPTIONS,
        )
    })

    it('produces a two-digit zone, a six-digit easting and a northing below 10,000 km in UTM', () => {
        fc.assert(
            fc.property(gridCoordinatesArbitrary, (coordinates) => {
                expect(formatCoordinates(coordinates, 'utm')).toMatch(
                    /^\d\d[C-X] \d{6}E \d{1,7}N$/,
                )
            }),
            PROPERTY_OPTIONS,
        )
    })
})
