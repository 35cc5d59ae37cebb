import { FlashList } from '@shopify/flash-list'
import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'
import { FlashListCell } from '../../components/FlashListCell'
import { Notice } from '../../components/Notice'
import { ReminderPermissionNotice } from '../../components/reminders/ReminderPermissionNotice'
import { useReminderRemoval } from '../../components/reminders/useReminderRemoval'
import { useReminderTimeFormatter } from '../../components/reminders/useReminderTimeFormatter'
import { Footnote, SectionTitle } from '../../components/Section'
import { useDependencies } from '../../context/DependenciesContext'
import type { Reminder } from '../../domain/reminder'
import {
    OVERDUE_RETENTION_DAYS,
    selectOverdueReminders,
    selectScheduledReminders,
} from '../../domain/reminderList'
import { SCREEN_MARGIN } from '../../theme/theme'
import { ReminderRow } from './ReminderRow'

type SectionName = 'overdue' | 'upcoming'
type ListItem = SectionName | Reminder

function buildSection(
    name: SectionName,
    reminders: readonly Reminder[],
): ListItem[] {
    return reminders.length > 0 ? [name, ...reminders] : []
}

export function ReminderList(): ReactNode {
    const { t } = useTranslation()
    const { reminderStore } = useDependencies()
    const overdueReminders = useStore(reminderStore, selectOverdueReminders)
    const scheduledReminders = useStore(reminderStore, selectScheduledReminders)
    const formatReminderTime = useReminderTimeFormatter()
    const removeReminders = useReminderRemoval()

    function renderSectionHeader(name: SectionName): ReactElement {
        return name === 'overdue' ? (
            <View style={styles.notice}>
                <Notice
                    icon="bell-ring-outline"
                    tone="warning"
                    text={t('reminders.overdue', {
                        count: overdueReminders.length,
                    })}
                    action={{
                        label: t('reminders.clearOverdue'),
                        onPress: () => {
                            removeReminders(overdueReminders)
                        },
                    }}
                />
            </View>
        ) : (
            <View style={styles.caption}>
                <SectionTitle>{t('reminders.upcoming')}</SectionTitle>
            </View>
        )
    }

    return (
        <FlashList
            CellRendererComponent={FlashListCell}
            data={[
                ...buildSection('overdue', overdueReminders),
                ...buildSection('upcoming', scheduledReminders),
            ]}
            keyExtractor={(item) => (typeof item === 'string' ? item : item.id)}
            getItemType={(item) =>
                typeof item === 'string' ? item : 'reminder'
            }
            // A reminder that becomes overdue must not be inserted above the viewport.
            maintainVisibleContentPosition={{ disabled: true }}
            contentContainerStyle={styles.content}
            ListHeaderComponent={
                <ReminderPermissionNotice style={styles.notice} />
            }
            ListFooterComponent={
                overdueReminders.length > 0 ? (
                    <View style={styles.caption}>
                        <Footnote>
                            {t('reminders.retention', {
                                count: OVERDUE_RETENTION_DAYS,
                            })}
                        </Footnote>
                    </View>
                ) : null
            }
            renderItem={({ item }) =>
                typeof item === 'string' ? (
                    renderSectionHeader(item)
                ) : (
                    <ReminderRow
                        reminder={item}
                        timeText={formatReminderTime(item.fireAt)}
                        onRemove={() => {
                            removeReminders([item])
                        }}
                    />
                )
            }
        />
    )
}

const styles = StyleSheet.create({
    content: { paddingBottom: 24 },
    notice: {
        paddingHorizontal: SCREEN_MARGIN,
        paddingTop: 4,
        paddingBottom: 8,
    },
    caption: {
        paddingHorizontal: SCREEN_MARGIN,
        paddingTop: 12,
        paddingBottom: 4,
    },
})
