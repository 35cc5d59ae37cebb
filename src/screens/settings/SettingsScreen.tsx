import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Screen, ScreenScrollView } from '../../components/Screen'
import { ScreenHeader } from '../../components/ScreenHeader'
import { CameraSettingsSection } from './CameraSettingsSection'
import { FileSettingsSection } from './FileSettingsSection'
import { GeneralSettingsSection } from './GeneralSettingsSection'
import { ReminderSettingsSection } from './ReminderSettingsSection'
import { StampSettingsSection } from './StampSettingsSection'

export function SettingsScreen(): ReactNode {
    const { t } = useTranslation()

    return (
        <Screen header={<ScreenHeader title={t('navigation.settings')} />}>
            <ScreenScrollView>
                <StampSettingsSection />
                <FileSettingsSection />
                <ReminderSettingsSection />
                <CameraSettingsSection />
                <GeneralSettingsSection />
            </ScreenScrollView>
        </Screen>
    )
}
