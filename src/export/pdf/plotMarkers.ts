import { partitionItems } from '../../domain/partitionItems'
import type { Vector2 } from '../../domain/vectors'
import { estimateTextWidth } from './textMetrics'

export const MARKER_HEIGHT = 19
export const MARKER_FONT = { fontSize: 9, isBold: true }
const MARKER_PADDING = 5
const MARKER_GAP = 2
/** In characters. */
const MAX_RANGE_LIST_LENGTH = 24

interface NumberRange {
    readonly first: number
    last: number
}

interface NumberedPoint extends Vector2 {
    readonly number: number
    readonly isMocked: boolean
}

/** One or more photos, drawn at their centroid. */
export interface Marker extends Vector2 {
    readonly points: readonly NumberedPoint[]
    readonly label: string
    readonly width: number
}

function formatRange({ first, last }: NumberRange): string {
    return first === last ? String(first) : `${first}–${last}`
}

/** `3–6, 9`. Numbers that exceed `MAX_RANGE_LIST_LENGTH` are counted instead, as in `3–6, 9 +12`. */
export function formatNumberRanges(numbers: readonly number[]): string {
    const ranges: NumberRange[] = []
    for (const number of [...numbers].sort((a, b) => a - b)) {
        const range = ranges.at(-1)
        if (range?.last === number - 1) {
            range.last = number
        } else {
            ranges.push({ first: number, last: number })
        }
    }
    const [listedRanges = []] = partitionItems(ranges, {
        maxSize: MAX_RANGE_LIST_LENGTH,
        getSize: (range) => `${formatRange(range)}, `.length,
    })
    const text = listedRanges.map(formatRange).join(', ')
    const omittedCount = ranges
        .slice(listedRanges.length)
        .reduce((count, { first, last }) => count + last - first + 1, 0)
    return omittedCount > 0 ? `${text} +${omittedCount}` : text
}

function createMarker(points: readonly NumberedPoint[]): Marker {
    const label = formatNumberRanges(points.map(({ number }) => number))
    const labelWidth = estimateTextWidth(label, MARKER_FONT)
    return {
        points,
        label,
        width: Math.max(MARKER_HEIGHT, labelWidth + 2 * MARKER_PADDING),
        x: points.reduce((sum, { x }) => sum + x, 0) / points.length,
        y: points.reduce((sum, { y }) => sum + y, 0) / points.length,
    }
}

function areOverlapping(first: Marker, second: Marker): boolean {
    const minDistanceX = (first.width + second.width) / 2 + MARKER_GAP
    return (
        Math.abs(first.x - second.x) < minDistanceX &&
        Math.abs(first.y - second.y) < MARKER_HEIGHT + MARKER_GAP
    )
}

function insertMarker(markers: readonly Marker[], marker: Marker): Marker[] {
    const neighbor = markers.find((other) => areOverlapping(other, marker))
    if (!neighbor) {
        return [...markers, marker]
    }
    return insertMarker(
        markers.filter((other) => other !== neighbor),
        createMarker([...neighbor.points, ...marker.points]),
    )
}

/** Merges points until no two markers overlap. */
export function clusterPoints(points: readonly NumberedPoint[]): Marker[] {
    return points.reduce<Marker[]>(
        (markers, point) => insertMarker(markers, createMarker([point])),
        [],
    )
}
