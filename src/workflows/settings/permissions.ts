import {
    PERMISSION_NAMES,
    type PermissionName,
    type PermissionStatus,
    type PermissionStatuses,
} from '../../domain/permissions'
import type { Dependencies } from '../dependencies'

/** The permissions that `PermissionsScreen` requests. `mediaLibrary` is requested by its setting. */
export const ONBOARDING_PERMISSION_NAMES = [
    'camera',
    'location',
    'notifications',
] as const

export async function refreshPermissions({
    permissionManager,
    permissionStore,
}: Dependencies): Promise<void> {
    await Promise.all(
        PERMISSION_NAMES.map(async (name) => {
            permissionStore.setState({
                [name]: await permissionManager.getStatus(name),
            })
        }),
    )
}

/** Shows the system prompt, or the system settings if the prompt is no longer available. */
export async function requestPermission(
    { permissionManager, permissionStore }: Dependencies,
    name: PermissionName,
): Promise<PermissionStatus> {
    if (permissionStore.getState()[name] === 'blocked') {
        await permissionManager.openAppSettings()
        return 'blocked'
    }
    const status = await permissionManager.requestPermission(name)
    permissionStore.setState({ [name]: status })
    return status
}

function getGrantedNames(statuses: PermissionStatuses): PermissionName[] {
    return ONBOARDING_PERMISSION_NAMES.filter(
        (name) => statuses[name] === 'granted',
    )
}

/** Stores each new grant, so that its revocation can be detected later. */
export async function recordGrantedPermissions(
    { installationStore }: Dependencies,
    statuses: PermissionStatuses,
): Promise<void> {
    const { grantedPermissions } = installationStore.getState()
    const newNames = getGrantedNames(statuses).filter(
        (name) => !grantedPermissions.includes(name),
    )
    if (newNames.length > 0) {
        await installationStore.updateState({
            grantedPermissions: [...grantedPermissions, ...newNames],
        })
    }
}

/** Prompts for the camera and location if they were never requested, then accepts the resulting statuses. */
export async function completeOnboarding(
    dependencies: Dependencies,
): Promise<void> {
    const { installationStore, permissionStore } = dependencies
    for (const name of ['camera', 'location'] as const) {
        if (permissionStore.getState()[name] === 'undetermined') {
            await requestPermission(dependencies, name)
        }
    }
    await installationStore.updateState({
        hasCompletedOnboarding: true,
        grantedPermissions: getGrantedNames(permissionStore.getState()),
    })
}
