import { type TransferResult } from '../../domain/backup'
import { compareCaptureTimes } from '../../domain/comparators'
import type { TaskControls } from '../../domain/progress'
import {
    getPhotoDisplayPath,
    PHOTOS_DIRECTORY,
} from '../../domain/storagePaths'
import type { ExternalDirectory } from '../../services/directoryPicker'
import { advanceSequenceCounters } from '../capture/sequenceNumbers'
import type { Dependencies } from '../dependencies'
import { resumeRendering } from '../recovery/resumeRendering'
import { reconcileReminders } from '../reminders/reconcileReminders'
import {
    findBackupRoot,
    readCatalog,
    type BackupCatalog,
} from './backupCatalog'
import { restoreData, restoreReminders } from './restoreData'
import { restorePhotoEntry } from './restorePhotoEntry'
import { restorePreferences } from './restorePreferences'

/** The photos in unreadable batches that no readable manifest describes, or the manifest of such a batch without photos. */
function listUncatalogedNames({
    photoEntries,
    unreadableBatches,
}: BackupCatalog): string[] {
    const catalogedNames = new Set(
        [...photoEntries.values()].map(({ photo }) =>
            getPhotoDisplayPath(photo),
        ),
    )
    return unreadableBatches.flatMap((batch) => {
        const photoDirectories = batch
            .getSubtrees()
            .get(PHOTOS_DIRECTORY)
            ?.getSubtrees()
        if (!photoDirectories) {
            return [...batch.getFiles().keys()].slice(0, 1)
        }
        return [...photoDirectories]
            .flatMap(([directoryName, tree]) =>
                [...tree.getFiles().keys()].map(
                    (name) => `${directoryName}/${name}`,
                ),
            )
            .filter((name) => !catalogedNames.has(name))
    })
}

/** Merges the backup in `directory` into the library. Resolves with `null` if `directory` holds no backup. */
export async function runRestore(
    dependencies: Dependencies,
    directory: ExternalDirectory,
    { signal, onProgress }: TaskControls,
): Promise<TransferResult | null> {
    const { fileSystem, logger, photoQueue, photoStore } = dependencies
    const root = findBackupRoot(directory)
    if (!root) {
        return null
    }
    await photoStore.waitForAllShards()
    const catalog = await readCatalog(fileSystem, root, signal)

    const failedNames = listUncatalogedNames(catalog)
    for (const snapshot of catalog.snapshots) {
        failedNames.push(...(await restoreData(dependencies, root, snapshot)))
    }
    await restorePreferences(dependencies, catalog)

    // Oldest first, so that the newest shard holds the newest photos.
    const entries = [...catalog.photoEntries.values()].sort((first, second) =>
        compareCaptureTimes(first.photo, second.photo),
    )
    await advanceSequenceCounters(
        dependencies,
        entries.map(({ photo }) => photo),
    )
    let photoCount = 0
    for (const [index, entry] of entries.entries()) {
        signal.throwIfAborted()
        const { isRestored, isIntact } = await photoQueue.add(() =>
            restorePhotoEntry(dependencies, root, entry),
        )
        if (isRestored) {
            photoCount += 1
            onProgress({
                completedCount: index + 1,
                totalCount: entries.length,
            })
        }
        if (!isIntact) {
            failedNames.push(getPhotoDisplayPath(entry.photo))
        }
    }

    for (const snapshot of catalog.snapshots) {
        await restoreReminders(dependencies, snapshot)
    }
    await reconcileReminders(dependencies)
    resumeRendering(dependencies).catch(logger.logError)
    return { photoCount, failedNames }
}
