import { useEffect, useState } from 'react'
import type { CaptureSnapshot } from '../domain/captureSnapshot'
import {
    getLiveSnapshot,
    watchLiveSnapshot,
} from '../workflows/liveReadings/liveSnapshot'
import { useDependencies } from './DependenciesContext'
import { useIsScreenActive } from './useIsScreenActive'

/** Re-renders the caller at least once a second while its screen is active, so call it in a leaf component. */
export function useLiveSnapshot(): CaptureSnapshot {
    const dependencies = useDependencies()
    const isActive = useIsScreenActive()
    const [snapshot, setSnapshot] = useState(() =>
        getLiveSnapshot(dependencies),
    )

    useEffect(
        () =>
            isActive ? watchLiveSnapshot(dependencies, setSnapshot) : undefined,
        [dependencies, isActive],
    )

    return snapshot
}
