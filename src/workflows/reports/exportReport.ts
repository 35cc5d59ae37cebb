import type { Photo } from '../../domain/photo'
import type { TaskControls } from '../../domain/progress'
import type { Report } from '../../domain/report'
import type { Dependencies } from '../dependencies'
import { exportReportPdf } from '../exports/exportReportPdf'
import { getActiveDraft } from './editReportDraft'

/** Writes the active draft as a PDF of `photos` and saves it to the report list, replacing its earlier export. */
export async function exportReport(
    dependencies: Dependencies,
    photos: readonly Photo[],
    controls: TaskControls,
): Promise<Report> {
    const draft = getActiveDraft(dependencies)
    const options = {
        ...draft,
        title: draft.title.trim(),
        projectName: draft.projectName.trim(),
        summary: draft.summary.trim(),
    }
    const pdfPaths = await exportReportPdf(
        dependencies,
        { reportId: draft.id, options, photos },
        controls,
    )
    const report = {
        ...options,
        createdAt: new Date().toISOString(),
        photoIds: photos.map((photo) => photo.id),
        pdfPaths,
    }
    await dependencies.reportStore.saveReport(report)
    await dependencies.reportDraftStore.updateState({ hasChanges: false })
    return report
}
