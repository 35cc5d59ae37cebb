import { MIN_TEMPLATE_SCALE } from '../domain/templates'

const SCALE_DECREMENT = 0.1
const UNCOVERED_HEIGHT_FRACTION = 0.25

/** One candidate arrangement of a stamp. */
export interface StampFit {
    /** The number of earlier candidates, all of which overflowed. */
    readonly overflowCount: number
    readonly scale: number
    readonly isWidened: boolean
    readonly isMapCompact: boolean
    /** The fraction of the photo's height that the stamp must leave uncovered. */
    readonly uncoveredFraction: number
}

/**
 * The arrangement to use after `overflowCount` earlier ones overflowed: widen the panel, shrink the map,
 * reduce the scale down to the minimum text size, and finally allow the stamp the photo's whole height.
 */
export function getStampFit(
    requestedScale: number,
    overflowCount: number,
): StampFit {
    const scale =
        requestedScale - Math.max(overflowCount - 2, 0) * SCALE_DECREMENT
    const isExhausted = scale + SCALE_DECREMENT <= MIN_TEMPLATE_SCALE
    return {
        overflowCount,
        scale: Math.max(scale, MIN_TEMPLATE_SCALE),
        isWidened: overflowCount >= 1,
        isMapCompact: overflowCount >= 2,
        uncoveredFraction: isExhausted ? 0 : UNCOVERED_HEIGHT_FRACTION,
    }
}

export function isLastFit(fit: StampFit): boolean {
    return fit.uncoveredFraction === 0
}
