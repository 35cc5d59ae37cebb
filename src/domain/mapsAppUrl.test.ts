import { buildMapsAppUrl } from './mapsAppUrl'

it.each([
    ['ios', 'https://maps.apple.com/?ll=-33.856800,0.000000&q=A%26B%20%281%29'],
    [
        'android',
        'geo:-33.856800,0.000000?q=-33.856800,0.000000(A%26B%20%281%29)',
    ],
])('builds a URL with an escaped label on %s', (platform, expectedUrl) => {
    expect(
        buildMapsAppUrl({ lat: -33.8568, lon: 1e-7 }, 'A&B (1)', platform),
    ).toBe(expectedUrl)
})
