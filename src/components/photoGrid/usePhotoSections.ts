import { useState } from 'react'
import {
    collectSections,
    type DayFilter,
    type SectionPage,
} from '../../domain/photoFilter'
import type { PhotoDay } from '../../domain/photoLibrary'

const PAGE_PHOTO_COUNT = 120

interface PagedSections extends SectionPage {
    /** Pass it to `PhotoGrid` as `onEndReached`. */
    readonly loadNextPage: () => void
}

/** Filters only as many days as the user has scrolled through. A new `filterDay` restarts at the first page. */
export function usePhotoSections(
    days: readonly PhotoDay[],
    filterDay: DayFilter,
): PagedSections {
    const [pagination, setPagination] = useState({
        filterDay,
        minPhotoCount: PAGE_PHOTO_COUNT,
    })
    const minPhotoCount =
        pagination.filterDay === filterDay
            ? pagination.minPhotoCount
            : PAGE_PHOTO_COUNT
    const page = collectSections(days, filterDay, minPhotoCount)

    function loadNextPage(): void {
        if (page.isTruncated) {
            const photoCount = page.sections.reduce(
                (sum, { photos }) => sum + photos.length,
                0,
            )
            setPagination({
                filterDay,
                minPhotoCount: photoCount + PAGE_PHOTO_COUNT,
            })
        }
    }

    return { ...page, loadNextPage }
}
