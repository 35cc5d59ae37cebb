import type { PermissionName, PermissionStatus } from '../domain/permissions'

export interface PermissionManager {
    readonly getStatus: (name: PermissionName) => Promise<PermissionStatus>
    readonly requestPermission: (
        name: PermissionName,
    ) => Promise<PermissionStatus>
    readonly openAppSettings: () => Promise<void>
    /** Opens the location services switch on Android and the app's settings on iOS. */
    readonly openLocationSettings: () => Promise<void>
}
