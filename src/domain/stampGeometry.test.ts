import {
    getUprightSize,
    isPointOnPanel,
    translateLayout,
    type StampGeometry,
} from './stampGeometry'

const CENTERED_LAYOUT = { x: 0.5, y: 0.5, scale: 1 }
const BOTTOM_LEFT_LAYOUT = { x: 0, y: 1, scale: 1 }

function buildGeometry(
    rotation: StampGeometry['rotation'],
    panelWidth = 200,
): StampGeometry {
    return {
        previewSize: { width: 300, height: 400 },
        panelSize: { width: panelWidth, height: 100 },
        rotation,
    }
}

describe('getUprightSize', () => {
    it.each([
        [0, { width: 300, height: 400 }],
        [90, { width: 400, height: 300 }],
        [180, { width: 300, height: 400 }],
        [270, { width: 400, height: 300 }],
    ] as const)('at %d degrees is %j', (rotation, expected) => {
        expect(getUprightSize(buildGeometry(rotation))).toEqual(expected)
    })
})

describe('translateLayout', () => {
    it.each([
        [0, 0.5, 0.25],
        [90, 0.125, 0.5],
        [180, 0.5, 0.75],
        [270, 0.875, 0.5],
    ] as const)(
        'maps an upward drag at %d degrees to x=%d, y=%d',
        (rotation, x, y) => {
            const layout = translateLayout(
                CENTERED_LAYOUT,
                { x: 0, y: -75 },
                buildGeometry(rotation),
            )

            expect(layout).toEqual({ x, y, scale: 1 })
        },
    )

    it('keeps x for a full-width panel', () => {
        const layout = translateLayout(
            CENTERED_LAYOUT,
            { x: 80, y: 0 },
            buildGeometry(0, 300),
        )

        expect(layout.x).toBe(0.5)
    })
})

describe('isPointOnPanel', () => {
    it.each([
        [0, 10, 390, true],
        [0, 290, 390, false],
        [0, 10, 10, false],
        [90, 10, 10, true],
        [90, 10, 390, false],
        [180, 290, 10, true],
        [270, 290, 390, true],
    ] as const)(
        'at %d degrees for (%d, %d) is %s',
        (rotation, x, y, expected) => {
            expect(
                isPointOnPanel(
                    { x, y },
                    BOTTOM_LEFT_LAYOUT,
                    buildGeometry(rotation),
                ),
            ).toBe(expected)
        },
    )
})
