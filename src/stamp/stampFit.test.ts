import { getStampFit, isLastFit } from './stampFit'

describe('getStampFit', () => {
    it.each([
        [0, { isWidened: false, isMapCompact: false, scale: 1.5 }],
        [1, { isWidened: true, isMapCompact: false, scale: 1.5 }],
        [2, { isWidened: true, isMapCompact: true, scale: 1.5 }],
        [3, { isWidened: true, isMapCompact: true, scale: 1.4 }],
        [50, { isWidened: true, isMapCompact: true, scale: 0.85 }],
    ])('after %d overflows returns %o', (overflowCount, expected) => {
        expect(getStampFit(1.5, overflowCount)).toMatchObject(expected)
    })

    it('tries the minimum scale before it lets the stamp cover the whole photo', () => {
        const fit = getStampFit(1, 4)

        expect(fit).toMatchObject({ scale: 0.85 })
        expect(isLastFit(fit)).toBe(false)
        expect(isLastFit(getStampFit(1, 5))).toBe(true)
    })
})
