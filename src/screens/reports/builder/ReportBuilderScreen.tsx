import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { ActionButton } from '../../../components/ActionButton'
import { PhotoGrid } from '../../../components/photoGrid/PhotoGrid'
import { usePhotoSelection } from '../../../components/photoGrid/usePhotoSelection'
import { Screen } from '../../../components/Screen'
import { Footnote } from '../../../components/Section'
import { useDependencies } from '../../../context/DependenciesContext'
import { useErrorReporter } from '../../../context/useErrorReporter'
import { usePhotoLibrary } from '../../../context/usePhotos'
import { MAX_REPORT_PHOTO_COUNT } from '../../../domain/limits'
import type { Photo } from '../../../domain/photo'
import { findDraftErrors } from '../../../domain/reportDraft'
import { groupReportPhotos } from '../../../domain/reportGroups'
import { pickReportPhotos } from '../../../workflows/reports/pickReportPhotos'
import { PhotoImportDialogs } from '../PhotoImportDialogs'
import { usePhotoImport } from '../usePhotoImport'
import { useDraftPhotos } from '../useReportDraft'
import { ActiveDraftGuard, type DraftProps } from './ActiveDraftGuard'
import { BuilderHeader } from './BuilderHeader'
import { DraftForm } from './DraftForm'
import { ExportFooter } from './ExportFooter'
import {
    BuilderSelectionHeader,
    DateAssignmentFooter,
} from './SelectionActions'

function openPhoto(photo: Photo): void {
    router.navigate(`/photo/${photo.id}`)
}

function ReportBuilder({ draft }: DraftProps): ReactNode {
    const { t } = useTranslation()
    const dependencies = useDependencies()
    const reportError = useErrorReporter()
    const photoImport = usePhotoImport()
    const selection = usePhotoSelection()
    const isFullyLoaded = usePhotoLibrary((library) => library.isFullyLoaded)
    const { photos, excludedCount } = useDraftPhotos(draft)

    // A draft over the limit cannot be exported, so its preview does not sort the excess.
    const previewPhotos = photos.slice(0, MAX_REPORT_PHOTO_COUNT)
    const groups = groupReportPhotos(previewPhotos)
    const { selectedIds } = selection
    const selectedPhotos =
        selectedIds && previewPhotos.filter(({ id }) => selectedIds.has(id))
    const errors = findDraftErrors(draft, photos.length)
    const canExport = isFullyLoaded && errors.length === 0

    function pickPhotos(): void {
        pickReportPhotos(dependencies).then(
            photoImport.startImport,
            reportError,
        )
    }

    return (
        <Screen
            header={
                selectedPhotos ? (
                    <BuilderSelectionHeader
                        selectedPhotos={selectedPhotos}
                        onEndSelection={selection.endSelection}
                        onToggleAll={() => {
                            selection.togglePhotos(previewPhotos)
                        }}
                    />
                ) : (
                    <BuilderHeader
                        draft={draft}
                        photos={photos}
                        canExport={canExport}
                        onStartSelection={selection.startSelection}
                        onImport={pickPhotos}
                    />
                )
            }
            footer={
                selectedPhotos ? (
                    <DateAssignmentFooter
                        selectedPhotos={selectedPhotos}
                        onEndSelection={selection.endSelection}
                    />
                ) : (
                    <ExportFooter photos={photos} canExport={canExport} />
                )
            }
        >
            <PhotoGrid
                sections={groups}
                columnCount={4}
                selectedIds={selectedIds}
                onPhotoPress={selectedIds ? selection.togglePhoto : openPhoto}
                onPhotoLongPress={selection.togglePhoto}
                onSectionToggle={selection.togglePhotos}
                header={
                    <DraftForm
                        draft={draft}
                        errors={errors}
                        excludedCount={excludedCount}
                    />
                }
                footer={
                    <View style={styles.gridFooter}>
                        {groups.at(-1)?.date === null && !selectedIds && (
                            <Footnote>
                                {t('reportBuilder.undatedHint')}
                            </Footnote>
                        )}
                        <ActionButton
                            mode="outlined"
                            icon="image-plus-outline"
                            label={t('photoImport.action')}
                            onPress={pickPhotos}
                        />
                    </View>
                }
            />
            <PhotoImportDialogs photoImport={photoImport} />
        </Screen>
    )
}

export function ReportBuilderScreen(): ReactNode {
    return <ActiveDraftGuard Content={ReportBuilder} />
}

const styles = StyleSheet.create({
    gridFooter: { gap: 12, paddingTop: 8 },
})
