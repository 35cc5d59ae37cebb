import type { Photo } from '../../domain/photo'
import type { TaskControls } from '../../domain/progress'
import type { Report } from '../../domain/report'
import { REPORTS_DIRECTORY } from '../../domain/storagePaths'
import type { Dependencies } from '../dependencies'
import { exportReportPdf } from '../exports/exportReportPdf'
import { getActiveDraft } from './editReportDraft'

/** Also deletes the output of an export that was interrupted before its record was saved. */
function deleteUnreferencedExports(
    { fileSystem }: Dependencies,
    { id, pdfPaths }: Report,
): void {
    const reportDirectory = `${REPORTS_DIRECTORY}/${id}`
    for (const name of fileSystem.listDirectoryNames(reportDirectory)) {
        const directory = `${reportDirectory}/${name}`
        if (!pdfPaths.some((path) => path.startsWith(`${directory}/`))) {
            fileSystem.deleteDirectory(directory)
        }
    }
}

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
    deleteUnreferencedExports(dependencies, report)
    await dependencies.reportDraftStore.updateState({ hasChanges: false })
    return report
}
