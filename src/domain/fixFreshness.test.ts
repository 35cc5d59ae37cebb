import { buildFix } from '../../test/builders/fixes'
import { acceptFix, isFixFresh } from './fixFreshness'

function buildTimedFix(timestampMs: number, receivedAtMs: number) {
    return buildFix({ timestampMs, receivedAtMs })
}

describe('isFixFresh', () => {
    it.each([
        [30_000, true],
        [30_001, false],
        [-30_001, false],
    ])('at an age of %d ms is %s', (ageMs, expected) => {
        expect(
            isFixFresh(buildTimedFix(100_000, 100_000), 100_000 + ageMs),
        ).toBe(expected)
    })
})

describe('acceptFix', () => {
    it('ages the first fix of a watch by its own timestamp', () => {
        const fix = acceptFix(null, buildTimedFix(0, 60_000))

        expect(isFixFresh(fix, 60_000)).toBe(false)
    })

    it('never makes a repeated timestamp fresh again', () => {
        const first = acceptFix(null, buildTimedFix(0, 0))

        const repeated = acceptFix(first, buildTimedFix(0, 40_000))

        expect(isFixFresh(repeated, 40_000)).toBe(false)
    })

    it('ages a later fix from its arrival, even if the receiver clock differs', () => {
        const first = acceptFix(null, buildTimedFix(0, 3_600_000))

        const second = acceptFix(first, buildTimedFix(1000, 3_601_000))

        expect(isFixFresh(second, 3_601_000)).toBe(true)
    })
})
