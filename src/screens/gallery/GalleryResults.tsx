import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useWindowDimensions } from 'react-native'
import { LoadingState } from '../../components/EmptyState'
import { serializePhotoFilter } from '../../components/photoFilterParams'
import { PhotoGrid } from '../../components/photoGrid/PhotoGrid'
import { usePhotoSections } from '../../components/photoGrid/usePhotoSections'
import type { PhotoSelection } from '../../components/photoGrid/usePhotoSelection'
import type { Photo } from '../../domain/photo'
import { createDayFilter, type PhotoFilter } from '../../domain/photoFilter'
import { GalleryEmptyState } from './GalleryEmptyState'
import { SyncScanNotice } from './SyncScanNotice'
import { useFocusedLibrary } from './useFocusedLibrary'
import { useSearchableDays } from './useSearchableDays'

const WIDE_WINDOW_WIDTH = 600

interface GalleryResultsProps {
    readonly filter: PhotoFilter
    /** Starts indexing before the first keystroke. */
    readonly isSearchOpen: boolean
    readonly selection: PhotoSelection
    readonly onClearFilter: () => void
}

export function GalleryResults({
    filter,
    isSearchOpen,
    selection,
    onClearFilter,
}: GalleryResultsProps): ReactNode {
    const { width } = useWindowDimensions()
    const { days, isFullyLoaded } = useFocusedLibrary()
    const searchableDays = useSearchableDays(days, isSearchOpen)
    const candidateDays = filter.query === undefined ? days : searchableDays
    const { sections, isTruncated, loadNextPage } = usePhotoSections(
        candidateDays,
        createDayFilter(filter),
    )
    const isLoading = !isFullyLoaded || candidateDays.length < days.length

    function openPhoto({ id }: Photo): void {
        router.push({
            pathname: '/photo/[id]',
            params: { id, ...serializePhotoFilter(filter) },
        })
    }

    if (sections.length === 0) {
        return isLoading ? (
            <LoadingState />
        ) : (
            <GalleryEmptyState filter={filter} onClearFilter={onClearFilter} />
        )
    }

    return (
        <PhotoGrid
            // Route parameters change in an interruptible render, which must not shrink a mounted FlashList.
            key={JSON.stringify({ ...filter, query: undefined })}
            sections={sections}
            columnCount={width < WIDE_WINDOW_WIDTH ? 3 : 5}
            selectedIds={selection.selectedIds}
            scrollResetKey={filter.query}
            header={!isSearchOpen && <SyncScanNotice />}
            footer={isLoading && !isTruncated && <LoadingState />}
            onPhotoPress={
                selection.selectedIds ? selection.togglePhoto : openPhoto
            }
            onPhotoLongPress={selection.togglePhoto}
            onSectionToggle={selection.togglePhotos}
            onEndReached={loadNextPage}
        />
    )
}
