import type { CaptureSnapshot } from '../../domain/captureSnapshot'
import {
    combineSubscriptions,
    type Unsubscribe,
} from '../../services/subscription'
import { getCaptureSnapshot } from '../capture/getCaptureSnapshot'
import type { Dependencies } from '../dependencies'
import { startPolling } from '../timers'

const CLOCK_INTERVAL_MS = 1000

/** What a photo taken now would show once its address and map have arrived. */
export function getLiveSnapshot(dependencies: Dependencies): CaptureSnapshot {
    const snapshot = getCaptureSnapshot(dependencies, new Date())
    const { address, mapImagePath, altitudes } =
        dependencies.liveReadingsStore.getState()
    if (!snapshot.location) {
        return snapshot
    }
    const location = { ...snapshot.location, ...altitudes }
    return { ...snapshot, location, address, mapImagePath }
}

export function watchLiveSnapshot(
    dependencies: Dependencies,
    onSnapshot: (snapshot: CaptureSnapshot) => void,
): Unsubscribe {
    function publishSnapshot(): void {
        onSnapshot(getLiveSnapshot(dependencies))
    }

    return combineSubscriptions([
        dependencies.liveReadingsStore.subscribe(publishSnapshot),
        dependencies.settingsStore.subscribe(publishSnapshot),
        dependencies.noteStore.subscribe(publishSnapshot),
        dependencies.companyStore.subscribe(publishSnapshot),
        startPolling(publishSnapshot, CLOCK_INTERVAL_MS),
    ])
}
