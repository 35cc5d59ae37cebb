import { getLocalDateTime } from '../../src/domain/dateTime'
import type { PhotoLocation } from '../../src/domain/location'
import type { Photo } from '../../src/domain/photo'
import {
    DEFAULT_SETTINGS,
    DEFAULT_TEMPLATE_ID,
    resolveStampSettings,
} from '../../src/domain/settings'
import type { StampSettings } from '../../src/domain/stampSettings'
import { getOriginalPath } from '../../src/domain/storagePaths'

/** The clock at the start of each whole-app test, and the default capture time. */
export const TEST_TIMESTAMP = '2027-01-08T14:32:07.000Z'

let photoCount = 0

export function buildStampSettings(
    overrides: Partial<StampSettings> = {},
): StampSettings {
    const defaults = resolveStampSettings(DEFAULT_SETTINGS, {
        language: 'en',
        units: 'metric',
        hourCycle: 'h23',
        hasMapImageSource: true,
        hasWeatherSource: true,
    })
    return { ...defaults, ...overrides }
}

export function buildLocation(
    overrides: Partial<PhotoLocation> = {},
): PhotoLocation {
    return {
        lat: 51.5007,
        lon: -0.1246,
        accuracyM: 4,
        altitudeHae: 58,
        altitudeMsl: 12,
        isMocked: false,
        ...overrides,
    }
}

/** A rendered camera photo with a unique id. `localDate` and `directoryName` follow `capturedAt`. */
export function buildPhoto(overrides: Partial<Photo> = {}): Photo {
    photoCount += 1
    const {
        id = `photo-${photoCount}`,
        capturedAt = TEST_TIMESTAMP,
        utcOffsetMinutes = 0,
    } = overrides
    const localDate = getLocalDateTime(capturedAt, utcOffsetMinutes).date

    return {
        id,
        source: 'camera',
        status: 'stamped',
        syncFailure: null,
        directoryName: localDate,
        fileName: id,
        originalPath:
            overrides.source === 'imported' ? null : getOriginalPath(id),
        width: 3024,
        height: 4032,
        originalByteCount: 0,
        stampedByteCount: 0,
        capturedAt,
        utcOffsetMinutes,
        localDate,
        captureTimeKind: 'zoned',
        location: buildLocation(),
        bearing: null,
        address: null,
        mapImagePath: null,
        weather: null,
        permanentNote: '',
        dynamicNote: '',
        templateId: DEFAULT_TEMPLATE_ID,
        templateLayout: { x: 0.5, y: 1, scale: 1 },
        stampSettings: buildStampSettings(),
        stampedProjectName: null,
        logoPath: null,
        hasMarkup: false,
        projectName: null,
        assignedDate: null,
        deletedAt: null,
        revision: 1,
        renderedRevision: 1,
        originalSha256: null,
        versions: [],
        edits: [],
        ...overrides,
    }
}
