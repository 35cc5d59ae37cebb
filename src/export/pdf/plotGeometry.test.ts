import { chooseScaleBar, createProjection } from './plotGeometry'

describe('createProjection', () => {
    it('puts north at the top', () => {
        const north = { lat: 51.501, lon: 0 }
        const { projectPosition } = createProjection(
            [north, { lat: 51.5, lon: 0 }],
            400,
            200,
        )

        expect(projectPosition(north).y).toBeCloseTo(-100)
    })

    it('shortens a degree of longitude by the cosine of the latitude', () => {
        const { metersPerPoint } = createProjection(
            [
                { lat: 60, lon: 0 },
                { lat: 60, lon: 0.01 },
            ],
            400,
            200,
        )

        expect(metersPerPoint * 400).toBeCloseTo(556, 0)
    })

    it('keeps positions on both sides of the antimeridian adjacent', () => {
        const west = { lat: 0, lon: 179.999 }
        const east = { lat: 0, lon: -179.999 }

        const { metersPerPoint, projectPosition } = createProjection(
            [east, west],
            400,
            200,
        )

        expect(metersPerPoint * 400).toBeCloseTo(222, 0)
        expect(projectPosition(west).x).toBeCloseTo(-200)
        expect(projectPosition(east).x).toBeCloseTo(200)
    })

    it.each([
        { lat: 51.5, lon: -0.1 },
        { lat: 90, lon: 180 },
    ])('centers the single position %j', (position) => {
        const { projectPosition } = createProjection([position], 400, 200)

        expect(projectPosition(position)).toEqual({ x: 0, y: 0 })
    })
})

describe('chooseScaleBar', () => {
    it.each([
        [0.5, 'metric', 50, 'meters', 100],
        [20, 'metric', 2, 'kilometers', 100],
        [0.3048, 'imperial', 100, 'feet', 100],
        [100, 'imperial', 5, 'miles', 80.47],
    ] as const)(
        'at %d m per point in %s units chooses %d %s',
        (metersPerPoint, units, length, unit, width) => {
            const scaleBar = chooseScaleBar(metersPerPoint, 130, units)

            expect(scaleBar).toMatchObject({ length, unit })
            expect(scaleBar.width).toBeCloseTo(width)
        },
    )
})
