import { computeBearing, type CompassReading } from './bearing'
import { RADIANS_PER_DEGREE } from './number'
import type { Vector3 } from './vectors'

interface Attitude {
    /** Magnetic direction of the back camera. */
    readonly yaw: number
    /** Elevation of the back camera above the horizon. */
    readonly pitch?: number
    /** Rotation about the optical axis; 0 is portrait. */
    readonly roll?: number
}

function rotatePair(a: number, b: number, degrees: number): [number, number] {
    const cosine = Math.cos(degrees * RADIANS_PER_DEGREE)
    const sine = Math.sin(degrees * RADIANS_PER_DEGREE)
    return [a * cosine + b * sine, b * cosine - a * sine]
}

function convertToDeviceAxes(
    north: number,
    up: number,
    { yaw, pitch = 0, roll = 0 }: Attitude,
): Vector3 {
    const [levelForward, right] = rotatePair(north, 0, yaw)
    const [forward, top] = rotatePair(levelForward, up, pitch)
    const [x, y] = rotatePair(right, top, roll)
    return { x, y, z: -forward }
}

function buildReading(
    attitude: Attitude,
    overrides: Partial<CompassReading> = {},
): CompassReading {
    return {
        up: convertToDeviceAxes(0, 1, attitude),
        magneticField: convertToDeviceAxes(20, -44, attitude),
        declinationDegrees: null,
        isCalibrated: true,
        ...overrides,
    }
}

describe('computeBearing', () => {
    it.each([
        ['portrait', { x: 0, y: 0.866, z: -0.5 }, { x: -20, y: -38.1, z: 22 }],
        ['landscape', { x: 0.866, y: 0, z: -0.5 }, { x: -38.1, y: 20, z: 22 }],
    ])(
        'reads 90 facing east and tilted up 30 degrees in %s',
        (_orientation, up, magneticField) => {
            const reading = {
                up,
                magneticField,
                declinationDegrees: null,
                isCalibrated: true,
            }

            expect(computeBearing(reading, 'back')?.degrees).toBe(90)
        },
    )

    it.each([0, 37, 90, 180, 270])(
        'is independent of a roll of %d degrees',
        (roll) => {
            const reading = buildReading({ yaw: 215, pitch: -40, roll })

            expect(computeBearing(reading, 'back')?.degrees).toBe(215)
        },
    )

    it('reads the opposite direction for the front camera', () => {
        const reading = buildReading({ yaw: 90, pitch: 30 })

        expect(computeBearing(reading, 'front')?.degrees).toBe(270)
    })

    it.each([
        [90, null, { degrees: 90, reference: 'magnetic' }],
        [90, 0, { degrees: 90, reference: 'true' }],
        [355, 12, { degrees: 7, reference: 'true' }],
        [5, -12, { degrees: 353, reference: 'true' }],
    ])(
        'converts magnetic %d with declination %s to %j',
        (yaw, declinationDegrees, expected) => {
            const reading = buildReading({ yaw }, { declinationDegrees })

            expect(computeBearing(reading, 'back')).toEqual(expected)
        },
    )

    it('rounds 359.7 to 0', () => {
        expect(
            computeBearing(buildReading({ yaw: 359.7 }), 'back')?.degrees,
        ).toBe(0)
    })

    it.each([69, -69])('accepts a pitch of %d degrees', (pitch) => {
        expect(
            computeBearing(buildReading({ yaw: 90, pitch }), 'back')?.degrees,
        ).toBe(90)
    })

    it.each([71, -71, -90])(
        'returns null at a pitch of %d degrees',
        (pitch) => {
            expect(
                computeBearing(buildReading({ yaw: 90, pitch }), 'back'),
            ).toBeNull()
        },
    )

    it.each([
        ['an uncalibrated compass', { isCalibrated: false }],
        ['a field under 20 µT', { magneticField: { x: -19, y: 0, z: 0 } }],
        ['a field over 70 µT', { magneticField: { x: -71, y: 0, z: 0 } }],
        ['a vertical field', { magneticField: { x: -1, y: -56, z: 0 } }],
        ['a NaN gravity vector', { up: { x: NaN, y: NaN, z: NaN } }],
    ])('returns null for %s', (_condition, overrides) => {
        expect(
            computeBearing(buildReading({ yaw: 90 }, overrides), 'back'),
        ).toBeNull()
    })
})
