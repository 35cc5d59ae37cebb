import type { TFunction } from 'i18next'
import type { Photo } from '../../domain/photo'
import type { SoundId } from '../../domain/reminder'
import { isolateLeftToRight, joinParts } from '../../domain/text'
import type { NotificationText } from '../../services/reminderScheduler'

export function getChannelName(soundId: SoundId, t: TFunction): string {
    return t('reminders.channelName', { sound: t(`sounds.${soundId}`) })
}

/** @param photo `undefined` while its shard has not loaded. */
export function getNotificationText(
    photo: Photo | undefined,
    soundId: SoundId,
    t: TFunction,
): NotificationText {
    return {
        title: t('reminders.notificationTitle'),
        body: photo
            ? joinParts([
                  photo.projectName,
                  photo.dynamicNote || isolateLeftToRight(photo.fileName),
              ])
            : t('reminders.notificationBody'),
        channelName: getChannelName(soundId, t),
    }
}
