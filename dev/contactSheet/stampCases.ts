import type { CaptureSnapshot } from '../../src/domain/captureSnapshot'
import type { PhotoLocation } from '../../src/domain/location'
import type {
    StampSettings,
    TemplateLayout,
} from '../../src/domain/stampSettings'
import {
    MAX_TEMPLATE_SCALE,
    MIN_TEMPLATE_SCALE,
} from '../../src/domain/templates'

export const SAMPLE_LOGO_PATH = 'contactSheet/logo.png'

export const SAMPLE_LOCATION: PhotoLocation = {
    lat: 51.5007,
    lon: -0.1246,
    accuracyM: 4,
    altitudeHae: 58,
    altitudeMsl: 12,
    isMocked: false,
}

/** Differences from an online photo with default settings and two short notes. */
export interface StampCase {
    readonly snapshot?: Partial<CaptureSnapshot>
    readonly settings?: Partial<StampSettings>
    readonly layout?: Partial<TemplateLayout>
}

const NO_PROVIDER_DATA = { address: null, mapImagePath: null, weather: null }
const NO_NOTES = { permanentNote: '', dynamicNote: '' }

const ALL_HIDDEN: Partial<StampSettings> = {
    showLocation: false,
    showDate: false,
    showTime: false,
    showBearing: false,
    altitudeMode: 'off',
}

/** Each is 200 graphemes. */
const LONG_NOTES = {
    permanentNote:
        'Contract 2027/114, Westminster pumping station refurbishment. Photographed for the resident engineer under permit to work 5531. All readings were taken with the plant isolated, drained and locked off.',
    dynamicNote:
        'Pump 3: mechanical seal replaced and coupling realigned to within 0.05 mm. Slight weeping remains at the delivery flange, so the gasket must be changed before the pressure test on Monday at 9 o’clock.',
}

const LONGEST_VALUES = {
    snapshot: {
        ...LONG_NOTES,
        location: {
            ...SAMPLE_LOCATION,
            lat: -33.8568,
            lon: -170.5123,
            accuracyM: 1250,
            altitudeMsl: 4321,
            isMocked: true,
        },
        bearing: { degrees: 318, reference: 'magnetic' },
        utcOffsetMinutes: 765,
        address:
            'Unit 14B Riverside Industrial Estate North, 1200 Commonwealth Avenue, Westminster, London SW1A 2JR, United Kingdom',
        stampedProjectName:
            'Westminster pumping station refurbishment and river wall strengthening, phase 2B',
        logoPath: SAMPLE_LOGO_PATH,
    },
    settings: {
        coordFormat: 'dms',
        units: 'imperial',
        hourCycle: 'h12',
        weatherLayout: 'top_left',
    },
    layout: { scale: MAX_TEMPLATE_SCALE },
} satisfies StampCase

function replaceLongestNotes(
    permanentNote: string,
    dynamicNote: string,
): StampCase {
    return {
        ...LONGEST_VALUES,
        snapshot: { ...LONGEST_VALUES.snapshot, permanentNote, dynamicNote },
    }
}

export const STAMP_CASES: Record<string, StampCase> = {
    full: {},
    offline: { snapshot: NO_PROVIDER_DATA },
    scanned: {
        snapshot: {
            weather: null,
            edits: [
                {
                    type: 'scan',
                    editedAt: '2027-01-09T08:00:00.000Z',
                    revision: 2,
                },
            ],
        },
    },
    'no-location': { snapshot: { ...NO_PROVIDER_DATA, location: null } },
    'no-providers': {
        snapshot: {
            ...NO_PROVIDER_DATA,
            ...NO_NOTES,
            bearing: null,
            stampedProjectName: null,
        },
    },
    'map-only': {
        snapshot: { ...NO_NOTES, address: null, weather: null },
        settings: { coordFormat: 'mgrs' },
    },
    'all-hidden': { snapshot: NO_NOTES, settings: ALL_HIDDEN },
    'notes-only': { settings: ALL_HIDDEN },
    'logo-only': {
        snapshot: { ...NO_NOTES, logoPath: SAMPLE_LOGO_PATH },
        settings: ALL_HIDDEN,
    },
    logo: {
        snapshot: { logoPath: SAMPLE_LOGO_PATH },
        settings: { coordFormat: 'utm' },
    },
    mocked: {
        snapshot: { location: { ...SAMPLE_LOCATION, isMocked: true } },
        settings: { coordFormat: 'dms', hourCycle: 'h12' },
    },
    'weather-top-left': { settings: { weatherLayout: 'top_left' } },
    'weather-top-right': { settings: { weatherLayout: 'top_right' } },
    'weather-bottom-strip': { settings: { weatherLayout: 'bottom_strip' } },
    'moved-to-top': {
        settings: { weatherLayout: 'top_right' },
        layout: { x: 1, y: 0 },
    },
    smallest: { layout: { scale: MIN_TEMPLATE_SCALE } },
    largest: {
        snapshot: { logoPath: SAMPLE_LOGO_PATH },
        layout: { scale: MAX_TEMPLATE_SCALE },
    },
    'long-notes': { snapshot: LONG_NOTES },
    'longest-values': LONGEST_VALUES,
    'line-breaks': replaceLongestNotes(
        'W\n'.repeat(100),
        `${'W'.repeat(66)}\n`.repeat(3).trim(),
    ),
    'wide-scripts': replaceLongestNotes(
        '三号泵密封件已更换。'.repeat(20),
        'പമ്പിന്റെ മുദ്ര '.repeat(28),
    ),
    'mixed-scripts': {
        snapshot: {
            permanentNote: 'विहीर क्रमांक ३ · Насос',
            dynamicNote: 'تم استبدال مانع التسرب في المضخة 3.',
        },
    },
}
