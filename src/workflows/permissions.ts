import {
    PERMISSION_NAMES,
    type PermissionName,
    type PermissionStatus,
} from '../domain/permissions'
import type { Dependencies } from './dependencies'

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
