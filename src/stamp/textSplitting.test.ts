import {
    detectTextDirection,
    getNoteParagraphs,
    splitAddress,
    splitTime,
} from './textSplitting'

describe('detectTextDirection', () => {
    it.each([
        ['Pump مضخة', 'ltr'],
        ['3 مضخة A', 'rtl'],
        ['משאבה', 'rtl'],
        ['विहीर', 'ltr'],
        ['-0.124600', 'ltr'],
    ])('detects %s as %s', (text, expected) => {
        expect(detectTextDirection(text)).toBe(expected)
    })
})

describe('getNoteParagraphs', () => {
    it.each([
        ['returns no paragraph without notes', [], []],
        ['joins two short notes', ['Site A', 'Pump 3'], ['Site A · Pump 3']],
        [
            'separates notes of different directions',
            ['Site A', 'مضخة'],
            ['Site A', 'مضخة'],
        ],
        [
            'keeps a long note whole',
            ['Site A', 'x'.repeat(200)],
            ['Site A', 'x'.repeat(200)],
        ],
        [
            'keeps three lines and drops blank ones',
            ['a\r\n\r\nb\nc'],
            ['a\nb\nc'],
        ],
        ['joins more than three lines', ['a\nb\u2028c\nd'], ['a / b / c / d']],
    ])('%s', (_title, notes, expected) => {
        expect(getNoteParagraphs(notes)).toEqual(expected)
    })
})

describe('splitAddress', () => {
    it.each([
        [
            'Bridge Street, Westminster, London, UK',
            'Bridge Street, Westminster',
            'London, UK',
        ],
        [
            'Unit 14B Riverside Estate, 1200 Commonwealth Avenue',
            'Unit 14B Riverside Estate',
            '1200 Commonwealth Avenue',
        ],
        ['北京市东城区', '北京市东城区', ''],
    ])('splits %s', (address, heading, remainder) => {
        expect(splitAddress(address)).toEqual({ heading, remainder })
    })
})

describe('splitTime', () => {
    it.each([
        ['14:32', '14:32', ''],
        ['2:32\u202Fpm', '2:32', 'pm'],
        ['下午2:32', '2:32', '下午'],
        ['2.32 PM', '2.32', 'PM'],
    ])('splits %s', (time, digits, dayPeriod) => {
        expect(splitTime(time)).toEqual({ digits, dayPeriod })
    })
})
