import Constants from 'expo-constants'
import * as Notifications from 'expo-notifications'
import { Linking, Platform } from 'react-native'
import type { SoundId } from '../../domain/reminder'
import type { NotificationText, ReminderScheduler } from '../reminderScheduler'
import type { Unsubscribe } from '../subscription'

/** `undefined` selects the system's default sound. */
function getSoundFileName(soundId: SoundId): string | undefined {
    return soundId === 'system' ? undefined : `${soundId}.wav`
}

/** Resolves with the channel id. An app cannot change a channel's sound, so each sound has its own. */
async function createAndroidChannel(
    soundId: SoundId,
    name: string,
): Promise<string> {
    const channelId = `reminder-${soundId}`
    const sound = getSoundFileName(soundId)
    await Notifications.setNotificationChannelAsync(channelId, {
        name,
        importance: Notifications.AndroidImportance.HIGH,
        enableVibrate: true,
        // A `sound` key without a value would make the channel silent.
        ...(sound === undefined ? {} : { sound }),
    })
    return channelId
}

async function scheduleNotification(
    photoId: string,
    fireAt: Date,
    soundId: SoundId,
    { title, body, channelName }: NotificationText,
): Promise<string> {
    // Android would resolve with an id and never deliver the notification.
    if (fireAt.getTime() <= Date.now()) {
        throw new RangeError(
            `fireAt must be in the future, received ${fireAt.toISOString()}`,
        )
    }
    const channelId =
        Platform.OS === 'android'
            ? await createAndroidChannel(soundId, channelName)
            : undefined

    return Notifications.scheduleNotificationAsync({
        content: {
            title,
            body,
            data: { photoId },
            sound: getSoundFileName(soundId) ?? true,
        },
        trigger: {
            type: Notifications.SchedulableTriggerInputTypes.DATE,
            // iOS truncates to whole seconds, which could move the time into the past.
            date: Math.ceil(fireAt.getTime() / 1000) * 1000,
            channelId,
        },
    })
}

function watchTaps(onTap: (photoId: string) => void): Unsubscribe {
    let handledId: string | null = null

    function handleResponse({
        notification,
    }: Notifications.NotificationResponse): void {
        // The native module would otherwise report this tap again after a reload.
        Notifications.clearLastNotificationResponse()
        const { identifier, content } = notification.request
        const photoId = content.data?.photoId
        // The tap that launches the app can arrive both as the last response and as an event.
        if (typeof photoId === 'string' && identifier !== handledId) {
            handledId = identifier
            onTap(photoId)
        }
    }

    const subscription =
        Notifications.addNotificationResponseReceivedListener(handleResponse)
    const launchResponse = Notifications.getLastNotificationResponse()
    if (launchResponse) {
        handleResponse(launchResponse)
    }
    return () => {
        subscription.remove()
    }
}

async function openSystemSoundSettings(channelName: string): Promise<void> {
    const channelId = await createAndroidChannel('system', channelName)
    const extras = [
        {
            key: 'android.provider.extra.APP_PACKAGE',
            value: Constants.expoConfig?.android?.package ?? '',
        },
        { key: 'android.provider.extra.CHANNEL_ID', value: channelId },
    ]
    // Android 7 has no channel settings.
    await Linking.sendIntent(
        'android.settings.CHANNEL_NOTIFICATION_SETTINGS',
        extras,
    ).catch(() => Linking.openSettings())
}

export function createDeviceReminderScheduler(): ReminderScheduler {
    return {
        schedule: scheduleNotification,
        cancel: (notificationId) =>
            Notifications.cancelScheduledNotificationAsync(notificationId),
        getScheduledIds: async () => {
            const requests =
                await Notifications.getAllScheduledNotificationsAsync()
            return requests.map(({ identifier }) => identifier)
        },
        watchTaps,
        canScheduleExactAlarms: async () =>
            (await Notifications.getExactAlarmPermissionsAsync()).granted,
        requestExactAlarms: async () =>
            (await Notifications.requestExactAlarmPermissionsAsync()).granted,
        openSystemSoundSettings,
    }
}
