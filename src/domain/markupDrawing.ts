import type {
    MarkupColor,
    MarkupShape,
    Point,
    StrokeShape,
    TextShape,
} from './markup'
import {
    convertToPixels,
    estimateLabelBounds,
    getBounds,
    getPointDistance,
    getShortSide,
    subdividePolyline,
    traceShape,
    type Bounds,
} from './markupGeometry'
import { fitShapeInPhoto } from './markupTransforms'
import type { PixelSize } from './photo'

/** Lengths are fractions of the photo's short side. */
const DEFAULT_FONT_SIZE = 0.05
const DEFAULT_SHAPE_RADIUS = 0.15
const HIT_TOLERANCE = 0.07

interface StrokeStyle {
    readonly type: StrokeShape['type']
    readonly color: MarkupColor
}

/** A drag in fractions of the photo. `path` holds the points between `start` and `end`. */
export interface Drag {
    readonly start: Point
    readonly path: readonly Point[]
    readonly end: Point
}

export function createDraggedShape(
    { type, color }: StrokeStyle,
    { start, path, end }: Drag,
): StrokeShape {
    return type === 'freehand'
        ? { type, color, points: [start, ...path, end] }
        : { type, color, start, end }
}

/** The alternative to dragging: an arrow that points at `point`, a circle around it, or a dot. */
export function createTappedShape(
    { type, color }: StrokeStyle,
    point: Point,
    size: PixelSize,
): MarkupShape {
    const { x, y } = point
    const radius = DEFAULT_SHAPE_RADIUS * getShortSide(size)
    const radiusX = radius / size.width
    const radiusY = radius / size.height

    switch (type) {
        case 'freehand':
            return { type, color, points: [point, point] }
        case 'arrow': {
            const start = {
                x: x < 0.5 ? x + radiusX : x - radiusX,
                y: y < 0.5 ? y + radiusY : y - radiusY,
            }
            return { type, color, start, end: point }
        }
        case 'circle':
            return fitShapeInPhoto({
                type,
                color,
                start: { x: x - radiusX, y: y - radiusY },
                end: { x: x + radiusX, y: y + radiusY },
            })
    }
}

export function createTextShape(
    color: MarkupColor,
    position: Point,
): TextShape {
    return {
        type: 'text',
        color,
        position,
        fontSize: DEFAULT_FONT_SIZE,
        text: '',
    }
}

function getDistanceToBounds(
    { x, y }: Point,
    { left, top, width, height }: Bounds,
): number {
    return Math.hypot(
        Math.max(left - x, 0, x - left - width),
        Math.max(top - y, 0, y - top - height),
    )
}

/** The index of the shape nearest to `point`, or `null` if none is within touch distance. A tie selects the topmost. */
export function findShapeIndex(
    shapes: readonly MarkupShape[],
    point: Point,
    size: PixelSize,
): number | null {
    const target = convertToPixels(point, size)
    const tolerance = HIT_TOLERANCE * getShortSide(size)
    const distances = shapes.map((shape) => {
        if (shape.type === 'text') {
            return getDistanceToBounds(target, estimateLabelBounds(shape, size))
        }
        const points = subdividePolyline(traceShape(shape, size), tolerance / 4)
        const isInsideCircle =
            shape.type === 'circle' &&
            getDistanceToBounds(target, getBounds(points)) === 0
        return Math.min(
            isInsideCircle ? tolerance : Infinity,
            ...points.map((linePoint) => getPointDistance(linePoint, target)),
        )
    })
    const minDistance = Math.min(...distances)
    return minDistance <= tolerance ? distances.lastIndexOf(minDistance) : null
}
