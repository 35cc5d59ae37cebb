import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { PhotoGrid } from '../../../components/photoGrid/PhotoGrid'
import { usePhotoSelection } from '../../../components/photoGrid/usePhotoSelection'
import { Screen } from '../../../components/Screen'
import { useDependencies } from '../../../context/DependenciesContext'
import { useErrorReporter } from '../../../context/useErrorReporter'
import { useIsLibraryLoaded } from '../../../context/usePhotos'
import { MAX_REPORT_PHOTO_COUNT } from '../../../domain/limits'
import type { Photo } from '../../../domain/photo'
import type { PhotoSection } from '../../../domain/photoFilter'
import type { ReportDraft } from '../../../domain/report'
import { findDraftErrors } from '../../../domain/reportDraft'
import type { ResolvedReport } from '../../../domain/reportFilter'
import { groupReportPhotos } from '../../../domain/reportGroups'
import { pickReportPhotos } from '../../../workflows/reports/pickReportPhotos'
import { PhotoImportDialogs } from '../PhotoImportDialogs'
import { usePhotoImport } from '../usePhotoImport'
import { useDraftPhotos } from '../useReportDraft'
import { ActiveDraftGuard, type DraftProps } from './ActiveDraftGuard'
import { BuilderHeader } from './BuilderHeader'
import { BuilderSelectionHeader } from './BuilderSelectionHeader'
import { DateAssignmentFooter } from './DateAssignmentFooter'
import { DraftForm } from './DraftForm'
import { ExportFooter } from './ExportFooter'
import { PendingSyncNotice } from './PendingSyncNotice'
import { PreviewFooter } from './PreviewFooter'

function openPhoto(photo: Photo): void {
    router.navigate(`/photo/${photo.id}`)
}

interface Preview extends ResolvedReport {
    /** `photos` up to the report limit, so that a filter that matches the whole library is not sorted. */
    readonly previewPhotos: readonly Photo[]
    readonly groups: readonly PhotoSection[]
}

/** A hook of its own, so that React Compiler memoizes `groups` by `photos` and a keystroke does not regroup. */
function usePreview(draft: ReportDraft): Preview {
    const { photos, excludedCount } = useDraftPhotos(draft)
    const previewPhotos = photos.slice(0, MAX_REPORT_PHOTO_COUNT)
    const groups = groupReportPhotos(previewPhotos)
    return { photos, excludedCount, previewPhotos, groups }
}

function ReportBuilder({ draft }: DraftProps): ReactNode {
    const dependencies = useDependencies()
    const reportError = useErrorReporter()
    const photoImport = usePhotoImport()
    const isFullyLoaded = useIsLibraryLoaded()
    const { photos, excludedCount, previewPhotos, groups } = usePreview(draft)

    const selection = usePhotoSelection()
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
                    <>
                        <DraftForm
                            draft={draft}
                            errors={errors}
                            excludedCount={excludedCount}
                        />
                        <PendingSyncNotice photos={previewPhotos} />
                    </>
                }
                footer={
                    <PreviewFooter
                        photos={previewPhotos}
                        onImport={pickPhotos}
                    />
                }
            />
            <PhotoImportDialogs photoImport={photoImport} />
        </Screen>
    )
}

export function ReportBuilderScreen(): ReactNode {
    return <ActiveDraftGuard Content={ReportBuilder} />
}
