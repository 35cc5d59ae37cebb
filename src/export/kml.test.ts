import { buildExportPhoto } from '../../test/builders/exports'
import { buildStampSettings } from '../../test/builders/photos'
import type { Photo } from '../domain/photo'
import { createI18n } from '../i18n/i18n'
import { buildKml } from './kml'

function buildSinglePhotoKml(overrides?: Partial<Photo>) {
    const locale = { ...buildStampSettings(), t: createI18n().getFixedT('en') }
    return buildKml('Bridge', [buildExportPhoto(overrides)], locale)
}

describe('buildKml', () => {
    it('writes longitude before latitude', () => {
        expect(buildSinglePhotoKml()).toContain(
            '<coordinates>-0.1246,51.5007</coordinates>',
        )
    })

    it('escapes a note once as data and twice in the balloon', () => {
        const kml = buildSinglePhotoKml({ dynamicNote: '<b>]]>' })

        expect(kml).toContain('<value>&lt;b&gt;]]&gt;</value>')
        expect(kml).toContain('&amp;lt;b&amp;gt;]]&amp;gt;')
    })

    it('replaces characters that XML forbids', () => {
        const kml = buildSinglePhotoKml({ dynamicNote: 'a\u0001b\uD800c' })

        expect(kml).toContain('<value>a b c</value>')
    })

    it('keeps a surrogate pair', () => {
        const kml = buildSinglePhotoKml({ dynamicNote: '🚧' })

        expect(kml).toContain('<value>🚧</value>')
    })

    it('omits a hidden location', () => {
        const kml = buildSinglePhotoKml({
            address: 'Bridge Street',
            stampSettings: buildStampSettings({ showLocation: false }),
        })

        expect(kml).toContain('<Placemark>')
        expect(kml).not.toMatch(/<Point>|51\.5|Bridge Street/)
    })
})
