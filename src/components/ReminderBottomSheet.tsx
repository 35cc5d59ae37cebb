import type { TFunction } from 'i18next'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useDependencies } from '../context/DependenciesContext'
import { useSnackbar } from '../context/SnackbarProvider'
import { useCanNotify } from '../context/useReminderPermissions'
import { useSettings } from '../context/useSettings'
import type { Photo } from '../domain/photo'
import { MAX_REMINDER_COUNT, ReminderError } from '../domain/reminderList'
import { getPresetTime } from '../domain/reminderTime'
import { SCREEN_MARGIN } from '../theme/theme'
import { scheduleManualReminder } from '../workflows/reminders/scheduleManualReminder'
import { ActionButton } from './ActionButton'
import { AppBottomSheet } from './AppBottomSheet'
import { NavigationRow } from './ListRow'
import { Notice } from './Notice'
import { PhotoReminderRows } from './reminders/PhotoReminderRows'
import { ReminderPermissionNotice } from './reminders/ReminderPermissionNotice'
import { ReminderTimeFields } from './reminders/ReminderTimeFields'
import { SoundBottomSheet } from './reminders/SoundBottomSheet'
import { useReminderTimeFormatter } from './reminders/useReminderTimeFormatter'
import { useAnnouncement } from './useAnnouncement'
import { useDisclosure } from './useDisclosure'

interface ReminderBottomSheetProps {
    readonly photo: Photo
    readonly onClose: () => void
}

function formatSaveError(error: unknown, t: TFunction): string {
    if (!(error instanceof ReminderError)) {
        return t('common.actionFailed')
    }
    return error.code === 'past_time'
        ? t('reminders.pastTime')
        : t('reminders.limitReached', { limit: MAX_REMINDER_COUNT })
}

export function ReminderBottomSheet({
    photo,
    onClose,
}: ReminderBottomSheetProps): ReactNode {
    const { t } = useTranslation()
    const dependencies = useDependencies()
    const showSnackbar = useSnackbar()
    const formatReminderTime = useReminderTimeFormatter()
    const canNotify = useCanNotify()
    const soundSheet = useDisclosure()
    const [time, setTime] = useState(() => getPresetTime('in1Hour', new Date()))
    const [soundId, setSoundId] = useState(useSettings().defaultSoundId)
    const [isSaving, setIsSaving] = useState(false)
    const [saveError, setSaveError] = useState<unknown>(null)
    const errorText = saveError === null ? null : formatSaveError(saveError, t)
    useAnnouncement(errorText)

    function saveReminder(): void {
        const { fireAt } = time
        setIsSaving(true)
        scheduleManualReminder(dependencies, {
            photoId: photo.id,
            fireAt,
            soundId,
        }).then(
            () => {
                onClose()
                showSnackbar({
                    text: t('reminders.saved', {
                        time: formatReminderTime(fireAt),
                    }),
                })
            },
            (error: unknown) => {
                setIsSaving(false)
                setSaveError(error)
                if (!(error instanceof ReminderError)) {
                    dependencies.logger.logError(error)
                }
            },
        )
    }

    if (soundSheet.isOpen) {
        return (
            <SoundBottomSheet
                selectedSoundId={soundId}
                onSelect={setSoundId}
                onClose={soundSheet.onClose}
            />
        )
    }

    return (
        <AppBottomSheet title={t('reminders.sheetTitle')} onDismiss={onClose}>
            <ReminderPermissionNotice style={styles.notice} />
            <PhotoReminderRows photoId={photo.id} />
            <ReminderTimeFields
                value={time}
                disabled={!canNotify}
                onChange={(nextTime) => {
                    setTime(nextTime)
                    setSaveError(null)
                }}
            />
            <NavigationRow
                icon="music-note-outline"
                title={t('reminders.sound')}
                description={t(`sounds.${soundId}`)}
                disabled={!canNotify}
                onPress={soundSheet.onOpen}
            />
            <View style={styles.footer}>
                {errorText !== null && (
                    <Notice
                        icon="alert-circle-outline"
                        tone="error"
                        text={errorText}
                    />
                )}
                <ActionButton
                    label={t('reminders.save')}
                    disabled={!canNotify}
                    isBusy={isSaving}
                    onPress={saveReminder}
                />
            </View>
        </AppBottomSheet>
    )
}

const styles = StyleSheet.create({
    notice: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: 12 },
    footer: { gap: 12, paddingHorizontal: SCREEN_MARGIN, paddingTop: 12 },
})
