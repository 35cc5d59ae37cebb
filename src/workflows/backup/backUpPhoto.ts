import isEqual from 'fast-deep-equal'
import type { PhotoEntry } from '../../domain/backup'
import { mergeByKey } from '../../domain/merge'
import type { Photo } from '../../domain/photo'
import { listPhotoPaths } from '../../domain/photoFileSet'
import type { FileSystem } from '../../services/fileSystem'
import { yieldToEventLoop } from '../timers'
import type { BackupCatalog } from './backupCatalog'
import { backUpFiles, findBackupFile, type BatchTarget } from './backupFiles'
import type { ExternalTree } from './externalTree'

const PHOTOS_PER_TASK = 50

function isPhotoBackedUp(
    root: ExternalTree,
    photo: Photo,
    entry: PhotoEntry | undefined,
): boolean {
    // Another device has backed up a later edit of this photo.
    if (entry && entry.photo.edits.length > photo.edits.length) {
        return true
    }
    return (
        entry !== undefined &&
        isEqual(entry.photo, photo) &&
        entry.files.length === listPhotoPaths(photo).length &&
        entry.files.every((file) => findBackupFile(root, file))
    )
}

/** Yields to the event loop regularly, because listing an external directory is synchronous. */
export async function findChangedPhotos(
    root: ExternalTree,
    { photoEntries }: BackupCatalog,
    photos: readonly Photo[],
    signal: AbortSignal,
): Promise<Photo[]> {
    const changedPhotos: Photo[] = []
    for (const [index, photo] of photos.entries()) {
        if (!isPhotoBackedUp(root, photo, photoEntries.get(photo.id))) {
            changedPhotos.push(photo)
        }
        if ((index + 1) % PHOTOS_PER_TASK === 0) {
            await yieldToEventLoop()
            signal.throwIfAborted()
        }
    }
    return changedPhotos
}

/**
 * Copies the files of `photo` that the backup lacks. A file that is missing on the device, or has
 * changed there without an edit, does not supersede its earlier copy. Call it from a `photoQueue` task.
 */
export async function backUpPhoto(
    fileSystem: FileSystem,
    batch: BatchTarget,
    photo: Photo,
    previousEntry: PhotoEntry | undefined,
): Promise<PhotoEntry> {
    const paths = listPhotoPaths(photo)
    const previousFiles = (previousEntry?.files ?? []).filter(
        (file) => paths.includes(file.path) && findBackupFile(batch.root, file),
    )
    const isEdited =
        previousEntry?.photo.revision !== photo.revision ||
        !isEqual(previousEntry.photo.versions, photo.versions)
    const candidatePaths = isEdited
        ? paths
        : paths.filter(
              (path) => !previousFiles.some((file) => file.path === path),
          )

    const files = await backUpFiles(
        fileSystem,
        batch,
        candidatePaths,
        previousFiles,
    )
    return {
        photo,
        files: mergeByKey(files, previousFiles, (file) => file.path),
    }
}
