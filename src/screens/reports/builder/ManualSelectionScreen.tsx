import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { ActionButton } from '../../../components/ActionButton'
import { EmptyState, LoadingState } from '../../../components/EmptyState'
import { navigateBack } from '../../../components/navigateBack'
import { PhotoGrid } from '../../../components/photoGrid/PhotoGrid'
import { usePhotoSections } from '../../../components/photoGrid/usePhotoSections'
import { Screen } from '../../../components/Screen'
import { ScreenHeader } from '../../../components/ScreenHeader'
import { useSnackbar } from '../../../context/SnackbarProvider'
import { usePhotoLibrary } from '../../../context/usePhotos'
import { MAX_REPORT_PHOTO_COUNT } from '../../../domain/limits'
import type { Photo } from '../../../domain/photo'
import { createDayFilter } from '../../../domain/photoFilter'
import { togglePhotoIds } from '../../../domain/photoSelection'
import { applyManualSelection } from '../../../domain/reportDraft'
import { SCREEN_MARGIN } from '../../../theme/theme'
import { useDraftPhotos, useDraftUpdater } from '../useReportDraft'
import { ActiveDraftGuard, type DraftProps } from './ActiveDraftGuard'
import { ProjectFilterChip } from './ProjectFilterChip'

/** Each tap is saved to the draft at once, so leaving in any way keeps the selection. */
function ManualSelection({ draft }: DraftProps): ReactNode {
    const { t } = useTranslation()
    const updateDraft = useDraftUpdater()
    const showSnackbar = useSnackbar()
    const { days, isFullyLoaded } = usePhotoLibrary((library) => library)
    const { projectFilter } = draft
    const { sections, loadNextPage } = usePhotoSections(
        days,
        createDayFilter({ projectName: projectFilter ?? undefined }),
    )
    const selectedIds = new Set(
        useDraftPhotos(draft).photos.map((photo) => photo.id),
    )

    function togglePhotos(photos: readonly Photo[]): void {
        const nextIds = togglePhotoIds(selectedIds, photos)
        if (nextIds.size > Math.max(selectedIds.size, MAX_REPORT_PHOTO_COUNT)) {
            showSnackbar({
                text: t('reportBuilder.errors.tooManyPhotos', {
                    limit: MAX_REPORT_PHOTO_COUNT,
                }),
            })
        } else {
            updateDraft(applyManualSelection(draft, nextIds))
        }
    }

    function togglePhoto(photo: Photo): void {
        togglePhotos([photo])
    }

    const emptyContent = isFullyLoaded ? (
        <EmptyState
            icon="image-off-outline"
            title={t('reportBuilder.nothingToChoose')}
            message={t('reportBuilder.nothingToChooseMessage')}
        />
    ) : (
        <LoadingState />
    )

    return (
        <Screen
            header={
                <ScreenHeader
                    title={
                        selectedIds.size === 0
                            ? t('reportBuilder.choosePhotos')
                            : t('photoGrid.selectedCount', {
                                  count: selectedIds.size,
                              })
                    }
                />
            }
            footer={
                <ActionButton label={t('common.done')} onPress={navigateBack} />
            }
        >
            <View style={styles.projectFilter}>
                <ProjectFilterChip draft={draft} />
            </View>
            {!isFullyLoaded || sections.length === 0 ? (
                emptyContent
            ) : (
                <PhotoGrid
                    sections={sections}
                    columnCount={3}
                    selectedIds={selectedIds}
                    onPhotoPress={togglePhoto}
                    onPhotoLongPress={togglePhoto}
                    onSectionToggle={togglePhotos}
                    onEndReached={loadNextPage}
                />
            )}
        </Screen>
    )
}

export function ManualSelectionScreen(): ReactNode {
    return <ActiveDraftGuard Content={ManualSelection} />
}

const styles = StyleSheet.create({
    projectFilter: {
        flexDirection: 'row',
        paddingHorizontal: SCREEN_MARGIN,
        paddingVertical: 4,
    },
})
