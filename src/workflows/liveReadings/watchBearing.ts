import { shallow } from 'zustand/vanilla/shallow'
import { computeBearing } from '../../domain/bearing'
import type { Bearing } from '../../domain/location'
import type { CameraFacing } from '../../services/cameraPreview'
import type { Unsubscribe } from '../../services/subscription'
import type { Dependencies } from '../dependencies'

const BEARING_TIMEOUT_MS = 1500

/** Publishes the bearing. It is cleared when readings stop, so that a stale one is never stamped. */
export function watchBearing(
    { compassSource, liveReadingsStore }: Dependencies,
    facing: CameraFacing,
): Unsubscribe {
    let expiryTimer: ReturnType<typeof setTimeout> | undefined

    function setBearing(bearing: Bearing | null): void {
        if (!shallow(bearing, liveReadingsStore.getState().bearing)) {
            liveReadingsStore.setState({ bearing })
        }
    }

    const unsubscribe = compassSource.watchCompass((reading) => {
        setBearing(computeBearing(reading, facing))
        clearTimeout(expiryTimer)
        expiryTimer = setTimeout(() => {
            setBearing(null)
        }, BEARING_TIMEOUT_MS)
    })

    return () => {
        unsubscribe()
        clearTimeout(expiryTimer)
        setBearing(null)
    }
}
