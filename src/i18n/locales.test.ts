import { LANGUAGES, type Language } from '../domain/languages'
import { createI18n } from './i18n'
import { TRANSLATIONS } from './translations'

const COUNT_PLACEHOLDER = '{{count, number}}'

function flattenMessages(messages: object, prefix = ''): [string, string][] {
    return Object.entries(messages).flatMap(
        ([key, value]: [string, string | object]) =>
            typeof value === 'string'
                ? [[prefix + key, value]]
                : flattenMessages(value, `${prefix}${key}.`),
    )
}

/** The English messages under the keys that `language` needs, which has its own plural categories. */
function getExpectedMessages(language: Language) {
    const { pluralCategories } = new Intl.PluralRules(
        language,
    ).resolvedOptions()
    return new Map(
        flattenMessages(TRANSLATIONS.en)
            .filter(([key]) => !key.endsWith('_one'))
            .flatMap(([key, text]): [string, string][] =>
                key.endsWith('_other')
                    ? pluralCategories.map((category) => [
                          key.replace(/other$/, category),
                          text,
                      ])
                    : [[key, text]],
            ),
    )
}

function getPlaceholdersByKey(
    language: Language,
    messages: Iterable<[string, string]>,
) {
    return Object.fromEntries(
        [...messages].map(([key, text]) => {
            const placeholders = new Set(text.match(/\{\{[^{}]+\}\}/g))
            // Arabic expresses zero, one and two through the noun's form.
            if (language === 'ar' && /_(zero|one|two)$/.test(key)) {
                placeholders.delete(COUNT_PLACEHOLDER)
            }
            return [key, placeholders]
        }),
    )
}

describe.each(LANGUAGES)('the %s translation', (language) => {
    const messages = new Map(flattenMessages(TRANSLATIONS[language]))

    it('has every key and plural form', () => {
        expect(new Set(messages.keys())).toEqual(
            new Set(getExpectedMessages(language).keys()),
        )
    })

    it('has the placeholders of the English text', () => {
        expect(getPlaceholdersByKey(language, messages)).toEqual(
            getPlaceholdersByKey(language, getExpectedMessages(language)),
        )
    })
})

it.each([
    [1, /1 день/],
    [3, /3 дня/],
    [11, /11 дней/],
    [21, /21 день/],
])('selects the Russian plural form for %i', (count, expected) => {
    expect(
        createI18n().t('recycleBin.daysRemaining', { lng: 'ru', count }),
    ).toMatch(expected)
})

it("does not use the engine's Intl.PluralRules", () => {
    expect(Intl.PluralRules).toHaveProperty('polyfilled', true)
})

it('falls back to English for a missing key', () => {
    const i18n = createI18n()
    i18n.removeResourceBundle('de', 'translation')

    expect(i18n.t('common.save', { lng: 'de' })).toBe('Save')
})
