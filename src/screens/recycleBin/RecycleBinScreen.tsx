import { FlashList } from '@shopify/flash-list'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { EmptyState, LoadingState } from '../../components/EmptyState'
import { FlashListCell } from '../../components/FlashListCell'
import { Notice } from '../../components/Notice'
import { SelectionHeader } from '../../components/photoGrid/SelectionHeader'
import { usePhotoSelection } from '../../components/photoGrid/usePhotoSelection'
import { Screen } from '../../components/Screen'
import { ScreenHeader } from '../../components/ScreenHeader'
import { useCoarseClock } from '../../context/useCurrentDate'
import { useIsLibraryLoaded, usePhotoLibrary } from '../../context/usePhotos'
import { compareText } from '../../domain/comparators'
import type { Photo } from '../../domain/photo'
import { selectDeletedPhotos } from '../../domain/photoLibrary'
import { SCREEN_MARGIN } from '../../theme/theme'
import { DeletedPhotoRow } from './DeletedPhotoRow'
import { RecycleBinActions } from './RecycleBinActions'

function sortByLatestDeletion(photos: readonly Photo[]): Photo[] {
    return [...photos].sort((first, second) =>
        compareText(second.deletedAt ?? '', first.deletedAt ?? ''),
    )
}

export function RecycleBinScreen(): ReactNode {
    const { t } = useTranslation()
    const photos = sortByLatestDeletion(usePhotoLibrary(selectDeletedPhotos))
    const isFullyLoaded = useIsLibraryLoaded()
    const nowMs = useCoarseClock().getTime()
    const { selectedIds, togglePhoto, endSelection } = usePhotoSelection()
    const header = selectedIds ? (
        <SelectionHeader
            selectedCount={selectedIds.size}
            onClose={endSelection}
        />
    ) : (
        <ScreenHeader title={t('navigation.recycleBin')} />
    )

    function toggleRow(photo: Photo): void {
        if (selectedIds?.size === 1 && selectedIds.has(photo.id)) {
            endSelection()
        } else {
            togglePhoto(photo)
        }
    }

    if (!isFullyLoaded || photos.length === 0) {
        return (
            <Screen header={header}>
                {isFullyLoaded ? (
                    <EmptyState
                        icon="trash-can-outline"
                        title={t('recycleBin.emptyTitle')}
                        message={t('recycleBin.retention')}
                    />
                ) : (
                    <LoadingState />
                )}
            </Screen>
        )
    }

    return (
        <Screen
            header={header}
            footer={
                <RecycleBinActions
                    photoIds={
                        selectedIds
                            ? [...selectedIds]
                            : photos.map(({ id }) => id)
                    }
                    hasSelection={selectedIds !== null}
                    onComplete={endSelection}
                />
            }
        >
            <FlashList
                data={photos}
                CellRendererComponent={FlashListCell}
                keyExtractor={({ id }) => id}
                ListHeaderComponent={
                    <View style={styles.header}>
                        <Notice
                            icon="information-outline"
                            text={t('recycleBin.retention')}
                        />
                    </View>
                }
                renderItem={({ item }) => (
                    <DeletedPhotoRow
                        photo={item}
                        nowMs={nowMs}
                        isSelected={selectedIds?.has(item.id) ?? false}
                        onToggle={toggleRow}
                    />
                )}
            />
        </Screen>
    )
}

const styles = StyleSheet.create({
    header: {
        paddingHorizontal: SCREEN_MARGIN,
        paddingTop: 4,
        paddingBottom: 8,
    },
})
