import type { MarkupShape, Point } from './markup'
import {
    convertToPixels,
    estimateLabelBounds,
    getBounds,
    type Bounds,
} from './markupGeometry'
import { clampNumber } from './number'
import type { PixelSize } from './photo'

const MIN_FONT_SIZE = 0.03
const MAX_FONT_SIZE = 0.08
/** A fraction of the photo's width or height. */
const MIN_SHAPE_EXTENT = 0.04
/** Bounds the drag gain of a label that is almost as wide as the photo. */
const MIN_LABEL_FREE_FRACTION = 0.2

export function clampPoint({ x, y }: Point): Point {
    return { x: clampNumber(x, 0, 1), y: clampNumber(y, 0, 1) }
}

function mapPoints(
    shape: MarkupShape,
    mapPoint: (point: Point) => Point,
): MarkupShape {
    if (shape.type === 'text') {
        return { ...shape, position: mapPoint(shape.position) }
    }
    return shape.type === 'freehand'
        ? { ...shape, points: shape.points.map(mapPoint) }
        : { ...shape, start: mapPoint(shape.start), end: mapPoint(shape.end) }
}

/** The box of the stored points, in fractions of the photo. */
function getShapeBounds(shape: MarkupShape): Bounds {
    if (shape.type === 'text') {
        return getBounds([shape.position])
    }
    return getBounds(
        shape.type === 'freehand' ? shape.points : [shape.start, shape.end],
    )
}

/** Translates `shape` by the least distance that brings it inside the photo. */
export function fitShapeInPhoto(shape: MarkupShape): MarkupShape {
    const { left, top, width, height } = getShapeBounds(shape)
    const offsetX = Math.max(-left, Math.min(0, 1 - left - width))
    const offsetY = Math.max(-top, Math.min(0, 1 - top - height))
    return mapPoints(shape, ({ x, y }) =>
        clampPoint({ x: x + offsetX, y: y + offsetY }),
    )
}

/** @param offset Fractions of the photo's width and height. The shape stops at the photo's edge. */
export function translateShape(
    shape: MarkupShape,
    offset: Point,
    size: PixelSize,
): MarkupShape {
    // A label's position is a fraction of the free space around it, not of the whole photo.
    const { width, height } =
        shape.type === 'text'
            ? estimateLabelBounds(shape, size)
            : { width: 0, height: 0 }
    const freeX = Math.max(1 - width / size.width, MIN_LABEL_FREE_FRACTION)
    const freeY = Math.max(1 - height / size.height, MIN_LABEL_FREE_FRACTION)
    return fitShapeInPhoto(
        mapPoints(shape, ({ x, y }) => ({
            x: x + offset.x / freeX,
            y: y + offset.y / freeY,
        })),
    )
}

/** Returns `shape` itself if the result would be larger than the photo. */
function transformAroundCenter(
    shape: MarkupShape,
    mapOffset: (offset: Point) => Point,
): MarkupShape {
    const { left, top, width, height } = getShapeBounds(shape)
    const center = { x: left + width / 2, y: top + height / 2 }
    const result = mapPoints(shape, ({ x, y }) => {
        const offset = mapOffset({ x: x - center.x, y: y - center.y })
        return { x: center.x + offset.x, y: center.y + offset.y }
    })
    const bounds = getShapeBounds(result)
    return Math.max(bounds.width, bounds.height) > 1
        ? shape
        : fitShapeInPhoto(result)
}

/** Returns `shape` itself at its smallest and largest size. */
export function scaleShape(shape: MarkupShape, factor: number): MarkupShape {
    if (shape.type === 'text') {
        const fontSize = shape.fontSize * factor
        return fontSize < MIN_FONT_SIZE || fontSize > MAX_FONT_SIZE
            ? shape
            : { ...shape, fontSize }
    }
    const { width, height } = getShapeBounds(shape)
    if (factor < 1 && Math.max(width, height) * factor < MIN_SHAPE_EXTENT) {
        return shape
    }
    return transformAroundCenter(shape, ({ x, y }) => ({
        x: x * factor,
        y: y * factor,
    }))
}

/** Circles and labels are always parallel to the photo's edges. */
export function isRotatable(shape: MarkupShape): boolean {
    return shape.type === 'arrow' || shape.type === 'freehand'
}

/** @param radians Clockwise. */
export function rotateShape(
    shape: MarkupShape,
    radians: number,
    size: PixelSize,
): MarkupShape {
    return transformAroundCenter(shape, (offset) => {
        const { x, y } = convertToPixels(offset, size)
        return {
            x: (x * Math.cos(radians) - y * Math.sin(radians)) / size.width,
            y: (x * Math.sin(radians) + y * Math.cos(radians)) / size.height,
        }
    })
}
