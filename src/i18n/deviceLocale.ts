import { getCalendars, getLocales } from 'expo-localization'
import { isLanguage, type Language } from '../domain/languages'
import type { PaperSize } from '../domain/report'
import type { HourCycle, UnitSystem } from '../domain/stampSettings'

const LETTER_PAPER_REGIONS = new Set(
    'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' '),
)

/** The first supported language in the device's preference list. */
export function getDeviceLanguage(): Language {
    const codes = getLocales().map(({ languageCode }) =>
        // Android before version 15 reports Indonesian by its withdrawn ISO 639 code.
        languageCode === 'in' ? 'id' : languageCode,
    )
    return codes.find(isLanguage) ?? 'en'
}

export function getDeviceUnits(): UnitSystem {
    return getLocales()[0].measurementSystem === 'us' ? 'imperial' : 'metric'
}

export function getDeviceHourCycle(): HourCycle {
    return getCalendars()[0].uses24hourClock === false ? 'h12' : 'h23'
}

export function getDevicePaperSize(): PaperSize {
    return LETTER_PAPER_REGIONS.has(getLocales()[0].regionCode ?? '')
        ? 'letter'
        : 'a4'
}
