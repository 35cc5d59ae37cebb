import type { CaptureSnapshot } from '../../src/domain/captureSnapshot'
import type { Language } from '../../src/domain/languages'
import {
    DEFAULT_SETTINGS,
    resolveStampSettings,
} from '../../src/domain/settings'
import {
    resolveTemplateLayout,
    type Template,
} from '../../src/domain/templates'
import { getSampleMapPath } from './sampleImages'
import { SAMPLE_LOCATION, type StampCase } from './stampCases'

const CAPTURED_AT = '2027-01-08T14:32:07.000Z'

export function buildCaseSnapshot(
    template: Template,
    { snapshot, settings, layout }: StampCase,
    language: Language,
): CaptureSnapshot {
    const defaultSettings = resolveStampSettings(DEFAULT_SETTINGS, {
        language,
        units: 'metric',
        hourCycle: 'h23',
        hasMapImageSource: true,
        hasWeatherSource: true,
    })

    return {
        capturedAt: CAPTURED_AT,
        utcOffsetMinutes: 0,
        localDate: '2027-01-08',
        captureTimeKind: 'zoned',
        location: SAMPLE_LOCATION,
        bearing: { degrees: 72, reference: 'true' },
        address: 'Bridge Street, Westminster, London SW1A 2JR, United Kingdom',
        mapImagePath: getSampleMapPath(template.mapImageOptions.mapStyle),
        weather: {
            tempC: 9,
            condition: 'partly_cloudy',
            humidityPct: 71,
            windMs: 4,
            fetchedAt: CAPTURED_AT,
        },
        permanentNote: 'Site A',
        dynamicNote: 'Pump 3, seal replaced',
        templateId: template.id,
        templateLayout: {
            ...resolveTemplateLayout(template, null, language),
            ...layout,
        },
        stampSettings: { ...defaultSettings, ...settings },
        stampedProjectName: 'Bridge',
        logoPath: null,
        edits: [],
        ...snapshot,
    }
}
