import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'
import type { IconName } from '../../components/iconName'
import { NavigationRow } from '../../components/ListRow'
import { Screen, ScreenScrollView } from '../../components/Screen'
import { ScreenHeader } from '../../components/ScreenHeader'
import { Section } from '../../components/Section'
import { TextInputDialog } from '../../components/TextInputDialog'
import { useDisclosure } from '../../components/useDisclosure'
import { useDependencies } from '../../context/DependenciesContext'
import { MAX_NAME_GRAPHEMES } from '../../domain/limits'
import { LogoSection } from './LogoSection'

interface NameRowProps {
    readonly field: 'companyName' | 'authorName'
    readonly icon: IconName
    readonly label: string
}

function NameRow({ field, icon, label }: NameRowProps): ReactNode {
    const { t } = useTranslation()
    const { companyStore } = useDependencies()
    const name = useStore(companyStore, (company) => company[field])
    const dialog = useDisclosure()

    return (
        <>
            <NavigationRow
                icon={icon}
                title={label}
                description={name || t('company.notSet')}
                onPress={dialog.onOpen}
            />
            {dialog.isOpen && (
                <TextInputDialog
                    title={label}
                    label={label}
                    initialText={name}
                    maxGraphemeCount={MAX_NAME_GRAPHEMES}
                    onSave={(text) =>
                        companyStore.updateState({ [field]: text })
                    }
                    onClose={dialog.onClose}
                />
            )}
        </>
    )
}

export function CompanyScreen(): ReactNode {
    const { t } = useTranslation()

    return (
        <Screen header={<ScreenHeader title={t('navigation.company')} />}>
            <ScreenScrollView>
                <Section footnote={t('company.intro')}>
                    <NameRow
                        field="companyName"
                        icon="domain"
                        label={t('company.name')}
                    />
                    <NameRow
                        field="authorName"
                        icon="account-outline"
                        label={t('company.author')}
                    />
                </Section>
                <LogoSection />
            </ScreenScrollView>
        </Screen>
    )
}
