import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { NavigationRow, RadioRow } from '../../components/ListRow'
import { Screen, ScreenScrollView } from '../../components/Screen'
import { ScreenHeader } from '../../components/ScreenHeader'
import { Section } from '../../components/Section'
import { TextInputDialog } from '../../components/TextInputDialog'
import { useDisclosure } from '../../components/useDisclosure'
import { useDependencies } from '../../context/DependenciesContext'
import { useSettings, useSettingsUpdater } from '../../context/useSettings'
import { sanitizePathSegment } from '../../domain/fileNames'
import { MAX_NAME_GRAPHEMES } from '../../domain/limits'
import { DIRECTORY_RULES } from '../../domain/settings'
import { ActiveProjectRow } from './ActiveProjectRow'
import { NextFilePathSection } from './NextFilePath'

function CustomDirectoryRow(): ReactNode {
    const { t } = useTranslation()
    const { settingsStore } = useDependencies()
    const { customDirectoryName } = useSettings()
    const dialog = useDisclosure()

    return (
        <>
            <NavigationRow
                icon="folder-edit-outline"
                title={t('settings.customDirectoryName')}
                description={customDirectoryName || t('settings.notSet')}
                onPress={dialog.onOpen}
            />
            {dialog.isOpen && (
                <TextInputDialog
                    title={t('settings.directoryRules.custom')}
                    label={t('settings.customDirectoryName')}
                    initialText={customDirectoryName}
                    maxGraphemeCount={MAX_NAME_GRAPHEMES}
                    validateText={(text) =>
                        sanitizePathSegment(text) === ''
                            ? t('settings.invalidDirectoryName')
                            : null
                    }
                    onSave={(text) =>
                        settingsStore.updateState({ customDirectoryName: text })
                    }
                    onClose={dialog.onClose}
                />
            )}
        </>
    )
}

export function DirectoryRuleScreen(): ReactNode {
    const { t } = useTranslation()
    const settings = useSettings()
    const updateSettings = useSettingsUpdater()

    return (
        <Screen header={<ScreenHeader title={t('settings.directoryRule')} />}>
            <ScreenScrollView>
                <Section>
                    {DIRECTORY_RULES.map((directoryRule) => (
                        <RadioRow
                            key={directoryRule}
                            title={t(
                                `settings.directoryRules.${directoryRule}`,
                            )}
                            isChecked={directoryRule === settings.directoryRule}
                            onPress={() => {
                                updateSettings({ directoryRule })
                            }}
                        />
                    ))}
                </Section>
                {settings.directoryRule !== 'date' && (
                    <Section>
                        {settings.directoryRule === 'project' ? (
                            <ActiveProjectRow />
                        ) : (
                            <CustomDirectoryRow />
                        )}
                    </Section>
                )}
                <NextFilePathSection settings={settings} />
            </ScreenScrollView>
        </Screen>
    )
}
