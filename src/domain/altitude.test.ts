import { buildFix } from '../../test/builders/fixes'
import { convertFixToLocation, deriveAltitudes } from './altitude'
import type { LocationFix } from './location'

function deriveFixAltitudes(overrides: Partial<LocationFix>) {
    return deriveAltitudes(
        convertFixToLocation(
            buildFix({ lat: 50.6329, lon: 3.0665, ...overrides }),
        ),
    )
}

describe('deriveAltitudes', () => {
    it.each([
        ['hae', 66.7, 66.7, 22.0],
        ['msl', 24.2, 68.9, 24.2],
    ] as const)(
        'from %s %d gives HAE %d and MSL %d',
        async (altitudeDatum, altitudeM, expectedHae, expectedMsl) => {
            const location = await deriveFixAltitudes({
                altitudeDatum,
                altitudeM,
            })

            expect(location.altitudeHae).toBeCloseTo(expectedHae, 1)
            expect(location.altitudeMsl).toBeCloseTo(expectedMsl, 1)
        },
    )

    it('derives nothing without a vertical fix', async () => {
        expect(await deriveFixAltitudes({ altitudeM: null })).toMatchObject({
            altitudeHae: null,
            altitudeMsl: null,
        })
    })
})
