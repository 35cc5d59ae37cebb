import { getBounds, splitPolyline, traceShape } from './markupGeometry'

describe('traceShape', () => {
    it('inscribes a circle in its box, in pixels', () => {
        const points = traceShape(
            {
                type: 'circle',
                color: 'red',
                start: { x: 0.75, y: 0.5 },
                end: { x: 0.25, y: 0 },
            },
            { width: 4000, height: 3000 },
        )

        expect(getBounds(points)).toEqual({
            left: 1000,
            top: 0,
            width: 2000,
            height: 1500,
        })
    })

    it('draws the head of an arrow at its end', () => {
        const points = traceShape(
            {
                type: 'arrow',
                color: 'red',
                start: { x: 0, y: 0.5 },
                end: { x: 0.5, y: 0.5 },
            },
            { width: 1000, height: 1000 },
        )

        expect(
            points.map(({ x, y }) => `${Math.round(x)},${Math.round(y)}`),
        ).toEqual(['0,500', '500,500', '448,470', '500,500', '448,530'])
    })
})

describe('splitPolyline', () => {
    it('splits a long segment into parts that share their end points', () => {
        expect(
            splitPolyline(
                [
                    { x: 0, y: 0 },
                    { x: 80, y: 60 },
                ],
                50,
            ),
        ).toEqual([
            [
                { x: 0, y: 0 },
                { x: 40, y: 30 },
            ],
            [
                { x: 40, y: 30 },
                { x: 80, y: 60 },
            ],
        ])
    })

    it('keeps a dot as one part', () => {
        const dot = [
            { x: 5, y: 5 },
            { x: 5, y: 5 },
        ]

        expect(splitPolyline(dot, 50)).toEqual([dot])
    })
})
