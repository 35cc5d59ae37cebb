import { useEffect, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Platform, StyleSheet, View } from 'react-native'
import { useDependencies } from '../../context/DependenciesContext'
import { useErrorReporter } from '../../context/useErrorReporter'
import { BUNDLED_SOUND_IDS, type SoundId } from '../../domain/reminder'
import { SCREEN_MARGIN } from '../../theme/theme'
import { getChannelName } from '../../workflows/reminders/notificationText'
import { ActionButton } from '../ActionButton'
import { AppBottomSheet } from '../AppBottomSheet'
import { RadioRow } from '../ListRow'
import { Footnote } from '../Section'

interface SoundBottomSheetProps {
    readonly selectedSoundId: SoundId
    readonly onSelect: (soundId: SoundId) => void
    readonly onClose: () => void
}

/** Plays each sound as it is selected, and stays open so that the user can compare them. */
export function SoundBottomSheet({
    selectedSoundId,
    onSelect,
    onClose,
}: SoundBottomSheetProps): ReactNode {
    const { t } = useTranslation()
    const { reminderScheduler, soundPlayer } = useDependencies()
    const reportError = useErrorReporter()

    useEffect(() => soundPlayer.stopSound, [soundPlayer])

    return (
        <AppBottomSheet title={t('reminders.sound')} onDismiss={onClose}>
            {BUNDLED_SOUND_IDS.map((soundId) => (
                <RadioRow
                    key={soundId}
                    title={t(`sounds.${soundId}`)}
                    isChecked={soundId === selectedSoundId}
                    onPress={() => {
                        onSelect(soundId)
                        soundPlayer.playSound(soundId)
                    }}
                />
            ))}
            {Platform.OS === 'android' && (
                <RadioRow
                    title={t('sounds.system')}
                    description={t('reminders.systemSoundHint')}
                    isChecked={selectedSoundId === 'system'}
                    onPress={() => {
                        onSelect('system')
                    }}
                    action={
                        <ActionButton
                            mode="text"
                            label={t('reminders.chooseSystemSound')}
                            onPress={() => {
                                onSelect('system')
                                reminderScheduler
                                    .openSystemSoundSettings(
                                        getChannelName('system', t),
                                    )
                                    .catch(reportError)
                            }}
                        />
                    }
                />
            )}
            <View style={styles.footer}>
                <Footnote>{t('reminders.previewHint')}</Footnote>
                <ActionButton label={t('common.done')} onPress={onClose} />
            </View>
        </AppBottomSheet>
    )
}

const styles = StyleSheet.create({
    footer: { gap: 12, paddingHorizontal: SCREEN_MARGIN, paddingTop: 4 },
})
