import fc from 'fast-check'
import { PROPERTY_SEED } from '../../../test/propertyTests'
import { normalizeLineBreaks, wrapText } from './textMetrics'

const FONT = { fontSize: 10 }

describe('wrapText', () => {
    it('breaks between words and at line breaks', () => {
        expect(wrapText('one two three\nfour', 50, FONT)).toEqual([
            'one two ',
            'three\n',
            'four',
        ])
    })

    it('breaks an overlong word between graphemes', () => {
        expect(wrapText('किकिकि', 12, FONT)).toEqual(['कि', 'कि', 'कि'])
    })

    it('loses no character', () => {
        const textArbitrary = fc.string({
            unit: fc.oneof(
                fc.constantFrom(' ', '\n'),
                fc.string({ unit: 'grapheme' }),
            ),
        })

        fc.assert(
            fc.property(
                textArbitrary,
                fc.integer({ min: 1, max: 200 }),
                (text, width) => {
                    expect(wrapText(text, width, FONT).join('')).toBe(text)
                },
            ),
            { seed: PROPERTY_SEED },
        )
    })
})

describe('normalizeLineBreaks', () => {
    it('keeps at most one empty line between paragraphs', () => {
        expect(normalizeLineBreaks('\na\r\n \n\n\nb\u2028c\n\n')).toBe(
            'a\n\nb\nc',
        )
    })
})
