import type { en } from './locales/en'

type PluralKey<Key> = Key extends `${infer BaseKey}_other`
    ? `${BaseKey}_${Intl.LDMLPluralRule}`
    : never

type TranslationOf<Messages> = {
    readonly [
        Key in keyof Messages as Exclude<Key, `${string}_one`>
    ]: Messages[Key] extends string ? string : TranslationOf<Messages[Key]>
} & Readonly<Partial<Record<PluralKey<keyof Messages>, string>>>

/** Every English key, with the plural categories of the target language. */
export type Translation = TranslationOf<typeof en>
