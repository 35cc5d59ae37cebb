import type { DataSnapshot } from '../../domain/backup'
import { mergeByKey } from '../../domain/merge'
import {
    hasSafeReportPaths,
    isChildPath,
    isPathSegment,
} from '../../domain/pathSafety'
import { renumberNotes } from '../../domain/savedNotes'
import { LOGOS_DIRECTORY } from '../../domain/storagePaths'
import type { Dependencies } from '../dependencies'
import { findBackupFile, stageVerifiedFile } from './backupFiles'
import type { ExternalTree } from './externalTree'

async function restoreStores(
    { noteStore, projectStore, reportDraftStore }: Dependencies,
    snapshot: DataSnapshot,
): Promise<void> {
    const { draft } = snapshot
    if (
        draft &&
        isPathSegment(draft.id) &&
        !reportDraftStore.getState().draft
    ) {
        await reportDraftStore.updateState({ draft, hasChanges: true })
    }
    await projectStore.updateState({
        projects: mergeByKey(
            projectStore.getState().projects,
            snapshot.projects,
            ({ name }) => name,
        ),
    })
    const notes = mergeByKey(
        noteStore.getState().notes,
        snapshot.notes,
        ({ id }) => id,
    )
    await noteStore.updateState({
        notes: renumberNotes(notes),
    })
}

/**
 * Adds the notes, projects, reports and logos that the device lacks.
 * Resolves with the names of the files and reports that were damaged or refused.
 */
export async function restoreData(
    dependencies: Dependencies,
    root: ExternalTree,
    snapshot: DataSnapshot,
): Promise<string[]> {
    const { fileSystem, reportStore } = dependencies
    const existingIds = new Set(
        (await reportStore.loadReports()).map(({ id }) => id),
    )
    const newReports = snapshot.reports.filter(({ id }) => !existingIds.has(id))
    const safeReports = newReports.filter(hasSafeReportPaths)
    const failedNames = newReports
        .filter((report) => !safeReports.includes(report))
        .map(({ title }) => title)

    const pdfPaths = new Set(safeReports.flatMap((report) => report.pdfPaths))
    for (const file of snapshot.files) {
        if (
            (pdfPaths.has(file.path) ||
                isChildPath(LOGOS_DIRECTORY, file.path)) &&
            !fileSystem.hasFile(file.path)
        ) {
            const stagedPath = await stageVerifiedFile(
                fileSystem,
                findBackupFile(root, file),
                file.sha256,
            )
            if (stagedPath === null) {
                failedNames.push(
                    file.path.slice(file.path.lastIndexOf('/') + 1),
                )
            } else {
                await fileSystem.moveFile(stagedPath, file.path)
            }
        }
    }

    for (const report of safeReports) {
        await reportStore.saveReport(report)
    }
    await restoreStores(dependencies, snapshot)
    return failedNames
}

/** Adds the scheduled reminders whose photos exist. The caller registers them with the operating system. */
export function restoreReminders(
    { photoStore, reminderStore }: Dependencies,
    snapshot: DataSnapshot,
): Promise<void> {
    const reminders = snapshot.reminders
        .filter(
            ({ state, photoId }) =>
                state === 'scheduled' &&
                photoStore.getPhoto(photoId)?.deletedAt === null,
        )
        .map((reminder) => ({ ...reminder, notificationId: null }))
    return reminderStore.updateState({
        reminders: mergeByKey(
            reminderStore.getState().reminders,
            reminders,
            ({ id }) => id,
        ),
    })
}
