import { useIsFocused } from 'expo-router'
import { useState } from 'react'
import type { Photo } from '../../domain/photo'
import { togglePhotoIds } from '../../domain/photoSelection'
import { useBackHandler } from '../useBackHandler'

export interface PhotoSelection {
    /** `null` outside selection mode. */
    readonly selectedIds: ReadonlySet<string> | null
    /** Enters selection mode with nothing selected. */
    readonly startSelection: () => void
    /** Enters selection mode if necessary. */
    readonly togglePhoto: (photo: Photo) => void
    /** Selects all of `photos`, or deselects them if all are selected. */
    readonly togglePhotos: (photos: readonly Photo[]) => void
    readonly endSelection: () => void
}

/** Multi-selection state. Android's back button ends the selection. */
export function usePhotoSelection(): PhotoSelection {
    const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(
        null,
    )

    function togglePhotos(photos: readonly Photo[]): void {
        setSelectedIds((currentIds) => togglePhotoIds(currentIds, photos))
    }

    function endSelection(): void {
        setSelectedIds(null)
    }

    useBackHandler(useIsFocused() && selectedIds !== null, endSelection)

    return {
        selectedIds,
        startSelection: () => {
            setSelectedIds(new Set())
        },
        togglePhoto: (photo) => {
            togglePhotos([photo])
        },
        togglePhotos,
        endSelection,
    }
}
