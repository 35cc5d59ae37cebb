import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'
import { NavigationRow } from '../../components/ListRow'
import { Section } from '../../components/Section'
import { useDependencies } from '../../context/DependenciesContext'
import { useHasAdRemovalEntitlement } from '../../context/useHasAdRemovalEntitlement'
import { useLanguage } from '../../context/useLanguage'
import { LANGUAGE_ENDONYMS } from '../../domain/languages'

export function GeneralSettingsSection(): ReactNode {
    const { t } = useTranslation()
    const language = useLanguage()
    const { billing, companyStore } = useDependencies()
    const companyName = useStore(companyStore, (company) => company.companyName)
    const hasEntitlement = useHasAdRemovalEntitlement()

    return (
        <Section title={t('settings.generalSection')}>
            <NavigationRow
                icon="translate"
                title={t('settings.language')}
                description={LANGUAGE_ENDONYMS[language]}
                onPress={() => {
                    router.push('/settings/language')
                }}
            />
            <NavigationRow
                icon="domain"
                title={t('navigation.company')}
                description={companyName}
                onPress={() => {
                    router.push('/company')
                }}
            />
            <NavigationRow
                icon="shield-key-outline"
                title={t('settings.permissions')}
                onPress={() => {
                    router.push('/permissions')
                }}
            />
            {billing && (
                <NavigationRow
                    icon="star-outline"
                    title={t(
                        hasEntitlement ? 'ads.removedTitle' : 'ads.remove',
                    )}
                    onPress={() => {
                        router.push('/settings/remove-ads')
                    }}
                />
            )}
            <NavigationRow
                icon="information-outline"
                title={t('about.title')}
                onPress={() => {
                    router.push('/about')
                }}
            />
        </Section>
    )
}
