import fc from 'fast-check'
import * as v from 'valibot'
import { PROPERTY_SEED } from '../../test/propertyTests'
import { MarkupSchema, type MarkupShape } from './markup'
import { rotateShape, scaleShape, translateShape } from './markupTransforms'

const SIZE = { width: 600, height: 300 }
const ARROW: MarkupShape = {
    type: 'arrow',
    color: 'red',
    start: { x: 0.375, y: 0.5 },
    end: { x: 0.625, y: 0.5 },
}

describe('markup transforms', () => {
    it('stops a translated shape at the edge without deforming it', () => {
        expect(translateShape(ARROW, { x: 1, y: -0.25 }, SIZE)).toMatchObject({
            start: { x: 0.75, y: 0.25 },
            end: { x: 1, y: 0.25 },
        })
    })

    it('scales around the center', () => {
        expect(scaleShape(ARROW, 2)).toMatchObject({
            start: { x: 0.25 },
            end: { x: 0.75 },
        })
    })

    it.each([0.1, 5])(
        'refuses the scale factor %d, which exceeds a size limit',
        (factor) => {
            expect(scaleShape(ARROW, factor)).toBe(ARROW)
        },
    )

    it('keeps the pixel length of a rotated shape', () => {
        expect(rotateShape(ARROW, Math.PI / 2, SIZE)).toMatchObject({
            start: { x: 0.5, y: 0.25 },
            end: { x: 0.5, y: 0.75 },
        })
    })

    it('always produces a shape that MarkupSchema accepts', () => {
        const fraction = fc.double({ min: 0, max: 1, noNaN: true })
        const amount = fc
            .integer({ min: -300, max: 300 })
            .map((value) => value / 100)
        const path = fc.array(fc.record({ x: fraction, y: fraction }), {
            minLength: 2,
        })
        const property = fc.property(path, amount, amount, (points, x, y) => {
            const shape: MarkupShape = {
                type: 'freehand',
                color: 'red',
                points,
            }
            const shapes = [
                translateShape(shape, { x, y }, SIZE),
                scaleShape(shape, Math.abs(x)),
                rotateShape(shape, y, SIZE),
            ]

            expect(v.is(MarkupSchema, { shapes })).toBe(true)
        })

        fc.assert(property, { seed: PROPERTY_SEED })
    })
})
