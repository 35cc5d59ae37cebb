import { PermissionStatus } from 'expo'
import { Camera } from 'expo-camera'
import * as Location from 'expo-location'
import * as MediaLibrary from 'expo-media-library'
import * as Notifications from 'expo-notifications'
import { Linking, Platform } from 'react-native'
import { buildPermissionResponse } from '../../../test/nativeMocks/responses'
import { createDevicePermissionManager } from './permissionManager'

jest.mock('expo-camera', () => ({
    Camera: {
        getCameraPermissionsAsync: jest.fn(),
        requestCameraPermissionsAsync: jest.fn(),
    },
}))
jest.mock('expo-location', () => ({
    requestForegroundPermissionsAsync: jest.fn(),
}))
jest.mock('expo-media-library', () => ({ requestPermissionsAsync: jest.fn() }))
jest.mock('expo-notifications', () => ({
    getPermissionsAsync: jest.fn(),
    requestPermissionsAsync: jest.fn(),
}))

const permissionManager = createDevicePermissionManager()

it.each([
    [PermissionStatus.GRANTED, true, 'granted'],
    [PermissionStatus.UNDETERMINED, true, 'undetermined'],
    [PermissionStatus.DENIED, true, 'denied'],
    [PermissionStatus.DENIED, false, 'blocked'],
])(
    'converts status %s with canAskAgain %s to %s',
    async (status, canAskAgain, expected) => {
        jest.mocked(Camera.getCameraPermissionsAsync).mockResolvedValue(
            buildPermissionResponse(status, canAskAgain),
        )

        expect(await permissionManager.getStatus('camera')).toBe(expected)
    },
)

it('reports notifications that are switched off as denied although the permission is held', async () => {
    jest.mocked(Notifications.getPermissionsAsync).mockResolvedValue({
        ...buildPermissionResponse(PermissionStatus.DENIED),
        granted: true,
    })

    expect(await permissionManager.getStatus('notifications')).toBe('denied')
})

it.each([
    ['camera', Camera.requestCameraPermissionsAsync, []],
    ['location', Location.requestForegroundPermissionsAsync, []],
    ['notifications', Notifications.requestPermissionsAsync, []],
    ['mediaLibrary', MediaLibrary.requestPermissionsAsync, [true, []]],
] as const)(
    'requests %s with the narrowest scope',
    async (
        name,
        requestNativePermission: () => Promise<unknown>,
        expectedArguments,
    ) => {
        const request = jest
            .mocked(requestNativePermission)
            .mockResolvedValue(buildPermissionResponse())

        expect(await permissionManager.requestPermission(name)).toBe('granted')
        expect(request.mock.lastCall).toEqual(expectedArguments)
    },
)

it('opens the location switch on Android and the app settings on iOS', async () => {
    const openedScreens: string[] = []
    function recordScreen(action = 'app settings') {
        openedScreens.push(action)
        return Promise.resolve()
    }
    jest.spyOn(Linking, 'sendIntent').mockImplementation(recordScreen)
    jest.spyOn(Linking, 'openSettings').mockImplementation(recordScreen)

    await permissionManager.openLocationSettings()

    expect(openedScreens).toEqual([
        Platform.select({
            android: 'android.settings.LOCATION_SOURCE_SETTINGS',
            ios: 'app settings',
        }),
    ])
})
