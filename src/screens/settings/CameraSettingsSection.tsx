import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Section } from '../../components/Section'
import { SwitchRow } from '../../components/SwitchRow'
import { useSettings, useSettingsUpdater } from '../../context/useSettings'

export function CameraSettingsSection(): ReactNode {
    const { t } = useTranslation()
    const settings = useSettings()
    const updateSettings = useSettingsUpdater()

    return (
        <Section title={t('settings.cameraSection')}>
            <SwitchRow
                icon="grid"
                title={t('settings.grid')}
                value={settings.showGrid}
                onValueChange={(showGrid) => {
                    updateSettings({ showGrid })
                }}
            />
            <SwitchRow
                icon="volume-off"
                title={t('settings.silentShutter')}
                description={t('settings.silentShutterHint')}
                value={settings.silentShutterOn}
                onValueChange={(silentShutterOn) => {
                    updateSettings({ silentShutterOn })
                }}
            />
        </Section>
    )
}
