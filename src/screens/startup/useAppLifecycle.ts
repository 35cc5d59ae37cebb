import { hide as hideSplashScreen } from 'expo-splash-screen'
import { useEffect } from 'react'
import { useDependencies } from '../../context/DependenciesContext'
import { useForegroundEffect } from '../../context/useForegroundEffect'
import { refreshPermissions } from '../../workflows/permissions'

/** Starts the work that follows the first frame and repeats on each return to the foreground. */
export function useAppLifecycle(): void {
    const dependencies = useDependencies()

    useEffect(() => {
        hideSplashScreen()
        return dependencies.networkMonitor.watchConnectivity((isOnline) => {
            dependencies.networkStore.setState({ isOnline })
        })
    }, [dependencies])

    useForegroundEffect(() => {
        refreshPermissions(dependencies).catch(dependencies.logger.logError)
    })
}
