import { countGraphemes } from 'unicode-segmenter/grapheme'

export { countGraphemes }

export function exceedsGraphemeLimit(
    text: string,
    maxGraphemeCount: number,
): boolean {
    return countGraphemes(text) > maxGraphemeCount
}

/** Throws a `RangeError` that names `parameterName` unless the grapheme count of `text` is in the inclusive range. */
export function assertGraphemeCount(
    parameterName: string,
    text: string,
    [minCount, maxCount]: readonly [number, number],
): void {
    const graphemeCount = countGraphemes(text)
    if (graphemeCount < minCount || graphemeCount > maxCount) {
        throw new RangeError(
            `${parameterName} must have ${minCount} to ${maxCount} graphemes, received ${graphemeCount}`,
        )
    }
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
