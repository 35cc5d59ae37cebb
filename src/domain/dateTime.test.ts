import {
    formatDate,
    formatIsoOffset,
    formatTime,
    formatUtcOffset,
    getLocalDateTime,
} from './dateTime'

describe('getLocalDateTime', () => {
    it.each([
        [330, { date: '2027-03-03', time: '00:30:00' }],
        [0, { date: '2027-03-02', time: '19:00:00' }],
        [-210, { date: '2027-03-02', time: '15:30:00' }],
    ])('applies an offset of %i minutes', (utcOffsetMinutes, expected) => {
        expect(
            getLocalDateTime('2027-03-02T19:00:00.000Z', utcOffsetMinutes),
        ).toEqual(expected)
    })
})

describe('formatDate', () => {
    it.each([
        ['en', '3 March 2027'],
        ['de', '3. März 2027'],
        ['zh', '2027年3月3日'],
    ] as const)('writes the date in %s', (language, expected) => {
        expect(formatDate('2027-03-03', language, 'long')).toBe(expected)
    })

    it('uses the Gregorian calendar and ASCII digits in Arabic', () => {
        expect(formatDate('2027-03-03', 'ar', 'long')).toBe('3 مارس 2027')
    })
})

describe('formatTime', () => {
    it.each([
        ['00:30:07', 'h23', 'minutes', /^00:30$/],
        ['14:32:07', 'h23', 'seconds', /^14:32:07$/],
        ['00:30:07', 'h12', 'minutes', /^12:30\sam$/],
        ['12:05:07', 'h12', 'seconds', /^12:05:07\spm$/],
    ] as const)(
        'formats %s with %s to %s',
        (time, hourCycle, precision, expected) => {
            expect(
                formatTime(time, { language: 'en', hourCycle }, precision),
            ).toMatch(expected)
        },
    )
})

describe('offset formats', () => {
    it.each([
        [0, 'UTC+0'],
        [330, 'UTC+5:30'],
        [-180, 'UTC-3'],
        [-570, 'UTC-9:30'],
        [600, 'UTC+10'],
    ])('formatUtcOffset(%i) is %s', (utcOffsetMinutes, expected) => {
        expect(formatUtcOffset(utcOffsetMinutes)).toBe(expected)
    })

    it.each([
        [0, '+00:00'],
        [345, '+05:45'],
        [-210, '-03:30'],
    ])('formatIsoOffset(%i) is %s', (utcOffsetMinutes, expected) => {
        expect(formatIsoOffset(utcOffsetMinutes)).toBe(expected)
    })
})
