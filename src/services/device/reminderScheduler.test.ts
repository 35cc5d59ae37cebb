import { PermissionStatus } from 'expo'
import * as Notifications from 'expo-notifications'
import { Linking, Platform } from 'react-native'
import { buildPermissionResponse } from '../../../test/nativeMocks/responses'
import { createDeviceReminderScheduler } from './reminderScheduler'

jest.mock('expo-constants', () => ({
    expoConfig: { android: { package: 'app.trigpoint.camera' } },
}))
jest.mock('expo-notifications', () => ({
    AndroidImportance: { HIGH: 6 },
    SchedulableTriggerInputTypes: { DATE: 'date' },
    addNotificationResponseReceivedListener: jest.fn(),
    clearLastNotificationResponse: jest.fn(),
    getExactAlarmPermissionsAsync: jest.fn(),
    getLastNotificationResponse: jest.fn(),
    scheduleNotificationAsync: jest.fn(),
    setNotificationChannelAsync: jest.fn(),
}))

const TEXT = { title: 'Title', body: 'Body', channelName: 'Channel' }

const notifications = jest.mocked(Notifications)
const scheduler = createDeviceReminderScheduler()

beforeEach(() => {
    jest.clearAllMocks()
    notifications.getLastNotificationResponse.mockReturnValue(null)
    jest.useFakeTimers({ now: 10_000 })
})

describe('schedule', () => {
    it('sets the sound in the content and, on Android, selects its channel', async () => {
        await scheduler.schedule('photo-1', new Date(70_000), 'harp', TEXT)

        expect(notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
            content: {
                title: 'Title',
                body: 'Body',
                data: { photoId: 'photo-1' },
                sound: 'harp.wav',
            },
            trigger: {
                type: 'date',
                date: 70_000,
                channelId: Platform.select({ android: 'reminder-harp' }),
            },
        })
    })

    it.each([
        ['harp', { sound: 'harp.wav' }],
        ['system', {}],
    ] as const)(
        'creates the channel for the %s sound on Android only',
        async (soundId, soundOption) => {
            await scheduler.schedule('photo-1', new Date(70_000), soundId, TEXT)

            const channel = {
                name: 'Channel',
                importance: 6,
                enableVibrate: true,
                ...soundOption,
            }
            expect([
                ...notifications.setNotificationChannelAsync.mock.calls.flat(),
            ]).toStrictEqual(
                Platform.select({
                    android: [`reminder-${soundId}`, channel],
                    ios: [],
                }),
            )
        },
    )

    it('rounds the time up to a whole second', async () => {
        await scheduler.schedule('photo-1', new Date(10_400), 'harp', TEXT)

        expect(
            notifications.scheduleNotificationAsync.mock.lastCall,
        ).toMatchObject([{ trigger: { date: 11_000 } }])
    })

    it('rejects a time that is not in the future', async () => {
        await expect(
            scheduler.schedule('photo-1', new Date(10_000), 'harp', TEXT),
        ).rejects.toThrow('fireAt must be in the future')
    })
})

describe('watchTaps', () => {
    const content = {
        title: null,
        subtitle: null,
        body: null,
        sound: null,
        image: null,
        badge: null,
        launchImageName: null,
        attachments: [],
        threadIdentifier: null,
        categoryIdentifier: null,
        data: { photoId: 'photo-1' },
    }
    const RESPONSE: Notifications.NotificationResponse = {
        actionIdentifier: 'default',
        notification: {
            date: 0,
            request: { identifier: 'notification-1', trigger: null, content },
        },
    }

    function mockLaunchTap() {
        notifications.getLastNotificationResponse.mockReturnValue(RESPONSE)
        notifications.clearLastNotificationResponse.mockImplementation(() => {
            notifications.getLastNotificationResponse.mockReturnValue(null)
        })
    }

    function collectTaps() {
        const photoIds: string[] = []
        scheduler.watchTaps((photoId) => photoIds.push(photoId))
        return photoIds
    }

    function emitTap() {
        notifications.addNotificationResponseReceivedListener.mock.lastCall?.[0](
            RESPONSE,
        )
    }

    it('reports a tap while the app is running', () => {
        const photoIds = collectTaps()

        emitTap()

        expect(photoIds).toEqual(['photo-1'])
    })

    it('reports the launch tap to the first watcher only', () => {
        mockLaunchTap()

        expect([collectTaps(), collectTaps()]).toEqual([['photo-1'], []])
    })

    it('ignores an event that repeats the launch tap', () => {
        mockLaunchTap()
        const photoIds = collectTaps()

        emitTap()

        expect(photoIds).toEqual(['photo-1'])
    })
})

it('reports a denied exact-alarm permission', async () => {
    notifications.getExactAlarmPermissionsAsync.mockResolvedValue(
        buildPermissionResponse(PermissionStatus.DENIED),
    )

    expect(await scheduler.canScheduleExactAlarms()).toBe(false)
})

describe('openSystemSoundSettings', () => {
    it('opens the settings of the system channel', async () => {
        const sendIntent = jest.spyOn(Linking, 'sendIntent').mockResolvedValue()

        await scheduler.openSystemSoundSettings('Channel')

        expect(sendIntent).toHaveBeenCalledWith(
            'android.settings.CHANNEL_NOTIFICATION_SETTINGS',
            [
                {
                    key: 'android.provider.extra.APP_PACKAGE',
                    value: 'app.trigpoint.camera',
                },
                {
                    key: 'android.provider.extra.CHANNEL_ID',
                    value: 'reminder-system',
                },
            ],
        )
    })

    it('opens the app settings if no activity handles the intent', async () => {
        jest.spyOn(Linking, 'sendIntent').mockRejectedValue(
            new Error('Could not launch Intent'),
        )
        const openSettings = jest
            .spyOn(Linking, 'openSettings')
            .mockResolvedValue()

        await scheduler.openSystemSoundSettings('Channel')

        expect(openSettings).toHaveBeenCalledTimes(1)
    })
})
