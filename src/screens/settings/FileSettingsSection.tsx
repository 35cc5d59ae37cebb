import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { NavigationRow } from '../../components/ListRow'
import { Section } from '../../components/Section'
import { useSettings } from '../../context/useSettings'
import { joinParts } from '../../domain/text'
import { ActiveProjectRow } from './ActiveProjectRow'
import { NextFilePath } from './NextFilePath'

export function FileSettingsSection(): ReactNode {
    const { t } = useTranslation()
    const settings = useSettings()
    const { directoryRule } = settings

    return (
        <Section title={t('settings.filesSection')}>
            <NavigationRow
                icon="folder-outline"
                title={t('settings.directoryRule')}
                description={joinParts([
                    t(`settings.directoryRules.${directoryRule}`),
                    directoryRule === 'project' && settings.projectName,
                    directoryRule === 'custom' && settings.customDirectoryName,
                ])}
                onPress={() => {
                    router.push('/settings/directory-rule')
                }}
            />
            <ActiveProjectRow />
            <NavigationRow
                icon="form-textbox"
                title={t('settings.fileName')}
                description={<NextFilePath settings={settings} />}
                onPress={() => {
                    router.push('/settings/file-name')
                }}
            />
        </Section>
    )
}
