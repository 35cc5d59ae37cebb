import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useStore } from 'zustand'
import { ActionButton } from '../../components/ActionButton'
import { EmptyState } from '../../components/EmptyState'
import { ReminderPermissionNotice } from '../../components/reminders/ReminderPermissionNotice'
import { Screen } from '../../components/Screen'
import { ScreenHeader } from '../../components/ScreenHeader'
import { useDependencies } from '../../context/DependenciesContext'
import { selectActiveReminders } from '../../domain/reminderList'
import { SCREEN_MARGIN } from '../../theme/theme'
import { ReminderList } from './ReminderList'

export function RemindersScreen(): ReactNode {
    const { t } = useTranslation()
    const reminders = useStore(
        useDependencies().reminderStore,
        selectActiveReminders,
    )

    return (
        <Screen header={<ScreenHeader title={t('navigation.reminders')} />}>
            {reminders.length > 0 ? (
                <ReminderList />
            ) : (
                <>
                    <ReminderPermissionNotice style={styles.notice} />
                    <EmptyState
                        icon="bell-outline"
                        title={t('reminders.emptyTitle')}
                        message={t('reminders.emptyMessage')}
                    >
                        <ActionButton
                            icon="image-multiple-outline"
                            label={t('reminders.choosePhoto')}
                            onPress={() => {
                                router.dismissTo('/gallery')
                            }}
                        />
                    </EmptyState>
                </>
            )}
        </Screen>
    )
}

const styles = StyleSheet.create({
    notice: { paddingHorizontal: SCREEN_MARGIN, paddingTop: 4 },
})
