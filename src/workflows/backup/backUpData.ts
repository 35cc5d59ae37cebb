import { randomUUID } from 'expo-crypto'
import isEqual from 'fast-deep-equal'
import type { DataSnapshot } from '../../domain/backup'
import { LOGOS_DIRECTORY } from '../../domain/storagePaths'
import type { Dependencies } from '../dependencies'
import { commitBatch, getNextBatch, type BackupCatalog } from './backupCatalog'
import { backUpFiles } from './backupFiles'
import type { ExternalTree } from './externalTree'

/** Adds a batch with everything except photos, if any of it has changed. */
export async function backUpData(
    dependencies: Dependencies,
    root: ExternalTree,
    catalog: BackupCatalog,
): Promise<void> {
    const { fileSystem, installationStore } = dependencies
    const installationId =
        installationStore.getState().installationId ?? randomUUID()
    await installationStore.updateState({ installationId })

    const previousSnapshot = catalog.snapshots.find(
        (snapshot) => snapshot.installationId === installationId,
    )
    const reports = [...(await dependencies.reportStore.loadReports())]
    const paths = [
        ...fileSystem
            .listFileNames(LOGOS_DIRECTORY)
            .map((name) => `${LOGOS_DIRECTORY}/${name}`),
        ...reports.flatMap((report) => report.pdfPaths),
    ]
    const batch = getNextBatch(root)
    const snapshot: DataSnapshot = {
        installationId,
        settings: dependencies.settingsStore.getState(),
        company: dependencies.companyStore.getState(),
        ...dependencies.noteStore.getState(),
        ...dependencies.projectStore.getState(),
        ...dependencies.reminderStore.getState(),
        draft: dependencies.reportDraftStore.getState().draft,
        reports,
        files: await backUpFiles(
            fileSystem,
            batch,
            paths,
            previousSnapshot?.files ?? [],
        ),
    }

    if (!isEqual(snapshot, previousSnapshot)) {
        await commitBatch(fileSystem, batch, { photoEntries: [], snapshot })
    }
}
