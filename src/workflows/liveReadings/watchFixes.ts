import { convertFixToLocation, deriveAltitudes } from '../../domain/altitude'
import { acceptFix } from '../../domain/fixFreshness'
import type { LocationFix } from '../../domain/location'
import type { Unsubscribe } from '../../services/subscription'
import type { Dependencies } from '../dependencies'
import { startPolling } from '../timers'

/** Android sends no event when location services are switched from the quick settings. */
const AVAILABILITY_POLL_INTERVAL_MS = 3000

async function publishFix(
    { liveReadingsStore }: Dependencies,
    fix: LocationFix,
): Promise<void> {
    // The fix is published first, because the geoid grid may still have to load.
    liveReadingsStore.setState({ fix })
    const { altitudeHae, altitudeMsl } = await deriveAltitudes(
        convertFixToLocation(fix),
    )
    if (liveReadingsStore.getState().fix === fix) {
        liveReadingsStore.setState({ altitudes: { altitudeHae, altitudeMsl } })
    }
}

function startLocationWatch(dependencies: Dependencies): Unsubscribe {
    let latestFix: LocationFix | null = null
    return dependencies.locationSource.watchLocation((fix) => {
        latestFix = acceptFix(latestFix, fix)
        publishFix(dependencies, latestFix).catch(dependencies.logger.logError)
    })
}

/** Publishes fixes and the location availability. Requires the location permission. */
export function watchFixes(dependencies: Dependencies): Unsubscribe {
    const { locationSource, liveReadingsStore, logger } = dependencies
    let stopLocationWatch = startLocationWatch(dependencies)
    let isStopped = false

    async function updateAvailability(): Promise<void> {
        const locationAvailability = await locationSource.getAvailability()
        const previousAvailability =
            liveReadingsStore.getState().locationAvailability
        if (isStopped || locationAvailability === previousAvailability) {
            return
        }
        liveReadingsStore.setState({ locationAvailability })
        // A watch that ended or failed to start while services were off does not resume.
        stopLocationWatch()
        stopLocationWatch = startLocationWatch(dependencies)
    }

    const stopPolling = startPolling(() => {
        updateAvailability().catch(logger.logError)
    }, AVAILABILITY_POLL_INTERVAL_MS)

    return () => {
        isStopped = true
        stopPolling()
        stopLocationWatch()
    }
}
