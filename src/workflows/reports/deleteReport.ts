import { REPORTS_DIRECTORY } from '../../domain/storagePaths'
import type { Dependencies } from '../dependencies'

/** Deletes the record and its PDFs. The photos, and a draft with unexported changes, are kept. */
export async function deleteReport(
    { fileSystem, reportStore }: Dependencies,
    reportId: string,
): Promise<void> {
    await reportStore.removeReport(reportId)
    fileSystem.deleteDirectory(`${REPORTS_DIRECTORY}/${reportId}`)
}
