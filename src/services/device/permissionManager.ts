import { PermissionStatus as NativeStatus, type PermissionResponse } from 'expo'
import { Camera } from 'expo-camera'
import * as Location from 'expo-location'
import * as MediaLibrary from 'expo-media-library'
import * as Notifications from 'expo-notifications'
import { Linking, Platform } from 'react-native'
import type { PermissionName, PermissionStatus } from '../../domain/permissions'
import type { PermissionManager } from '../permissionManager'

interface NativePermission {
    readonly get: () => Promise<PermissionResponse>
    readonly request: () => Promise<PermissionResponse>
}

const IS_WRITE_ONLY = true

const NATIVE_PERMISSIONS: Record<PermissionName, NativePermission> = {
    camera: {
        get: () => Camera.getCameraPermissionsAsync(),
        request: () => Camera.requestCameraPermissionsAsync(),
    },
    location: {
        get: () => Location.getForegroundPermissionsAsync(),
        request: () => Location.requestForegroundPermissionsAsync(),
    },
    notifications: {
        get: () => Notifications.getPermissionsAsync(),
        request: () => Notifications.requestPermissionsAsync(),
    },
    mediaLibrary: {
        get: () => MediaLibrary.getPermissionsAsync(IS_WRITE_ONLY, []),
        request: () => MediaLibrary.requestPermissionsAsync(IS_WRITE_ONLY, []),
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
            convertResponse(await NATIVE_PERMISSIONS[name].get()),
        requestPermission: async (name) =>
            convertResponse(await NATIVE_PERMISSIONS[name].request()),
        openAppSettings: () => Linking.openSettings(),
        openLocationSettings: () =>
            Platform.OS === 'android'
                ? Linking.sendIntent(
                      'android.settings.LOCATION_SOURCE_SETTINGS',
                  )
                : Linking.openSettings(),
    }
}
