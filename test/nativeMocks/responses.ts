import { PermissionStatus, type PermissionResponse } from 'expo'

export function buildPermissionResponse(
    status = PermissionStatus.GRANTED,
    canAskAgain = true,
): PermissionResponse {
    return {
        status,
        canAskAgain,
        granted: status === PermissionStatus.GRANTED,
        expires: 'never',
    }
}

export function buildNativeError(code: string): Error {
    return Object.assign(new Error(code), { code })
}
