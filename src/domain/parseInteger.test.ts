import { parseInteger } from './parseInteger'

it.each([
    'latn',
    'arab',
    'arabext',
    'deva',
    'gujr',
    'tamldec',
    'telu',
    'knda',
    'mlym',
    'fullwide',
    'hanidec',
])('parses every digit of the numbering system %s', (numberingSystem) => {
    const text = new Intl.NumberFormat('en', {
        numberingSystem,
        useGrouping: false,
    }).format(1_234_567_890)

    expect(parseInteger(text)).toBe(1_234_567_890)
})

it.each([
    [' 30 ', 30],
    ['1 440', 1440],
    ['1\u202f440', 1440],
    ['\u200f٤٥', 45],
    ['007', 7],
    ['३0', 30],
])('parses %j as %i', (text, expected) => {
    expect(parseInteger(text)).toBe(expected)
})

it.each(['', '  ', '-5', '1.5', '1,5', '1e3', '0x10', '30 min'])(
    'returns null for %j',
    (text) => {
        expect(parseInteger(text)).toBeNull()
    },
)
