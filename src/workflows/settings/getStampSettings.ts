import { resolveStampSettings, type Settings } from '../../domain/settings'
import type { StampSettings } from '../../domain/stampSettings'
import {
    getDeviceHourCycle,
    getDeviceLanguage,
    getDeviceUnits,
} from '../../i18n/deviceLocale'
import type { Services } from '../../services/services'

/** The stamp settings that a photo taken now would get. */
export function getStampSettings(
    {
        mapImageSource,
        weatherSource,
    }: Pick<Services, 'mapImageSource' | 'weatherSource'>,
    settings: Settings,
): StampSettings {
    return resolveStampSettings(settings, {
        language: getDeviceLanguage(),
        units: getDeviceUnits(),
        hourCycle: getDeviceHourCycle(),
        hasMapImageSource: mapImageSource !== null,
        hasWeatherSource: weatherSource !== null,
    })
}
