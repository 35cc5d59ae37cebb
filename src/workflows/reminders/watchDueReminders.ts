import { selectScheduledReminders } from '../../domain/reminderList'
import type { Unsubscribe } from '../../services/subscription'
import type { Dependencies } from '../dependencies'
import { reconcileReminders } from './reconcileReminders'

/** Lets the operating system deliver the notification first, which frees capacity for the next one. */
const DELIVERY_MARGIN_MS = 2000
/** A longer delay overflows the timer, which then fires at once. */
const MAX_TIMER_DELAY_MS = 2 ** 31 - 1

/** Reconciles each time a reminder becomes due while the app is running. */
export function watchDueReminders(dependencies: Dependencies): Unsubscribe {
    const { reminderStore, logger } = dependencies
    let timer: ReturnType<typeof setTimeout> | undefined

    function resetTimer(): void {
        clearTimeout(timer)
        const [nextReminder] = selectScheduledReminders(
            reminderStore.getState(),
        )
        if (!nextReminder) {
            return
        }
        const remainingMs = Math.max(
            Date.parse(nextReminder.fireAt) - Date.now(),
            0,
        )
        timer = setTimeout(
            () => {
                reconcileReminders(dependencies).catch(logger.logError)
            },
            Math.min(remainingMs + DELIVERY_MARGIN_MS, MAX_TIMER_DELAY_MS),
        )
    }

    resetTimer()
    const unsubscribe = reminderStore.subscribe(resetTimer)
    return () => {
        unsubscribe()
        clearTimeout(timer)
    }
}
