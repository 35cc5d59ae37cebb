import {
    buildPhoto,
    buildStampSettings,
    TEST_TIMESTAMP,
} from '../../test/builders/photos'
import { createI18n } from '../i18n/i18n'
import {
    formatAccuracy,
    formatAltitude,
    formatBearing,
    formatCaptureTime,
    formatCompassPoint,
    formatWeather,
} from './valueFormats'

const t = createI18n().getFixedT('en')

describe('formatAccuracy', () => {
    it.each([
        [4.2, 'metric', '±4 m'],
        [4, 'imperial', '±13 ft'],
        [0.02, 'metric', '±1 m'],
    ] as const)(
        'formats %d m in %s units as %s',
        (accuracyM, units, expected) => {
            expect(formatAccuracy(accuracyM, units, t)).toBe(expected)
        },
    )
})

describe('formatAltitude', () => {
    it.each([
        [22, 'msl', 'metric', '22 m MSL'],
        [22, 'hae', 'metric', '67 m HAE'],
        [22, 'msl', 'imperial', '72 ft MSL'],
        [-12, 'msl', 'metric', '-12 m MSL'],
        [-0.2, 'msl', 'metric', '0 m MSL'],
        [null, 'msl', 'metric', '—'],
        [22, 'off', 'metric', null],
    ] as const)(
        'formats MSL %s in mode %s and %s units as %s',
        (altitudeMsl, altitudeMode, units, expected) => {
            expect(
                formatAltitude(
                    { altitudeMsl, altitudeHae: 66.7 },
                    { altitudeMode, units },
                    t,
                ),
            ).toBe(expected)
        },
    )
})

describe('formatBearing', () => {
    it.each([
        [90, 'true', '090° E true'],
        [224.6, 'magnetic', '225° SW magnetic'],
        [359.7, 'true', '000° N true'],
    ] as const)('formats %d° %s as %s', (degrees, reference, expected) => {
        expect(formatBearing({ degrees, reference }, t)).toBe(expected)
    })
})

describe('formatCompassPoint', () => {
    it.each([
        [-45, 'NW'],
        [405, 'NE'],
    ])('wraps %d° to %s', (degrees, expected) => {
        expect(formatCompassPoint(degrees, t)).toBe(expected)
    })
})

describe('formatWeather', () => {
    it.each([
        [9, 'metric', '9°C Partly cloudy · 71% · 4 m/s'],
        [9, 'imperial', '48°F Partly cloudy · 71% · 9 mph'],
        [-0.3, 'metric', '0°C Partly cloudy · 71% · 4 m/s'],
    ] as const)('formats %d°C in %s units as %s', (tempC, units, expected) => {
        const weather = {
            tempC,
            condition: 'partly_cloudy',
            humidityPct: 71,
            windMs: 4,
            fetchedAt: TEST_TIMESTAMP,
        } as const

        expect(formatWeather(weather, units, t)).toBe(expected)
    })
})

describe('formatCaptureTime', () => {
    it.each([
        ['zoned', 'Wed, 3 Mar 2027 · 00:30 UTC+5:30'],
        ['local', 'Wed, 3 Mar 2027 · 00:30'],
        ['unknown', null],
    ] as const)(
        'formats a time of kind %s as %s',
        (captureTimeKind, expected) => {
            const photo = buildPhoto({
                capturedAt: '2027-03-02T19:00:00.000Z',
                utcOffsetMinutes: 330,
                captureTimeKind,
            })

            expect(formatCaptureTime(photo, buildStampSettings())).toBe(
                expected,
            )
        },
    )
})
