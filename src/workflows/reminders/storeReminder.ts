import { randomUUID } from 'expo-crypto'
import type { Reminder, SoundId } from '../../domain/reminder'
import { insertReminder } from '../../domain/reminderList'
import type { Dependencies } from '../dependencies'

export interface ReminderRequest {
    readonly photoId: string
    readonly fireAt: Date
    readonly soundId: SoundId
}

/** Adds a reminder to the stored list. `reconcileReminders` registers its notification. */
export async function storeReminder(
    { reminderStore }: Dependencies,
    { photoId, fireAt, soundId }: ReminderRequest,
): Promise<Reminder> {
    const reminder: Reminder = {
        id: randomUUID(),
        photoId,
        fireAt: fireAt.toISOString(),
        soundId,
        notificationId: null,
        state: 'scheduled',
    }
    await reminderStore.updateState({
        reminders: insertReminder(reminderStore.getState().reminders, reminder),
    })
    return reminder
}
