import { router } from 'expo-router'
import { usePhotoFilterParams } from '../../components/photoFilterParams'
import { useLanguage } from '../../context/useLanguage'
import { usePhotoLibrary } from '../../context/usePhotos'
import { getTextDirection } from '../../domain/languages'
import type { Photo } from '../../domain/photo'
import { createDayFilter, findAdjacentPhoto } from '../../domain/photoFilter'

export interface PhotoPager {
    /** The newer neighbor in gallery order. */
    readonly previous: Photo | undefined
    readonly next: Photo | undefined
    /** `previous` and `next` by physical side, for gestures. */
    readonly left: Photo | undefined
    readonly right: Photo | undefined
    readonly showPhoto: (photoId: string) => void
}

/** Pages through the photos that match the filter in the route parameters. */
export function usePhotoPager(photo: Photo): PhotoPager {
    const days = usePhotoLibrary((library) => library.days)
    const filterDay = createDayFilter(usePhotoFilterParams())
    const isRightToLeft = getTextDirection(useLanguage()) === 'rtl'
    const previous = findAdjacentPhoto(days, filterDay, photo, -1)
    const next = findAdjacentPhoto(days, filterDay, photo, 1)

    return {
        previous,
        next,
        left: isRightToLeft ? next : previous,
        right: isRightToLeft ? previous : next,
        showPhoto: (id) => {
            router.setParams({ id })
        },
    }
}
