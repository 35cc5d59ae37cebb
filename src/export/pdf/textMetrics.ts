import { splitGraphemes } from 'unicode-segmenter/grapheme'

/**
 * Advance widths in em; the first matching pattern applies. Android prints with JavaScript disabled, so text
 * cannot be measured. Each value is about the maximum of its class in Noto Sans, which is wider than Roboto.
 */
const CHARACTER_WIDTHS: readonly (readonly [RegExp, number])[] = [
    // Malayalam vowel signs that have a width although they are nonspacing marks.
    [/[\u0D41-\u0D44]/, 0.35],
    [/[\p{Mn}\p{Cf}\n]/u, 0],
    [/[ !'(),.:;ijl·-]/, 0.32],
    [/[Ifrt°/]/, 0.42],
    [/[MWmw@%©®ÆæŒœЖМФЫжмфшщыю]/, 0.95],
    [/[ШЩЮ]/, 1.05],
    [/[\p{Lu}&]/u, 0.8],
    [/[\d+±aceksvxyz–]/, 0.58],
    // The rest of Latin, Greek and Cyrillic.
    [/[!-\u052F]/, 0.64],
    [/[سشصض]/, 1.22],
    [/[بتثطظف]/, 1],
    [/[ئقكلنىي]/, 0.76],
    [/[\u0600-\u06FF]/, 0.6],
    // Spacing vowel signs of Devanagari and Gujarati.
    [/[\u093E-\u094C\u0ABE-\u0ACC]/, 0.32],
    [/[आऋऑओऔॐઆઋઑઓઔૐ]/, 1.06],
    [/[\p{Script=Devanagari}\p{Script=Gujarati}]/u, 0.8],
    [/[ఊఋఘఝమయహಉಊಋಝಮಯ]/, 1.45],
    [/[\p{Script=Telugu}\p{Script=Kannada}]/u, 0.95],
    // Two-part vowel signs of Tamil and Malayalam.
    [/[\u0BCA-\u0BCC\u0D48-\u0D4C]/, 2],
    [/[ஔഐ]/, 2.1],
    [/[ஆஊணஷஸஹഅആഈഊഔഘഛഝഞഢണബൺ]/, 1.75],
    [/[\p{Script=Tamil}\p{Script=Malayalam}]/u, 1.2],
    [/[\u3000-\u9FFF\uFF00-\uFFEF]/, 1.05],
    // Multi-em dashes, Arabic phrase ligatures and cuneiform.
    [/[\u2E3A\u2E3B\uFDF0-\uFDFD\u{12000}-\u{1254F}]/u, 8],
]
const DEFAULT_CHARACTER_WIDTH = 1.3
const BOLD_WIDTH_FACTOR = 1.07

/** Anything beyond Latin, Greek, Cyrillic and general punctuation. */
const TALL_SCRIPT_PATTERN = /[\u0530-\u1DFF\u2E80-\uFFFF]/

/** Lengths are in points. */
export interface Font {
    readonly fontSize: number
    readonly isBold?: boolean
}

const widthsByCharacter = new Map<string, number>()

function getCharacterWidth(character: string): number {
    let width = widthsByCharacter.get(character)
    if (width === undefined) {
        const match = CHARACTER_WIDTHS.find(([pattern]) =>
            pattern.test(character),
        )
        width = match?.[1] ?? DEFAULT_CHARACTER_WIDTH
        widthsByCharacter.set(character, width)
    }
    return width
}

export function estimateTextWidth(text: string, font: Font): number {
    let widthEm = 0
    for (const character of text) {
        widthEm += getCharacterWidth(character)
    }
    return widthEm * font.fontSize * (font.isBold ? BOLD_WIDTH_FACTOR : 1)
}

export function getLineHeight(text: string, { fontSize }: Font): number {
    return fontSize * (TALL_SCRIPT_PATTERN.test(text) ? 1.5 : 1.25)
}

function wrapParagraph(paragraph: string, width: number, font: Font): string[] {
    const lines: string[] = []
    let line = ''
    let lineWidth = 0
    const breakLineOnOverflow = (nextWidth: number): void => {
        if (line !== '' && lineWidth + nextWidth > width) {
            lines.push(line)
            line = ''
            lineWidth = 0
        }
    }

    for (const word of paragraph.match(/[^ ]+ ?| /g) ?? []) {
        const wordWidth = estimateTextWidth(word, font)
        breakLineOnOverflow(wordWidth)
        for (const segment of wordWidth > width
            ? splitGraphemes(word)
            : [word]) {
            const segmentWidth = estimateTextWidth(segment, font)
            breakLineOnOverflow(segmentWidth)
            line += segment
            lineWidth += segmentWidth
        }
    }
    return [...lines, line]
}

/** The estimated lines of `text`. Each keeps its trailing space or line break, so joining them restores `text`. */
export function wrapText(text: string, width: number, font: Font): string[] {
    const paragraphs = text.match(/[^\n]+\n?|\n/g) ?? []
    return paragraphs.flatMap((paragraph) =>
        wrapParagraph(paragraph, width, font),
    )
}

/** Trims each line, converts every line separator to `\n` and reduces consecutive empty lines to one. */
export function normalizeLineBreaks(text: string): string {
    return text
        .split(/\r\n|[\n\v\f\r\u0085\u2028\u2029]/)
        .map((line) => line.trim())
        .join('\n')
        .replace(/\n{3,}/g, '\n\n')
        .trim()
}
