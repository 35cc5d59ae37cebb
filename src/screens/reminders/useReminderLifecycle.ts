import { useRouter } from 'expo-router'
import { useEffect } from 'react'
import { useDependencies } from '../../context/DependenciesContext'
import { useForegroundEffect } from '../../context/useForegroundEffect'
import { useLanguage } from '../../context/useLanguage'
import {
    useCanNotify,
    useExactAlarmPermission,
} from '../../context/useReminderPermissions'
import { dismissDueReminders } from '../../workflows/reminders/cancelReminders'
import { reconcileReminders } from '../../workflows/reminders/reconcileReminders'
import { rescheduleReminders } from '../../workflows/reminders/rescheduleReminders'
import { watchDueReminders } from '../../workflows/reminders/watchDueReminders'

/**
 * Opens the photo of a tapped notification and keeps the notifications up to date. Call it
 * once, in the root navigator.
 */
export function useReminderLifecycle(): void {
    // The hook queues the launch tap's navigation. The global `router` throws in the first effect.
    const router = useRouter()
    const dependencies = useDependencies()
    const { logError } = dependencies.logger
    const language = useLanguage()
    const canNotify = useCanNotify()
    const canScheduleExactAlarms = useExactAlarmPermission().isGranted

    useEffect(
        () =>
            dependencies.reminderScheduler.watchTaps((photoId) => {
                router.push(`/photo/${photoId}`)
                dismissDueReminders(dependencies, photoId).catch(logError)
            }),
        [dependencies, logError, router],
    )

    useEffect(() => watchDueReminders(dependencies), [dependencies])

    useEffect(() => {
        if (canScheduleExactAlarms !== null) {
            rescheduleReminders(dependencies).catch(logError)
        }
    }, [dependencies, logError, language, canNotify, canScheduleExactAlarms])

    useForegroundEffect(() => {
        reconcileReminders(dependencies).catch(logError)
    })
}
