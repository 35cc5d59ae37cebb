import type { Photo } from '../../src/domain/photo'
import type { StampSettings } from '../../src/domain/stampSettings'
import { buildPhoto, buildStampSettings, TEST_TIMESTAMP } from './photos'

/** A photo with a value in every stamp slot. */
export function buildCompletePhoto(
    overrides: Partial<Photo> = {},
    settings: Partial<StampSettings> = {},
): Photo {
    return buildPhoto({
        bearing: { degrees: 90, reference: 'magnetic' },
        address: 'Bridge Street, Westminster',
        mapImagePath: 'map.png',
        logoPath: 'logo.png',
        weather: {
            tempC: 9,
            condition: 'partly_cloudy',
            humidityPct: 71,
            windMs: 4,
            fetchedAt: TEST_TIMESTAMP,
        },
        permanentNote: 'Site A',
        dynamicNote: 'Pump 3',
        stampSettings: buildStampSettings(settings),
        ...overrides,
    })
}
