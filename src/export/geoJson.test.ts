import { buildExportPhoto } from '../../test/builders/exports'
import { buildStampSettings } from '../../test/builders/photos'
import type { Photo } from '../domain/photo'
import { buildExportRow } from './exportRow'
import { buildGeoJson } from './geoJson'

function parseGeoJson(overrides?: Partial<Photo>): unknown {
    return JSON.parse(
        buildGeoJson([buildExportRow(buildExportPhoto(overrides))]),
    )
}

describe('buildGeoJson', () => {
    it('writes longitude before latitude', () => {
        expect(parseGeoJson()).toMatchObject({
            type: 'FeatureCollection',
            features: [
                {
                    geometry: {
                        type: 'Point',
                        coordinates: [-0.1246, 51.5007],
                    },
                },
            ],
        })
    })

    it.each([
        ['missing', { location: null }],
        [
            'hidden',
            { stampSettings: buildStampSettings({ showLocation: false }) },
        ],
    ])(
        'keeps a photo whose location is %s as a feature without geometry',
        (_, overrides) => {
            expect(
                parseGeoJson({ ...overrides, dynamicNote: 'Pump 3' }),
            ).toMatchObject({
                features: [
                    {
                        geometry: null,
                        properties: { note: 'Pump 3', latitude: null },
                    },
                ],
            })
        },
    )
})
