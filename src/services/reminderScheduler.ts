import type { SoundId } from '../domain/reminder'
import type { Unsubscribe } from './subscription'

/** Translated text of a notification and of its Android channel. */
export interface NotificationText {
    readonly title: string
    readonly body: string
    readonly channelName: string
}

export interface ReminderScheduler {
    /** Resolves with the notification id. Rejects if `fireAt` is not in the future. */
    readonly schedule: (
        photoId: string,
        fireAt: Date,
        soundId: SoundId,
        text: NotificationText,
    ) => Promise<string>
    readonly cancel: (notificationId: string) => Promise<void>
    readonly getScheduledIds: () => Promise<string[]>
    /** Also reports, once, the tap that launched the app. */
    readonly watchTaps: (onTap: (photoId: string) => void) => Unsubscribe
    /** Always true on iOS. */
    readonly canScheduleExactAlarms: () => Promise<boolean>
    /** Resolves with the permission state once the user returns from the system settings. */
    readonly requestExactAlarms: () => Promise<boolean>
    /** Android only: opens the settings of the channel behind the `system` sound. */
    readonly openSystemSoundSettings: (channelName: string) => Promise<void>
}
