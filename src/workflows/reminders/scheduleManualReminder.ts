import { ReminderError } from '../../domain/reminderList'
import type { Dependencies } from '../dependencies'
import {
    addReminders,
    createReminder,
    type ReminderRequest,
} from './addReminders'
import { cancelReminders, dismissDueReminders } from './cancelReminders'

/**
 * Replaces the photo's overdue reminders. After a failure no new reminder remains, so a
 * retry adds only one.
 */
export async function scheduleManualReminder(
    dependencies: Dependencies,
    request: ReminderRequest,
): Promise<void> {
    const reminder = createReminder(request)
    if (request.fireAt.getTime() <= Date.now()) {
        throw new ReminderError(
            'past_time',
            `fireAt must be in the future, received ${reminder.fireAt}`,
        )
    }
    try {
        await addReminders(dependencies, [reminder])
        await dismissDueReminders(dependencies, request.photoId)
    } catch (error) {
        await cancelReminders(dependencies, ({ id }) => id === reminder.id)
        throw error
    }
}
