import { randomUUID } from 'expo-crypto'
import type { Reminder, SoundId } from '../../domain/reminder'
import { insertReminders } from '../../domain/reminderList'
import type { Dependencies } from '../dependencies'
import { reconcileReminders } from './reconcileReminders'

export interface ReminderRequest {
    readonly photoId: string
    readonly fireAt: Date
    readonly soundId: SoundId
}

export function createReminder({
    photoId,
    fireAt,
    soundId,
}: ReminderRequest): Reminder {
    return {
        id: randomUUID(),
        photoId,
        fireAt: fireAt.toISOString(),
        soundId,
        notificationId: null,
        state: 'scheduled',
    }
}

/** Stores `reminders` before it registers their notifications, so that an interruption loses none. */
export async function addReminders(
    dependencies: Dependencies,
    reminders: readonly Reminder[],
): Promise<void> {
    const { reminderStore } = dependencies
    await reminderStore.updateState({
        reminders: insertReminders(
            reminderStore.getState().reminders,
            reminders,
        ),
    })
    await reconcileReminders(dependencies)
}
