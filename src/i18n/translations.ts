import type { Language } from '../domain/languages'
import { ar } from './locales/ar'
import { de } from './locales/de'
import { en } from './locales/en'
import { es } from './locales/es'
import { fr } from './locales/fr'
import { gu } from './locales/gu'
import { hi } from './locales/hi'
import { id } from './locales/id'
import { kn } from './locales/kn'
import { ml } from './locales/ml'
import { mr } from './locales/mr'
import { pt } from './locales/pt'
import { ru } from './locales/ru'
import { ta } from './locales/ta'
import { te } from './locales/te'
import { zh } from './locales/zh'
import type { Translation } from './translation'

export const TRANSLATIONS: Record<Language, Translation> = {
    ar,
    de,
    en,
    es,
    fr,
    gu,
    hi,
    id,
    kn,
    ml,
    mr,
    pt,
    ru,
    ta,
    te,
    zh,
}
