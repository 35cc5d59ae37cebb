import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { RadioRow } from '../../components/ListRow'
import { Screen, ScreenScrollView } from '../../components/Screen'
import { ScreenHeader } from '../../components/ScreenHeader'
import { Section } from '../../components/Section'
import { useDependencies } from '../../context/DependenciesContext'
import { useErrorReporter } from '../../context/useErrorReporter'
import { useSettings } from '../../context/useSettings'
import { LANGUAGE_ENDONYMS, LANGUAGES } from '../../domain/languages'
import { getDeviceLanguage } from '../../i18n/deviceLocale'
import { changeLanguage } from '../../workflows/settings/language'

export function LanguageScreen(): ReactNode {
    const { t } = useTranslation()
    const dependencies = useDependencies()
    const reportError = useErrorReporter()
    const settings = useSettings()

    return (
        <Screen header={<ScreenHeader title={t('settings.language')} />}>
            <ScreenScrollView>
                <Section footnote={t('settings.languageHint')}>
                    {[null, ...LANGUAGES].map((language) => (
                        <RadioRow
                            key={language ?? 'device'}
                            title={
                                language
                                    ? LANGUAGE_ENDONYMS[language]
                                    : t('settings.deviceLanguage')
                            }
                            description={
                                language
                                    ? undefined
                                    : LANGUAGE_ENDONYMS[getDeviceLanguage()]
                            }
                            isChecked={language === settings.language}
                            onPress={() => {
                                changeLanguage(dependencies, language).catch(
                                    reportError,
                                )
                            }}
                        />
                    ))}
                </Section>
            </ScreenScrollView>
        </Screen>
    )
}
