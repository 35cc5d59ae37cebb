import { convertFixToLocation } from '../../domain/altitude'
import type { CaptureSnapshot } from '../../domain/captureSnapshot'
import { getDeviceDateTime, getUtcOffsetMinutes } from '../../domain/dateTime'
import { isFixFresh } from '../../domain/fixFreshness'
import { getSelectedNoteText } from '../../domain/savedNotes'
import { getTemplate, resolveTemplateLayout } from '../../domain/templates'
import type { Dependencies } from '../dependencies'
import { getStampSettings } from '../settings/getStampSettings'

/** What a photo taken at `now` would show, except for the address, the map and the derived altitude. */
export function getCaptureSnapshot(
    dependencies: Dependencies,
    now: Date,
    settings = dependencies.settingsStore.getState(),
): CaptureSnapshot {
    const { companyStore, liveReadingsStore, networkStore, noteStore } =
        dependencies
    const { fix, bearing, weather } = liveReadingsStore.getState()
    const stampSettings = getStampSettings(dependencies, settings)
    const template = getTemplate(settings.templateId)
    const location =
        fix && isFixFresh(fix, now.getTime()) ? convertFixToLocation(fix) : null
    const hasWeather =
        stampSettings.showWeather &&
        location !== null &&
        networkStore.getState().isOnline

    return {
        capturedAt: now.toISOString(),
        utcOffsetMinutes: getUtcOffsetMinutes(now),
        localDate: getDeviceDateTime(now).date,
        captureTimeKind: 'zoned',
        location,
        bearing,
        address: null,
        mapImagePath: null,
        weather: hasWeather ? weather : null,
        permanentNote: settings.permanentNote,
        dynamicNote: getSelectedNoteText(noteStore.getState()),
        templateId: template.id,
        templateLayout: resolveTemplateLayout(
            template,
            settings.templateLayout,
            stampSettings.language,
        ),
        stampSettings,
        stampedProjectName: settings.projectName,
        logoPath: settings.showLogo ? companyStore.getState().logoPath : null,
        edits: [],
    }
}
