import * as v from 'valibot'
import { FractionSchema } from './schemaPrimitives'

export const MARKUP_COLORS = [
    'red',
    'yellow',
    'green',
    'blue',
    'white',
    'black',
] as const

export type MarkupColor = (typeof MARKUP_COLORS)[number]

export const MAX_MARKUP_TEXT_GRAPHEMES = 80

/** A fraction of the photo's short side. */
export const MARKUP_STROKE_WIDTH = 0.012

/** Multiples of a label's font size. */
export const LABEL_METRICS = { lineHeight: 1.5, paddingX: 0.5, paddingY: 0.1 }

const ColorSchema = v.picklist(MARKUP_COLORS)

/** Fractions of the upright photo's width and height, from its top left corner. */
const PointSchema = v.object({ x: FractionSchema, y: FractionSchema })

export type Point = v.InferOutput<typeof PointSchema>

const ShapeSchema = v.variant('type', [
    /** An arrow points at `end`. A circle is the ellipse inscribed in the box from `start` to `end`. */
    v.object({
        type: v.picklist(['arrow', 'circle']),
        color: ColorSchema,
        start: PointSchema,
        end: PointSchema,
    }),
    v.object({
        type: v.literal('freehand'),
        color: ColorSchema,
        points: v.pipe(v.array(PointSchema), v.minLength(2)),
    }),
    v.object({
        type: v.literal('text'),
        color: ColorSchema,
        /** Aligns that fraction of the label with the same fraction of the photo, so the label stays inside it. */
        position: PointSchema,
        /** A fraction of the photo's short side. */
        fontSize: v.pipe(v.number(), v.gtValue(0)),
        text: v.string(),
    }),
])

export type MarkupShape = v.InferOutput<typeof ShapeSchema>
export type TextShape = Extract<MarkupShape, { type: 'text' }>
export type StrokeShape = Exclude<MarkupShape, TextShape>

/** `shapes` is in drawing order. */
export const MarkupSchema = v.object({ shapes: v.array(ShapeSchema) })

export type Markup = v.InferOutput<typeof MarkupSchema>
