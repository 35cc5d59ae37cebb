export const LANGUAGES = [
    'en',
    'hi',
    'gu',
    'es',
    'pt',
    'fr',
    'id',
    'ru',
    'ar',
    'de',
    'zh',
    'mr',
    'ta',
    'te',
    'ml',
    'kn',
] as const

export type Language = (typeof LANGUAGES)[number]

export type TextDirection = 'ltr' | 'rtl'

export const LANGUAGE_ENDONYMS: Record<Language, string> = {
    en: 'English',
    hi: 'हिन्दी',
    gu: 'ગુજરાતી',
    es: 'Español',
    pt: 'Português',
    fr: 'Français',
    id: 'Bahasa Indonesia',
    ru: 'Русский',
    ar: 'العربية',
    de: 'Deutsch',
    zh: '简体中文',
    mr: 'मराठी',
    ta: 'தமிழ்',
    te: 'తెలుగు',
    ml: 'മലയാളം',
    kn: 'ಕನ್ನಡ',
}

const BUNDLED_FONT_LANGUAGES = new Set<Language>([
    'en',
    'es',
    'pt',
    'fr',
    'id',
    'ru',
    'de',
])

export function isLanguage(code: string | null): code is Language {
    return LANGUAGES.some((language) => language === code)
}

export function getTextDirection(language: Language): TextDirection {
    return language === 'ar' ? 'rtl' : 'ltr'
}

/** True for scripts that Inter lacks. They also need zero letter spacing and a line height of at least 1.5. */
export function requiresSystemFont(language: Language): boolean {
    return !BUNDLED_FONT_LANGUAGES.has(language)
}
