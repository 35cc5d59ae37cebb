import type { Bearing } from './location'
import { RADIANS_PER_DEGREE } from './number'
import type { Vector3 } from './vectors'

const MAX_PITCH_DEGREES = 70
/** The Earth's field is within this range everywhere; a value outside it indicates interference. */
const MIN_FIELD_MICROTESLAS = 20
const MAX_FIELD_MICROTESLAS = 70
/** The World Magnetic Model's blackout zone, where a compass is unreliable. */
const MIN_HORIZONTAL_FIELD_MICROTESLAS = 2

export interface CompassReading {
    /** Smoothed unit vector that points away from the ground. */
    readonly up: Vector3
    /** Microteslas. */
    readonly magneticField: Vector3
    /** True heading minus magnetic heading; `null` when unknown. */
    readonly declinationDegrees: number | null
    /** False when the operating system reports a low compass accuracy. */
    readonly isCalibrated: boolean
}

function getCrossProduct(a: Vector3, b: Vector3): Vector3 {
    return {
        x: a.y * b.z - a.z * b.y,
        y: a.z * b.x - a.x * b.z,
        z: a.x * b.y - a.y * b.x,
    }
}

function getMagnitude({ x, y, z }: Vector3): number {
    return Math.hypot(x, y, z)
}

/** The direction of the optical axis in whole degrees, or `null` when it is unreliable or near vertical. */
export function computeBearing(
    { up, magneticField, declinationDegrees, isCalibrated }: CompassReading,
    facing: 'back' | 'front',
): Bearing | null {
    const east = getCrossProduct(magneticField, up)
    const north = getCrossProduct(up, east)
    const fieldStrength = getMagnitude(magneticField)
    const pitchDegrees = Math.asin(Math.abs(up.z)) / RADIANS_PER_DEGREE

    const isReliable =
        isCalibrated &&
        pitchDegrees <= MAX_PITCH_DEGREES &&
        fieldStrength >= MIN_FIELD_MICROTESLAS &&
        fieldStrength <= MAX_FIELD_MICROTESLAS &&
        getMagnitude(east) >= MIN_HORIZONTAL_FIELD_MICROTESLAS
    if (!isReliable) {
        return null
    }

    const axisZ = facing === 'back' ? -1 : 1
    const magneticDegrees =
        Math.atan2(axisZ * east.z, axisZ * north.z) / RADIANS_PER_DEGREE
    const degrees = Math.round(magneticDegrees + (declinationDegrees ?? 0))
    return {
        degrees: ((degrees % 360) + 360) % 360,
        reference: declinationDegrees === null ? 'magnetic' : 'true',
    }
}
