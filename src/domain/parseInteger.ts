/** The digits 0 to 9 of each supported script. */
const DIGIT_SETS = [
    '0123456789',
    '٠١٢٣٤٥٦٧٨٩', // Arabic-Indic
    '۰۱۲۳۴۵۶۷۸۹', // Extended Arabic-Indic
    '०१२३४५६७८९', // Devanagari
    '૦૧૨૩૪૫૬૭૮૯', // Gujarati
    '௦௧௨௩௪௫௬௭௮௯', // Tamil
    '౦౧౨౩౪౫౬౭౮౯', // Telugu
    '೦೧೨೩೪೫೬೭೮೯', // Kannada
    '൦൧൨൩൪൫൬൭൮൯', // Malayalam
    '０１２３４５６７８９', // Fullwidth
    '〇一二三四五六七八九', // Han
    '零一二三四五六七八九',
]
const DIGITS = DIGIT_SETS.join('')

/** White space, zero-width characters and direction marks. */
const IGNORED_CHARACTERS = /[\s\u061c\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g

/** Parses a typed non-negative integer. Returns `null` for any other text. */
export function parseInteger(text: string): number | null {
    const digitIndexes = Array.from(
        text.replace(IGNORED_CHARACTERS, ''),
        (character) => DIGITS.indexOf(character),
    )
    if (digitIndexes.length === 0 || digitIndexes.includes(-1)) {
        return null
    }
    return digitIndexes.reduce((value, index) => value * 10 + (index % 10), 0)
}
