import { useEffect } from 'react'
import { useStore } from 'zustand'
import { useDependencies } from '../../context/DependenciesContext'
import { recordGrantedPermissions } from '../../workflows/settings/permissions'

/** True on first launch, and after a granted permission is revoked until the user continues without it. */
export function usePermissionsRequired(): boolean {
    const dependencies = useDependencies()
    const statuses = useStore(dependencies.permissionStore)
    const { hasCompletedOnboarding, grantedPermissions } = useStore(
        dependencies.installationStore,
    )

    useEffect(() => {
        recordGrantedPermissions(dependencies, statuses).catch(
            dependencies.logger.logError,
        )
    }, [dependencies, statuses])

    return (
        !hasCompletedOnboarding ||
        grantedPermissions.some((name) => statuses[name] !== 'granted')
    )
}
