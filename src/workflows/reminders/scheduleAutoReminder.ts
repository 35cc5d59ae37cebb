import { addMinutes } from 'date-fns/addMinutes'
import type { Photo } from '../../domain/photo'
import type { Dependencies } from '../dependencies'
import { addReminders, createReminder } from './addReminders'

/** Does nothing unless `autoReminderOn` is set and the notification permission is granted. */
export async function scheduleAutoReminder(
    dependencies: Dependencies,
    photo: Photo,
): Promise<void> {
    const settings = dependencies.settingsStore.getState()
    const permissions = dependencies.permissionStore.getState()
    if (!settings.autoReminderOn || permissions.notifications !== 'granted') {
        return
    }
    const reminder = createReminder({
        photoId: photo.id,
        fireAt: addMinutes(photo.capturedAt, settings.autoReminderDelayMin),
        soundId: settings.defaultSoundId,
    })
    await addReminders(dependencies, [reminder])
}
