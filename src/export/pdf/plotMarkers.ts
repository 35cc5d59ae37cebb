import type { Point } from './plotGeometry'
import { estimateTextWidth } from './textMetrics'

export const MARKER_HEIGHT = 19
export const MARKER_FONT = { fontSize: 9, isBold: true }
const MARKER_PADDING = 5
const MARKER_GAP = 2
const MAX_LABEL_RANGE_COUNT = 3

export interface NumberedPoint extends Point {
    readonly number: number
    readonly isMocked: boolean
}

/** One or more photos, drawn at their centroid. */
export interface Marker extends Point {
    readonly points: readonly NumberedPoint[]
    readonly label: string
    readonly width: number
}

/** `3–6, 9`. Numbers beyond `MAX_LABEL_RANGE_COUNT` ranges are counted, as in `1, 3, 5–6 +12`. */
export function formatNumberRanges(numbers: readonly number[]): string {
    const ranges: { first: number; last: number }[] = []
    let omittedCount = 0
    for (const number of [...numbers].sort((a, b) => a - b)) {
        const range = ranges.at(-1)
        if (range?.last === number - 1) {
            range.last = number
        } else if (ranges.length < MAX_LABEL_RANGE_COUNT) {
            ranges.push({ first: number, last: number })
        } else {
            omittedCount += 1
        }
    }
    const text = ranges
        .map(({ first, last }) =>
            first === last ? String(first) : `${first}–${last}`,
        )
        .join(', ')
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
