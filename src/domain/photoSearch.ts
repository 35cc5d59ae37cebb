import type { Photo } from './photo'
import { memoizeByIdentity } from './memoize'
import type { PhotoDay } from './photoLibrary'

/** The number of records after which `indexNextDays` returns. */
const INDEX_BATCH_SIZE = 1000

const NON_ASCII_PATTERN = /[\u0080-\uffff]/
/** Latin, Greek and Cyrillic accents. The breve of Cyrillic й is kept, because й is a separate letter. */
const ACCENT_PATTERN = /(?<!и)\u0306|[\u0300-\u0305\u0307-\u036f]/g
/** Arabic vowel marks, tatweel, joiners and direction marks. Indic vowel signs are spelling and are kept. */
const OPTIONAL_CHARACTER_PATTERN =
    /[\u064b-\u065f]|\u0670|\u0640|[\u200c-\u200f]/g

/** Characters without a Unicode decomposition, and the smart quotes that iOS inserts. */
const REPLACEMENTS: Readonly<Record<string, string>> = {
    ß: 'ss',
    æ: 'ae',
    œ: 'oe',
    ø: 'o',
    ł: 'l',
    đ: 'd',
    ı: 'i',
    ς: 'σ',
    '‘': "'",
    '’': "'",
    '“': '"',
    '”': '"',
}
const REPLACED_CHARACTER_PATTERN = new RegExp(
    `[${Object.keys(REPLACEMENTS).join('')}]`,
    'g',
)

export function normalizeSearchText(text: string): string {
    if (!NON_ASCII_PATTERN.test(text)) {
        return text.toLowerCase()
    }
    return text
        .normalize('NFKD')
        .toLowerCase()
        .replace(ACCENT_PATTERN, '')
        .replace(OPTIONAL_CHARACTER_PATTERN, '')
        .replace(
            REPLACED_CHARACTER_PATTERN,
            (character) => REPLACEMENTS[character] ?? character,
        )
        .normalize('NFC')
}

function getSearchText(photo: Photo): string {
    const { permanentNote, dynamicNote, address, projectName, fileName } = photo
    return normalizeSearchText(
        [
            permanentNote,
            dynamicNote,
            address,
            projectName,
            `${fileName}.jpg`,
        ].join(' '),
    )
}

/** `dayText` rejects a day without a match in one string search. */
const getDayIndex = memoizeByIdentity((day: PhotoDay) => {
    const entries = day.photos.map((photo) => ({
        photo,
        text: getSearchText(photo),
    }))
    return { entries, dayText: entries.map(({ text }) => text).join(' ') }
})

/** Indexes one batch of days from `startIndex` and returns the index of the first day after the batch. */
export function indexNextDays(
    days: readonly PhotoDay[],
    startIndex: number,
): number {
    let endIndex = startIndex
    let photoCount = 0
    for (const day of days.slice(startIndex)) {
        photoCount += getDayIndex(day).entries.length
        endIndex += 1
        if (photoCount >= INDEX_BATCH_SIZE) {
            break
        }
    }
    return endIndex
}

export function parseSearchTerms(query: string): string[] {
    return normalizeSearchText(query).split(/\s+/).filter(Boolean)
}

/** The photos whose notes, address, project and file name together contain each of `terms`. */
export function searchPhotoDay(
    day: PhotoDay,
    terms: readonly string[],
): readonly Photo[] {
    if (terms.length === 0) {
        return day.photos
    }
    const { entries, dayText } = getDayIndex(day)
    if (!terms.every((term) => dayText.includes(term))) {
        return []
    }
    let matches = entries
    for (const term of terms) {
        matches = matches.filter(({ text }) => text.includes(term))
    }
    return matches.map(({ photo }) => photo)
}
