import { convertDigitsToAscii } from './digits'

it.each([
    ['३ मार्च, २०२७', '3 मार्च, 2027'],
    ['٠٢:٣٢ م', '02:32 م'],
    ['2027年3月3日星期三', '2027年3月3日星期三'],
])('converts %s to %s', (text, expected) => {
    expect(convertDigitsToAscii(text)).toBe(expected)
})
