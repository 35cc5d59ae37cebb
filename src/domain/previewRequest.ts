import { getDistanceM } from './distance'
import type { Coordinates } from './location'

const MIN_REFETCH_DISTANCE_M = 25
const MIN_REFETCH_INTERVAL_MS = 15_000
const MAX_VALID_DISTANCE_M = 1000

/** A request for the address and map of the live stamp. */
export interface PreviewRequest {
    readonly coordinates: Coordinates
    readonly requestedAtMs: number
    /** Identifies the settings that select what is requested. */
    readonly settingsKey: string
}

export function isRefetchDue(
    previous: PreviewRequest,
    next: PreviewRequest,
): boolean {
    const distanceM = getDistanceM(previous.coordinates, next.coordinates)
    const elapsedMs = next.requestedAtMs - previous.requestedAtMs
    return (
        previous.settingsKey !== next.settingsKey ||
        (distanceM >= MIN_REFETCH_DISTANCE_M &&
            elapsedMs >= MIN_REFETCH_INTERVAL_MS)
    )
}

/** True when the response to `request` describes a position too far from `coordinates` to be shown. */
export function isOutOfRange(
    request: PreviewRequest,
    coordinates: Coordinates,
): boolean {
    return getDistanceM(request.coordinates, coordinates) > MAX_VALID_DISTANCE_M
}
