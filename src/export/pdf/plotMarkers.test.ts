import { clusterPoints, formatNumberRanges } from './plotMarkers'

function listMarkerLabels(xValues: number[]) {
    const points = xValues.map((x, index) => ({
        x,
        y: 0,
        number: index + 1,
        isMocked: false,
    }))
    return clusterPoints(points).map(({ label }) => label)
}

describe('formatNumberRanges', () => {
    it.each([
        [[7], '7'],
        [[6, 3, 5, 4], '3–6'],
        [[1, 9, 10], '1, 9–10'],
        [[101, 102, 104, 105, 107, 109, 110, 112], '101–102, 104–105, 107 +3'],
    ])('formats %j as %s', (numbers, expected) => {
        expect(formatNumberRanges(numbers)).toBe(expected)
    })
})

describe('clusterPoints', () => {
    it('merges only the points whose markers would overlap', () => {
        expect(listMarkerLabels([0, 5, 100])).toEqual(['1–2', '3'])
    })

    it('merges again when a merged marker overlaps another', () => {
        expect(listMarkerLabels([0, 28, 10])).toEqual(['1–3'])
    })
})
