import { countGraphemes } from 'unicode-segmenter/grapheme'

export { countGraphemes }

export function exceedsGraphemeLimit(
    text: string,
    maxGraphemeCount: number,
): boolean {
    return countGraphemes(text) > maxGraphemeCount
}

/** Keeps coordinates and file names left to right inside right-to-left text. For display only. */
export function isolateLeftToRight(text: string): string {
    return `\u2066${text}\u2069`
}

/** Joins the parts that are present with a middle dot. */
export function joinParts(
    parts: readonly (string | null | undefined | false)[],
): string {
    return parts.filter(Boolean).join(' · ')
}
