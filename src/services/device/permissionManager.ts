import { PermissionStatus as NativeStatus, type PermissionResponse } from 'expo'
import { Camera } from 'expo-camera'
import * as Location from 'expo-location'
import * as MediaLibrary from 'expo-media-library'
import * as Notifications from 'expo-notifications'
import { Linking, Platform } from 'react-native'
import type { PermissionName, PermissionStatus } from '../../domain/permissions'
import type { PermissionManager } from '../permissionManager'

interface NativePermission {
    readonly getPermission: () => Promise<PermissionResponse>
    readonly requestPermission: () => Promise<PermissionResponse>
}

const IS_WRITE_ONLY = true

const NATIVE_PERMISSIONS: Record<PermissionName, NativePermission> = {
    camera: {
        getPermission: () => Camera.getCameraPermissionsAsync(),
        requestPermission: () => Camera.requestCameraPermissionsAsync(),
    },
    location: {
        getPermission: () => Location.getForegroundPermissionsAsync(),
        requestPermission: () => Location.requestForegroundPermissionsAsync(),
    },
    notifications: {
        getPermission: () => Notifications.getPermissionsAsync(),
        requestPermission: () => Notifications.requestPermissionsAsync(),
    },
    mediaLibrary: {
        getPermission: () =>
            MediaLibrary.getPermissionsAsync(IS_WRITE_ONLY, []),
        requestPermission: () =>
            MediaLibrary.requestPermissionsAsync(IS_WRITE_ONLY, []),
    },
}

/** Ignores `granted`, which Android keeps true while the app's notifications are switched off. */
function convertResponse({
    status,
    canAskAgain,
}: PermissionResponse): PermissionStatus {
    switch (status) {
        case NativeStatus.GRANTED:
            return 'granted'
        case NativeStatus.UNDETERMINED:
            return 'undetermined'
        case NativeStatus.DENIED:
            return canAskAgain ? 'denied' : 'blocked'
    }
}

export function createDevicePermissionManager(): PermissionManager {
    return {
        getStatus: async (name) =>
            convertResponse(await NATIVE_PERMISSIONS[name].getPermission()),
        requestPermission: async (name) =>
            convertResponse(await NATIVE_PERMISSIONS[name].requestPermission()),
        openAppSettings: () => Linking.openSettings(),
        openLocationSettings: () =>
            Platform.OS === 'android'
                ? Linking.sendIntent(
                      'android.settings.LOCATION_SOURCE_SETTINGS',
                  )
                : Linking.openSettings(),
    }
}
