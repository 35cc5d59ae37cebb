import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { NavigationRow } from '../../components/ListRow'
import { ProjectBottomSheet } from '../../components/ProjectBottomSheet'
import { useDisclosure } from '../../components/useDisclosure'
import { useSettings, useSettingsUpdater } from '../../context/useSettings'

export function ActiveProjectRow(): ReactNode {
    const { t } = useTranslation()
    const settings = useSettings()
    const updateSettings = useSettingsUpdater()
    const sheet = useDisclosure()

    return (
        <>
            <NavigationRow
                icon="briefcase-outline"
                title={t('settings.activeProject')}
                description={settings.projectName ?? t('settings.notSet')}
                onPress={sheet.onOpen}
            />
            {sheet.isOpen && (
                <ProjectBottomSheet
                    title={t('settings.activeProject')}
                    selectedName={settings.projectName}
                    onSelect={(projectName) => {
                        updateSettings({ projectName })
                    }}
                    onClose={sheet.onClose}
                />
            )}
        </>
    )
}
