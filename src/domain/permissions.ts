export const PERMISSION_NAMES = [
    'camera',
    'location',
    'notifications',
    'mediaLibrary',
] as const

/** `mediaLibrary` is add-only access. */
export type PermissionName = (typeof PERMISSION_NAMES)[number]

/** `denied` can be requested again; `blocked` can only be changed in the system settings. */
export type PermissionStatus = 'undetermined' | 'granted' | 'denied' | 'blocked'

export type PermissionStatuses = Readonly<
    Record<PermissionName, PermissionStatus>
>
