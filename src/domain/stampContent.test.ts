import { buildCompletePhoto } from '../../test/builders/completePhoto'
import { buildLocation, TEST_TIMESTAMP } from '../../test/builders/photos'
import { createI18n } from '../i18n/i18n'
import type { Photo } from './photo'
import { buildStampContent } from './stampContent'

const t = createI18n().getFixedT('en')
const SCAN_EDITS: Photo['edits'] = [
    { type: 'scan', editedAt: TEST_TIMESTAMP, revision: 2 },
]

function buildContent(...parameters: Parameters<typeof buildCompletePhoto>) {
    return buildStampContent(buildCompletePhoto(...parameters), t)
}

describe('buildStampContent', () => {
    it.each([
        [{ showMap: false }, { mapImagePath: null }],
        [{ showDate: false }, { date: null }],
        [{ showTime: false }, { time: null }],
        [{ showWeather: false }, { weather: null }],
        [{ showBearing: false }, { bearing: null }],
        [{ altitudeMode: 'off' }, { altitude: null }],
        [
            { showLocation: false },
            {
                mapImagePath: null,
                address: null,
                coordinates: null,
                accuracy: null,
                weather: null,
            },
        ],
    ] as const)(
        'changes only the matching values for %o',
        (settings, expectedChanges) => {
            expect(buildContent({}, settings)).toEqual({
                ...buildContent(),
                ...expectedChanges,
            })
        },
    )

    it('formats the date and time at the stored UTC offset', () => {
        expect(
            buildContent({
                capturedAt: '2027-03-02T19:00:00.000Z',
                utcOffsetMinutes: 330,
            }),
        ).toMatchObject({
            date: 'Wed, 3 Mar 2027',
            time: {
                minutes: '00:30',
                seconds: '00:30:00',
                utcOffset: 'UTC+5:30',
            },
        })
    })

    it('uses the stored hour cycle', () => {
        expect(buildContent({}, { hourCycle: 'h12' }).time?.minutes).toMatch(
            /^2:32\spm$/,
        )
    })

    it.each([true, false])(
        'reports a missing fix only when showLocation is true: %s',
        (showLocation) => {
            expect(
                buildContent({ location: null }, { showLocation })
                    .isLocationUnavailable,
            ).toBe(showLocation)
        },
    )

    it('marks a mocked fix whose altitude is shown while its position is hidden', () => {
        const location = buildLocation({ isMocked: true })

        expect(
            buildContent({ location }, { showLocation: false })
                .isLocationMocked,
        ).toBe(true)
    })

    it('hides missing weather at capture', () => {
        expect(buildContent({ weather: null }).weather).toBeNull()
    })

    it('marks missing weather as unavailable after a scan', () => {
        expect(buildContent({ weather: null, edits: SCAN_EDITS }).weather).toBe(
            'unavailable',
        )
    })

    it('hides weather after a scan when it was off at capture', () => {
        expect(
            buildContent(
                { weather: null, edits: SCAN_EDITS },
                { showWeather: false },
            ).weather,
        ).toBeNull()
    })

    it('omits a blank note', () => {
        expect(buildContent({ permanentNote: ' \n' }).notes).toEqual(['Pump 3'])
    })
})
