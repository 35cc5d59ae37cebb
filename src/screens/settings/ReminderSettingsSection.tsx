import type { TFunction } from 'i18next'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import * as v from 'valibot'
import { NavigationRow } from '../../components/ListRow'
import { ReminderPermissionNotice } from '../../components/reminders/ReminderPermissionNotice'
import { SoundBottomSheet } from '../../components/reminders/SoundBottomSheet'
import { Section } from '../../components/Section'
import { SwitchRow } from '../../components/SwitchRow'
import { TextInputDialog } from '../../components/TextInputDialog'
import { useDisclosure } from '../../components/useDisclosure'
import { useDependencies } from '../../context/DependenciesContext'
import { useCanNotify } from '../../context/useReminderPermissions'
import { useSettings, useSettingsUpdater } from '../../context/useSettings'
import { parseInteger } from '../../domain/parseInteger'
import { ReminderDelaySchema } from '../../domain/reminder'

function formatDelay(delayMinutes: number, t: TFunction): string {
    return delayMinutes % 60 === 0
        ? t('reminders.hoursLater', { count: delayMinutes / 60 })
        : t('reminders.minutesLater', { count: delayMinutes })
}

export function ReminderSettingsSection(): ReactNode {
    const { t } = useTranslation()
    const { settingsStore } = useDependencies()
    const { autoReminderOn, autoReminderDelayMin, defaultSoundId } =
        useSettings()
    const updateSettings = useSettingsUpdater()
    const canNotify = useCanNotify()
    const delayDialog = useDisclosure()
    const soundSheet = useDisclosure()

    return (
        <>
            <Section title={t('reminders.settingsTitle')}>
                <SwitchRow
                    icon="bell-outline"
                    title={t('reminders.automatic')}
                    value={autoReminderOn && canNotify}
                    disabled={!canNotify}
                    onValueChange={(value) => {
                        updateSettings({ autoReminderOn: value })
                    }}
                />
                <NavigationRow
                    icon="timer-outline"
                    title={t('reminders.delay')}
                    description={formatDelay(autoReminderDelayMin, t)}
                    disabled={!canNotify}
                    onPress={delayDialog.onOpen}
                />
                <NavigationRow
                    icon="music-note-outline"
                    title={t('reminders.sound')}
                    description={t(`sounds.${defaultSoundId}`)}
                    disabled={!canNotify}
                    onPress={soundSheet.onOpen}
                />
            </Section>
            {(autoReminderOn || !canNotify) && <ReminderPermissionNotice />}
            {delayDialog.isOpen && (
                <TextInputDialog
                    title={t('reminders.delay')}
                    label={t('reminders.delayLabel')}
                    keyboardType="number-pad"
                    initialText={String(autoReminderDelayMin)}
                    helperText={t('reminders.delayHint')}
                    validateText={(text) =>
                        v.is(ReminderDelaySchema, parseInteger(text))
                            ? null
                            : t('reminders.delayInvalid')
                    }
                    onSave={(text) =>
                        settingsStore.updateState({
                            autoReminderDelayMin: v.parse(
                                ReminderDelaySchema,
                                parseInteger(text),
                            ),
                        })
                    }
                    onClose={delayDialog.onClose}
                />
            )}
            {soundSheet.isOpen && (
                <SoundBottomSheet
                    selectedSoundId={defaultSoundId}
                    onSelect={(soundId) => {
                        updateSettings({ defaultSoundId: soundId })
                    }}
                    onClose={soundSheet.onClose}
                />
            )}
        </>
    )
}
