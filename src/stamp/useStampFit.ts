import {
    useLayoutEffect,
    useState,
    type ComponentRef,
    type RefObject,
} from 'react'
import type { View } from 'react-native'
import { getStampFit, isLastFit, type StampFit } from './stampFit'

/** `offsetHeight` is rounded to whole points. */
const HEIGHT_TOLERANCE = 1

interface StampFitOptions {
    readonly requestedScale: number
    readonly maxHeight: number
    /** Fitting restarts when this value changes. */
    readonly contentKey: string
}

/**
 * Returns the first `StampFit` at which the view of `contentRef` is no taller than `maxHeight`.
 * It measures in a layout effect, so no frame and no capture contains an overflowing stamp.
 */
export function useStampFit(
    contentRef: RefObject<ComponentRef<typeof View> | null>,
    { requestedScale, maxHeight, contentKey }: StampFitOptions,
): StampFit {
    const key = `${requestedScale}:${maxHeight}:${contentKey}`
    const [overflows, setOverflows] = useState({ key, count: 0 })
    const overflowCount = overflows.key === key ? overflows.count : 0
    const fit = getStampFit(requestedScale, overflowCount)
    const hasNextFit = !isLastFit(fit)

    useLayoutEffect(() => {
        const height = contentRef.current?.offsetHeight ?? 0
        if (hasNextFit && height > maxHeight + HEIGHT_TOLERANCE) {
            setOverflows({ key, count: overflowCount + 1 })
        }
    }, [contentRef, key, overflowCount, hasNextFit, maxHeight])

    return fit
}
