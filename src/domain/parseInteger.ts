import { convertDigitsToAscii } from './digits'

/** 0 to 9, then the other form of 0. */
const HAN_DIGITS = '〇一二三四五六七八九零'
const HAN_DIGIT_PATTERN = new RegExp(`[${HAN_DIGITS}]`, 'g')

/** White space, zero-width characters and direction marks. */
const IGNORED_CHARACTER_PATTERN =
    /[\s\u061c\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g

/** Parses a typed non-negative integer. Returns `null` for any other text. */
export function parseInteger(text: string): number | null {
    const digits = convertDigitsToAscii(text)
        .replace(HAN_DIGIT_PATTERN, (digit) =>
            String(HAN_DIGITS.indexOf(digit) % 10),
        )
        .replace(IGNORED_CHARACTER_PATTERN, '')
    return /^\d+$/.test(digits) ? Number(digits) : null
}
