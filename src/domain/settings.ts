import * as v from 'valibot'
import { LANGUAGES, type Language } from './languages'
import { ALTITUDE_DATUMS } from './location'
import { ReminderDelaySchema, SoundIdSchema } from './reminder'
import {
    StampSettingsSchema,
    TemplateLayoutSchema,
    type HourCycle,
    type StampSettings,
    type UnitSystem,
} from './stampSettings'

export const DIRECTORY_RULES = ['date', 'project', 'custom'] as const
export const DEFAULT_FILE_NAME_PATTERN = '{date}_{time}_{seq}'
export const DEFAULT_TEMPLATE_ID = 'default_pro'

const stampEntries = StampSettingsSchema.entries

export const SettingsSchema = v.object({
    /** `null` follows the device. */
    language: v.nullish(v.picklist(LANGUAGES), null),
    /** `null` follows the device. */
    units: v.nullish(stampEntries.units, null),
    coordFormat: v.optional(stampEntries.coordFormat, 'decimal'),
    altitudeMode: v.optional(stampEntries.altitudeMode, 'msl'),
    /** The `altitudeMode` that the altitude toggle restores. */
    preferredAltitudeDatum: v.optional(v.picklist(ALTITUDE_DATUMS), 'msl'),
    showLocation: v.optional(v.boolean(), true),
    showMap: v.optional(v.boolean(), true),
    showDate: v.optional(v.boolean(), true),
    showTime: v.optional(v.boolean(), true),
    showWeather: v.optional(v.boolean(), true),
    showBearing: v.optional(v.boolean(), true),
    showLogo: v.optional(v.boolean(), false),
    weatherLayout: v.optional(stampEntries.weatherLayout, 'inline'),
    templateId: v.optional(v.string(), DEFAULT_TEMPLATE_ID),
    /** `null` uses the template's default layout. */
    templateLayout: v.nullish(TemplateLayoutSchema, null),

    permanentNote: v.optional(v.string(), ''),
    dynamicNoteOn: v.optional(v.boolean(), true),

    directoryRule: v.optional(v.picklist(DIRECTORY_RULES), 'date'),
    customDirectoryName: v.optional(v.string(), ''),
    projectName: v.nullish(v.string(), null),
    fileNamePattern: v.optional(v.string(), DEFAULT_FILE_NAME_PATTERN),

    autoReminderOn: v.optional(v.boolean(), false),
    autoReminderDelayMin: v.optional(ReminderDelaySchema, 30),
    defaultSoundId: v.optional(SoundIdSchema, 'chime'),

    flashMode: v.optional(v.picklist(['auto', 'on', 'off']), 'auto'),
    showGrid: v.optional(v.boolean(), false),
    silentShutterOn: v.optional(v.boolean(), false),

    keepOriginal: v.optional(v.boolean(), true),
    mediaLibraryCopyOn: v.optional(v.boolean(), false),
})

export type Settings = v.InferOutput<typeof SettingsSchema>
export type FlashMode = Settings['flashMode']

export const DEFAULT_SETTINGS: Settings = v.parse(SettingsSchema, {})

/** The device preferences and configured providers that complete `Settings`. */
export interface StampEnvironment {
    readonly language: Language
    readonly units: UnitSystem
    readonly hourCycle: HourCycle
    readonly hasMapImageSource: boolean
    readonly hasWeatherSource: boolean
}

export function resolveStampSettings(
    settings: Settings,
    environment: StampEnvironment,
): StampSettings {
    return {
        language: settings.language ?? environment.language,
        units: settings.units ?? environment.units,
        hourCycle: environment.hourCycle,
        coordFormat: settings.coordFormat,
        altitudeMode: settings.altitudeMode,
        showLocation: settings.showLocation,
        showMap:
            settings.showLocation &&
            settings.showMap &&
            environment.hasMapImageSource,
        showDate: settings.showDate,
        showTime: settings.showTime,
        showWeather:
            settings.showLocation &&
            settings.showWeather &&
            environment.hasWeatherSource,
        showBearing: settings.showBearing,
        weatherLayout: settings.weatherLayout,
    }
}
