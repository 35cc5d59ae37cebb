import { randomUUID } from 'expo-crypto'
import { getCommonProjectName } from '../../domain/projects'
import { isExported, convertToDraft, type Report } from '../../domain/report'
import { getDevicePaperSize } from '../../i18n/deviceLocale'
import type { Dependencies } from '../dependencies'

/** Copies a changed draft to the report list, so that opening another report loses nothing. */
async function archiveActiveDraft({
    reportDraftStore,
    reportStore,
}: Dependencies): Promise<void> {
    const { draft, hasChanges } = reportDraftStore.getState()
    if (!draft || !hasChanges) {
        return
    }
    const reports = await reportStore.loadReports()
    const hasExportedVersion = reports.some(
        (report) => report.id === draft.id && isExported(report),
    )
    await reportStore.saveReport({
        ...draft,
        id: hasExportedVersion ? randomUUID() : draft.id,
        createdAt: new Date().toISOString(),
        photoIds: [],
        pdfPaths: [],
    })
}

/**
 * Opens a new draft with the page layout of the latest report.
 * @param photoIds A manual selection. Without it the draft lists today's photos of the active project.
 */
export async function startReportDraft(
    dependencies: Dependencies,
    photoIds?: readonly string[],
): Promise<void> {
    const { i18n, photoStore, reportDraftStore, reportStore, settingsStore } =
        dependencies
    await archiveActiveDraft(dependencies)
    const [latestReport] = await reportStore.loadReports()
    const photos = photoIds?.flatMap((id) => photoStore.getPhoto(id) ?? [])
    const projectName = photos
        ? (getCommonProjectName(photos) ?? null)
        : settingsStore.getState().projectName

    await reportDraftStore.updateState({
        hasChanges: photoIds !== undefined,
        draft: {
            id: randomUUID(),
            title: i18n.t('pdf.defaultTitle'),
            projectName: projectName ?? '',
            summary: '',
            blocksPerPage: latestReport?.blocksPerPage ?? 2,
            paperSize: latestReport?.paperSize ?? getDevicePaperSize(),
            showSignatureLine: latestReport?.showSignatureLine ?? false,
            filter: photoIds
                ? { type: 'manual', photoIds: [...photoIds] }
                : { type: 'today' },
            projectFilter: projectName,
            importedPhotoIds: [],
            pinnedPhotoIds: [],
            excludedPhotoIds: [],
        },
    })
}

/** Makes `report` the active draft, keeping unexported changes to it. Its PDFs stay until the next export. */
export async function reopenReport(
    dependencies: Dependencies,
    report: Report,
): Promise<void> {
    const { reportDraftStore, reportStore } = dependencies
    const { draft, hasChanges } = reportDraftStore.getState()
    if (draft?.id !== report.id || !hasChanges) {
        await archiveActiveDraft(dependencies)
        await reportDraftStore.updateState({
            draft: convertToDraft(report),
            hasChanges: !isExported(report),
        })
    }
    if (!isExported(report)) {
        await reportStore.removeReport(report.id)
    }
}
