import type { TextDirection } from '../domain/languages'
import { joinParts } from '../domain/text'

const MAX_NOTE_LINE_COUNT = 3
const MAX_SHORT_TEXT_LENGTH = 40

const LETTER_PATTERN = /\p{L}/u
const RIGHT_TO_LEFT_PATTERN = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/
const CLOCK_DIGITS_PATTERN = /\d[\d:.]{2,6}\d/

/** The direction of the first letter of `text`, which is how Android chooses a paragraph's direction. */
export function detectTextDirection(text: string): TextDirection {
    const firstLetter = LETTER_PATTERN.exec(text)?.[0] ?? ''
    return RIGHT_TO_LEFT_PATTERN.test(firstLetter) ? 'rtl' : 'ltr'
}

/** True for text of about one line, which can be set as a heading. */
export function isShortText(text: string): boolean {
    return text.length <= MAX_SHORT_TEXT_LENGTH && !text.includes('\n')
}

/** Drops blank lines. A note can have 100 lines, so more than three are joined with slashes. */
function limitLineBreaks(note: string): string {
    const lines = note
        .split(/[\n\v\f\r\u0085\u2028\u2029]/)
        .map((line) => line.replace(/\s+/g, ' ').trim())
        .filter(Boolean)
    return lines.join(lines.length > MAX_NOTE_LINE_COUNT ? ' / ' : '\n')
}

/** One paragraph per note, except that short notes of the same direction share one. */
export function getNoteParagraphs(notes: readonly string[]): string[] {
    const paragraphs = notes.map(limitLineBreaks)
    const joinedNotes = joinParts(paragraphs)
    const directions = new Set(paragraphs.map(detectTextDirection))
    return directions.size === 1 && isShortText(joinedNotes)
        ? [joinedNotes]
        : paragraphs
}

/** Splits after the second comma, or after the first when the heading would otherwise be long. */
export function splitAddress(address: string): {
    readonly heading: string
    readonly remainder: string
} {
    const parts = address.split(', ')
    const headingPartCount = isShortText(parts.slice(0, 2).join(', ')) ? 2 : 1
    return {
        heading: parts.slice(0, headingPartCount).join(', '),
        remainder: parts.slice(headingPartCount).join(', '),
    }
}

/** Splits `2:32 pm` into `2:32` and `pm`. `dayPeriod` is empty for a 24-hour time. */
export function splitTime(time: string): {
    readonly digits: string
    readonly dayPeriod: string
} {
    const digits = CLOCK_DIGITS_PATTERN.exec(time)?.[0] ?? time
    return { digits, dayPeriod: time.replace(digits, '').trim() }
}
