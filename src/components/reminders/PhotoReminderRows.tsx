import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Divider } from 'react-native-paper'
import { useStore } from 'zustand'
import { useDependencies } from '../../context/DependenciesContext'
import { selectScheduledReminders } from '../../domain/reminderList'
import { joinParts } from '../../domain/text'
import { SCREEN_MARGIN } from '../../theme/theme'
import { HeaderAction } from '../HeaderAction'
import { ListRow } from '../ListRow'
import { useReminderRemoval } from './useReminderRemoval'
import { useReminderTimeFormatter } from './useReminderTimeFormatter'

interface PhotoReminderRowsProps {
    readonly photoId: string
}

/** The upcoming reminders of one photo, each with a remove button. */
export function PhotoReminderRows({
    photoId,
}: PhotoReminderRowsProps): ReactNode {
    const { t } = useTranslation()
    const formatReminderTime = useReminderTimeFormatter()
    const removeReminders = useReminderRemoval()
    const reminders = useStore(
        useDependencies().reminderStore,
        selectScheduledReminders,
    ).filter((reminder) => reminder.photoId === photoId)

    return (
        <>
            {reminders.map((reminder) => {
                const time = formatReminderTime(reminder.fireAt)
                return (
                    <ListRow
                        key={reminder.id}
                        icon="bell-check-outline"
                        title={time}
                        description={joinParts([
                            t('reminders.alreadySet'),
                            t(`sounds.${reminder.soundId}`),
                        ])}
                        action={
                            <HeaderAction
                                icon="trash-can-outline"
                                label={t('reminders.remove', { name: time })}
                                onPress={() => {
                                    removeReminders([reminder])
                                }}
                            />
                        }
                    />
                )
            })}
            {reminders.length > 0 && <Divider bold style={styles.divider} />}
        </>
    )
}

const styles = StyleSheet.create({
    divider: {
        marginHorizontal: SCREEN_MARGIN,
        marginTop: 4,
        marginBottom: 12,
    },
})
