import './pluralRules'
import { createInstance, type i18n as I18n, type TFunction } from 'i18next'
import { LANGUAGES, type Language } from '../domain/languages'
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

/** Resolves with a `t` fixed to `language`, whatever the interface language is. */
export async function loadTranslator(
    i18n: I18n,
    language: Language,
): Promise<TFunction> {
    await i18n.loadLanguages(language)
    return i18n.getFixedT(language)
}
