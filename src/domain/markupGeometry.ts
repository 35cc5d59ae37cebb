import {
    LABEL_METRICS,
    MARKUP_STROKE_WIDTH,
    type Point,
    type StrokeShape,
    type TextShape,
} from './markup'
import type { PixelSize } from './photo'
import { countGraphemes } from './text'

export interface Bounds {
    readonly left: number
    readonly top: number
    readonly width: number
    readonly height: number
}

const ELLIPSE_SEGMENT_COUNT = 120
const ARROWHEAD_LENGTH = 5 * MARKUP_STROKE_WIDTH
const ARROWHEAD_ANGLE_RADIANS = Math.PI / 6
/** A multiple of the font size. */
const AVERAGE_GRAPHEME_WIDTH = 0.6

export function getShortSide({ width, height }: PixelSize): number {
    return Math.min(width, height)
}

export function convertToPixels(point: Point, size: PixelSize): Point {
    return { x: point.x * size.width, y: point.y * size.height }
}

export function getPointDistance(first: Point, second: Point): number {
    return Math.hypot(second.x - first.x, second.y - first.y)
}

export function getBounds(points: readonly Point[]): Bounds {
    const xValues = points.map((point) => point.x)
    const yValues = points.map((point) => point.y)
    const left = Math.min(...xValues)
    const top = Math.min(...yValues)
    return {
        left,
        top,
        width: Math.max(...xValues) - left,
        height: Math.max(...yValues) - top,
    }
}

/** The approximate box of a label in pixels of `size`, for touch handling. The exact box depends on the font. */
export function estimateLabelBounds(shape: TextShape, size: PixelSize): Bounds {
    const { lineHeight, paddingX, paddingY } = LABEL_METRICS
    const fontSize = shape.fontSize * getShortSide(size)
    const unwrappedWidth =
        fontSize *
        (countGraphemes(shape.text) * AVERAGE_GRAPHEME_WIDTH + 2 * paddingX)
    const lineCount = Math.ceil(unwrappedWidth / size.width)
    const width = Math.min(unwrappedWidth, size.width)
    const height = fontSize * (lineCount * lineHeight + 2 * paddingY)
    return {
        left: shape.position.x * (size.width - width),
        top: shape.position.y * (size.height - height),
        width,
        height,
    }
}

function interpolatePoint(start: Point, end: Point, fraction: number): Point {
    return {
        x: start.x + (end.x - start.x) * fraction,
        y: start.y + (end.y - start.y) * fraction,
    }
}

/** One pass of Chaikin's corner cutting. Touch samples are far enough apart to show as corners at full resolution. */
function smoothPolyline(points: readonly Point[]): Point[] {
    const smoothedPoints = points.flatMap((end, index) => {
        const start = points[index - 1]
        return start
            ? [
                  interpolatePoint(start, end, 0.25),
                  interpolatePoint(start, end, 0.75),
              ]
            : [end]
    })
    return [...smoothedPoints, ...points.slice(-1)]
}

function traceArrow(start: Point, end: Point, shortSide: number): Point[] {
    const tailAngle = Math.atan2(start.y - end.y, start.x - end.x)
    const headLength = Math.min(
        ARROWHEAD_LENGTH * shortSide,
        getPointDistance(start, end) / 2,
    )
    const getHeadPoint = (angleOffset: number): Point => ({
        x: end.x + headLength * Math.cos(tailAngle + angleOffset),
        y: end.y + headLength * Math.sin(tailAngle + angleOffset),
    })
    return [
        start,
        end,
        getHeadPoint(ARROWHEAD_ANGLE_RADIANS),
        end,
        getHeadPoint(-ARROWHEAD_ANGLE_RADIANS),
    ]
}

function traceEllipse({ left, top, width, height }: Bounds): Point[] {
    return Array.from({ length: ELLIPSE_SEGMENT_COUNT + 1 }, (_, index) => {
        const angle = (2 * Math.PI * index) / ELLIPSE_SEGMENT_COUNT
        return {
            x: left + (width * (1 + Math.cos(angle))) / 2,
            y: top + (height * (1 + Math.sin(angle))) / 2,
        }
    })
}

/** The center line of `shape` as one polyline, in pixels of `size`. */
export function traceShape(shape: StrokeShape, size: PixelSize): Point[] {
    if (shape.type === 'freehand') {
        return smoothPolyline(
            shape.points.map((point) => convertToPixels(point, size)),
        )
    }
    const start = convertToPixels(shape.start, size)
    const end = convertToPixels(shape.end, size)
    return shape.type === 'arrow'
        ? traceArrow(start, end, getShortSide(size))
        : traceEllipse(getBounds([start, end]))
}

/** Inserts points so that no segment is longer than `maxSegmentLength`. */
export function subdividePolyline(
    points: readonly Point[],
    maxSegmentLength: number,
): Point[] {
    return points.flatMap((end, index) => {
        const start = points[index - 1] ?? end
        const segmentCount = Math.max(
            1,
            Math.ceil(getPointDistance(start, end) / maxSegmentLength),
        )
        return Array.from({ length: segmentCount }, (_, segmentIndex) =>
            interpolatePoint(start, end, (segmentIndex + 1) / segmentCount),
        )
    })
}

/** Splits a polyline into connected parts of at most `maxPartLength`, which also bounds each part's box. */
export function splitPolyline(
    points: readonly Point[],
    maxPartLength: number,
): Point[][] {
    let part: Point[] = []
    let partLength = 0
    const parts = [part]
    for (const point of subdividePolyline(points, maxPartLength)) {
        const previousPoint = part.at(-1) ?? point
        const segmentLength = getPointDistance(previousPoint, point)
        if (partLength > 0 && partLength + segmentLength > maxPartLength) {
            part = [previousPoint]
            partLength = 0
            parts.push(part)
        }
        part.push(point)
        partLength += segmentLength
    }
    return parts
}
