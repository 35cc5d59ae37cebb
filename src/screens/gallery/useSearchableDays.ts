import { useEffect, useState } from 'react'
import type { PhotoDay } from '../../domain/photoLibrary'
import { indexNextDays } from '../../domain/photoSearch'

/** While `isEnabled`, indexes one batch of `days` per task, so that typing is never blocked. Returns the indexed prefix. */
export function useSearchableDays(
    days: readonly PhotoDay[],
    isEnabled: boolean,
): readonly PhotoDay[] {
    const [indexedDayCount, setIndexedDayCount] = useState(0)

    useEffect(() => {
        if (!isEnabled || indexedDayCount >= days.length) {
            return undefined
        }
        const timer = setTimeout(() => {
            setIndexedDayCount(indexNextDays(days, indexedDayCount))
        }, 0)
        return () => {
            clearTimeout(timer)
        }
    }, [days, indexedDayCount, isEnabled])

    return indexedDayCount >= days.length
        ? days
        : days.slice(0, indexedDayCount)
}
