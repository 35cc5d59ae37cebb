import type { PhotoEntry, TransferResult } from '../../domain/backup'
import { partitionItems } from '../../domain/partitionItems'
import { listPhotoPaths } from '../../domain/photoFileSet'
import { getAllPhotos } from '../../domain/photoLibrary'
import type { TaskControls } from '../../domain/progress'
import { getPhotoDisplayPath } from '../../domain/storagePaths'
import type { ExternalDirectory } from '../../services/directoryPicker'
import type { Dependencies } from '../dependencies'
import {
    BACKUP_DIRECTORY_NAME,
    commitBatch,
    findBackupRoot,
    getNextBatch,
    readCatalog,
} from './backupCatalog'
import { backUpData } from './backUpData'
import { backUpPhoto, findChangedPhotos } from './backUpPhoto'
import { createExternalTree } from './externalTree'

/** Bounds the work that a kill loses, and the directory size, in which a copy on Android is linear. */
const PHOTOS_PER_BATCH = 50

/** Appends what has changed to the backup in `directory`. It never modifies or deletes a file there. */
export async function runBackup(
    dependencies: Dependencies,
    directory: ExternalDirectory,
    { signal, onProgress }: TaskControls,
): Promise<TransferResult> {
    const { fileSystem, installationStore, photoQueue, photoStore } =
        dependencies
    const root =
        findBackupRoot(directory) ??
        createExternalTree(directory.createDirectory(BACKUP_DIRECTORY_NAME))
    const catalog = await readCatalog(fileSystem, root, signal)
    // Logos precede the photos that refer to them.
    await backUpData(dependencies, root, catalog)

    await photoStore.waitForAllShards()
    const photos = getAllPhotos(photoStore.getState())
    const changedPhotos = await findChangedPhotos(root, catalog, photos, signal)
    const entries: PhotoEntry[] = []

    const partitions = partitionItems(changedPhotos, {
        maxCount: PHOTOS_PER_BATCH,
    })
    for (const partition of partitions) {
        const startIndex = entries.length
        const batch = getNextBatch(root)
        for (const photo of partition) {
            const entry = await photoQueue.add(() =>
                backUpPhoto(
                    fileSystem,
                    batch,
                    photoStore.getPhoto(photo.id) ?? photo,
                    catalog.photoEntries.get(photo.id),
                ),
            )
            entries.push(entry)
            onProgress({
                completedCount: entries.length,
                totalCount: changedPhotos.length,
            })
            if (signal.aborted) {
                break
            }
        }
        await commitBatch(fileSystem, batch, {
            photoEntries: entries.slice(startIndex),
            snapshot: null,
        })
        signal.throwIfAborted()
    }

    await installationStore.updateState({
        lastBackupAt: new Date().toISOString(),
    })
    const failedNames = entries
        .filter(
            ({ photo, files }) => files.length < listPhotoPaths(photo).length,
        )
        .map(({ photo }) => getPhotoDisplayPath(photo))
    return { photoCount: photos.length - failedNames.length, failedNames }
}
