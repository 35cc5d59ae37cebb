import './pluralRules'
import { createInstance, type i18n as I18n } from 'i18next'
import { LANGUAGES } from '../domain/languages'
import type { en } from './locales/en'
import { TRANSLATIONS } from './translations'

declare module 'i18next' {
    interface CustomTypeOptions {
        resources: { translation: typeof en }
    }
}

export function createI18n(): I18n {
    const i18n = createInstance()
    void i18n.init({
        lng: 'en',
        fallbackLng: 'en',
        resources: Object.fromEntries(
            LANGUAGES.map((language) => [
                language,
                { translation: TRANSLATIONS[language] },
            ]),
        ),
        initAsync: false,
        // React and the export writers escape text themselves.
        interpolation: { escapeValue: false },
    })
    return i18n
}
