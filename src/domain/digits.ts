/** The digits 0 to 9 of each supported script that has positional digits of its own. */
const DIGITS = [
    '٠١٢٣٤٥٦٧٨٩', // Arabic-Indic
    '۰۱۲۳۴۵۶۷۸۹', // Extended Arabic-Indic
    '०१२३४५६७८९', // Devanagari
    '૦૧૨૩૪૫૬૭૮૯', // Gujarati
    '௦௧௨௩௪௫௬௭௮௯', // Tamil
    '౦౧౨౩౪౫౬౭౮౯', // Telugu
    '೦೧೨೩೪೫೬೭೮೯', // Kannada
    '൦൧൨൩൪൫൬൭൮൯', // Malayalam
    '０１２３４５６７８９', // Fullwidth
].join('')

const DIGIT_PATTERN = new RegExp(`[${DIGITS}]`, 'g')

export function convertDigitsToAscii(text: string): string {
    return text.replace(DIGIT_PATTERN, (digit) =>
        String(DIGITS.indexOf(digit) % 10),
    )
}
