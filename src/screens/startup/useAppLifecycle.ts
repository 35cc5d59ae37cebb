import { hide as hideSplashScreen } from 'expo-splash-screen'
import { useEffect } from 'react'
import { useDependencies } from '../../context/DependenciesContext'
import { useForegroundEffect } from '../../context/useForegroundEffect'
import { resumeRendering } from '../../workflows/recovery/resumeRendering'
import { refreshPermissions } from '../../workflows/settings/permissions'
import { runStartupMaintenance } from '../../workflows/startup'

/** Starts the work that follows the first frame and each return to the foreground. */
export function useAppLifecycle(): void {
    const dependencies = useDependencies()

    useEffect(() => {
        hideSplashScreen()
        runStartupMaintenance(dependencies).catch(dependencies.logger.logError)
        return dependencies.networkMonitor.watchConnectivity((isOnline) => {
            dependencies.networkStore.setState({ isOnline })
        })
    }, [dependencies])

    useForegroundEffect(() => {
        refreshPermissions(dependencies).catch(dependencies.logger.logError)
        resumeRendering(dependencies).catch(dependencies.logger.logError)
    })
}
