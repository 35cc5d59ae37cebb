import { useEffect } from 'react'
import { useStore } from 'zustand'
import type { CameraFacing } from '../services/cameraPreview'
import { watchBearing } from '../workflows/liveReadings/watchBearing'
import { watchFixes } from '../workflows/liveReadings/watchFixes'
import { watchProviderData } from '../workflows/liveReadings/watchProviderData'
import { useDependencies } from './DependenciesContext'
import { useIsScreenActive } from './useIsScreenActive'

/** Updates `liveReadingsStore` while the calling screen is active. A reading does not re-render the caller. */
export function useLiveReadings(facing: CameraFacing = 'back'): void {
    const dependencies = useDependencies()
    const isActive = useIsScreenActive()
    const isLocationGranted = useStore(
        dependencies.permissionStore,
        (statuses) => statuses.location === 'granted',
    )
    const showBearing = useStore(
        dependencies.settingsStore,
        (settings) => settings.showBearing,
    )

    useEffect(() => {
        if (!isLocationGranted) {
            dependencies.liveReadingsStore.setState({ fix: null })
            return undefined
        }
        return isActive ? watchFixes(dependencies) : undefined
    }, [dependencies, isActive, isLocationGranted])

    useEffect(
        () => (isActive ? watchProviderData(dependencies) : undefined),
        [dependencies, isActive],
    )

    useEffect(
        () =>
            isActive && showBearing
                ? watchBearing(dependencies, facing)
                : undefined,
        [dependencies, isActive, showBearing, facing],
    )
}
