import type { MarkupShape } from './markup'
import { createTappedShape, findShapeIndex } from './markupDrawing'

const SIZE = { width: 600, height: 300 }

describe('createTappedShape', () => {
    it('points an arrow at the tap from the side of the center', () => {
        expect(
            createTappedShape(
                { type: 'arrow', color: 'red' },
                { x: 0, y: 1 },
                SIZE,
            ),
        ).toMatchObject({ start: { x: 0.075, y: 0.85 }, end: { x: 0, y: 1 } })
    })

    it('keeps a circle round and inside the photo at a corner', () => {
        expect(
            createTappedShape(
                { type: 'circle', color: 'red' },
                { x: 0, y: 0 },
                SIZE,
            ),
        ).toMatchObject({ start: { x: 0, y: 0 }, end: { x: 0.15, y: 0.3 } })
    })
})

describe('findShapeIndex', () => {
    const shapes: MarkupShape[] = [
        {
            type: 'arrow',
            color: 'red',
            start: { x: 0.2, y: 0.5 },
            end: { x: 0.4, y: 0.5 },
        },
        {
            type: 'circle',
            color: 'red',
            start: { x: 0.1, y: 0.1 },
            end: { x: 0.5, y: 0.9 },
        },
        {
            type: 'text',
            color: 'red',
            position: { x: 1, y: 0 },
            fontSize: 0.05,
            text: 'Hairline crack',
        },
    ]

    it.each([
        ['on an arrow beneath a circle', { x: 0.3, y: 0.52 }, 0],
        ['inside a circle', { x: 0.3, y: 0.3 }, 1],
        ['on a label', { x: 0.85, y: 0.04 }, 2],
        ['away from every shape', { x: 0.8, y: 0.8 }, null],
    ])('resolves a point %s', (_description, point, expectedIndex) => {
        expect(findShapeIndex(shapes, point, SIZE)).toBe(expectedIndex)
    })
})
