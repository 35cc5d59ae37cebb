import { getDistanceM } from './distance'

describe('getDistanceM', () => {
    it.each([
        ['along a meridian', { lat: 0, lon: 0 }, { lat: 1, lon: 0 }, 111_195],
        ['along latitude 60', { lat: 60, lon: 0 }, { lat: 60, lon: 0.01 }, 556],
        [
            'across the antimeridian',
            { lat: 0, lon: 179.9999 },
            { lat: 0, lon: -179.9999 },
            22,
        ],
    ])('measures %s', (_, first, second, expectedM) => {
        expect(getDistanceM(first, second)).toBeCloseTo(expectedM, 0)
    })
})
