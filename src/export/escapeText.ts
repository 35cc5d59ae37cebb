import { escape } from 'html-escaper'

/** The complement of XML 1.0's `Char` production. One such character makes a document unparsable. */
const INVALID_CHARACTER_PATTERN =
    /[^\t\n\r -\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]/gu

/** Escapes `text` for element content and quoted attributes in HTML and XML. */
export function escapeText(text: string): string {
    return escape(text.replace(INVALID_CHARACTER_PATTERN, ' '))
}
