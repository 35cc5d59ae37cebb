import { useTranslation } from 'react-i18next'
import { useDependencies } from '../../context/DependenciesContext'
import { useSnackbar } from '../../context/SnackbarProvider'
import { useErrorReporter } from '../../context/useErrorReporter'
import type { Reminder } from '../../domain/reminder'
import { addReminders } from '../../workflows/reminders/addReminders'
import { cancelReminders } from '../../workflows/reminders/cancelReminders'

/** Returns a function that removes reminders and offers Undo. */
export function useReminderRemoval(): (reminders: readonly Reminder[]) => void {
    const { t } = useTranslation()
    const dependencies = useDependencies()
    const showSnackbar = useSnackbar()
    const reportError = useErrorReporter()

    return (reminders) => {
        const ids = new Set(reminders.map(({ id }) => id))
        cancelReminders(dependencies, ({ id }) => ids.has(id)).then(() => {
            showSnackbar({
                text: t('reminders.removed', { count: reminders.length }),
                action: {
                    label: t('common.undo'),
                    onPress: () => {
                        addReminders(dependencies, reminders).catch(reportError)
                    },
                },
            })
        }, reportError)
    }
}
