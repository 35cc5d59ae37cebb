import type { PhotoEntry } from '../../domain/backup'
import { getCurrentSha256 } from '../../domain/integrity'
import { hasSafePhotoPaths } from '../../domain/pathSafety'
import { needsRender, type Photo } from '../../domain/photo'
import { omitMissingFiles, listPhotoPaths } from '../../domain/photoFileSet'
import { getDaysRemaining } from '../../domain/recycleBin'
import { getStampedPath, getThumbnailPath } from '../../domain/storagePaths'
import type { FileSystem } from '../../services/fileSystem'
import type { Dependencies } from '../dependencies'
import { runFileTransaction } from '../storage/fileTransaction'
import { createThumbnail, storeThumbnail } from '../storage/photoFiles'
import { findUniqueFileName } from '../storage/uniqueFileName'
import { findBackupFile, stageVerifiedFile } from './backupFiles'
import type { ExternalTree } from './externalTree'

interface EntryResult {
    readonly isRestored: boolean
    /** False if a required file was damaged, missing or refused. */
    readonly isIntact: boolean
}

/** Stages the files that `photo` lacks on the device. Maps each destination to its staged path, or to `null` if it is damaged. */
async function stageMissingFiles(
    fileSystem: FileSystem,
    root: ExternalTree,
    entry: PhotoEntry,
    photo: Photo,
): Promise<Map<string, string | null>> {
    const stagedPaths = new Map<string, string | null>()
    for (const path of listPhotoPaths(photo).filter(
        (candidate) => !fileSystem.hasFile(candidate),
    )) {
        // Only the stamped file can have another name than it had in the backup.
        const backupPath =
            path === getStampedPath(photo) ? getStampedPath(entry.photo) : path
        const file = entry.files.find(
            (candidate) => candidate.path === backupPath,
        )
        stagedPaths.set(
            path,
            file
                ? await stageVerifiedFile(
                      fileSystem,
                      findBackupFile(root, file),
                      file.sha256,
                  )
                : null,
        )
    }
    return stagedPaths
}

async function installFiles(
    dependencies: Dependencies,
    photo: Photo,
    stagedPaths: ReadonlyMap<string, string | null>,
): Promise<void> {
    const { fileSystem } = dependencies
    for (const [path, stagedPath] of stagedPaths) {
        if (stagedPath !== null) {
            await fileSystem.moveFile(stagedPath, path)
        }
    }
    if (
        fileSystem.hasFile(getStampedPath(photo)) &&
        !fileSystem.hasFile(getThumbnailPath(photo))
    ) {
        await storeThumbnail(
            fileSystem,
            await createThumbnail(dependencies, getStampedPath(photo)),
            photo,
        )
    }
}

/** The device's record takes precedence. Its missing files are restored if the backup holds the same version. */
async function repairPhoto(
    dependencies: Dependencies,
    root: ExternalTree,
    entry: PhotoEntry,
    photo: Photo,
): Promise<EntryResult> {
    if (
        needsRender(photo) ||
        getCurrentSha256(photo) !== getCurrentSha256(entry.photo)
    ) {
        return { isRestored: false, isIntact: true }
    }
    const stagedPaths = await stageMissingFiles(
        dependencies.fileSystem,
        root,
        entry,
        photo,
    )
    await installFiles(dependencies, photo, stagedPaths)
    const results = [...stagedPaths.values()]
    return {
        isRestored: results.some((path) => path !== null),
        isIntact: !results.includes(null),
    }
}

/** Restarts an expired recycle bin period, since the photo would otherwise be purged at the next start. */
function getRestoredDeletionTime(photo: Photo): string | null {
    const isExpired =
        photo.deletedAt !== null && getDaysRemaining(photo, Date.now()) === 0
    return isExpired ? new Date().toISOString() : photo.deletedAt
}

async function addPhoto(
    dependencies: Dependencies,
    root: ExternalTree,
    entry: PhotoEntry,
): Promise<EntryResult> {
    const { fileSystem, photoStore } = dependencies
    const renamedPhoto = {
        ...entry.photo,
        fileName: findUniqueFileName(dependencies, entry.photo),
        deletedAt: getRestoredDeletionTime(entry.photo),
    }
    const stagedPaths = await stageMissingFiles(
        fileSystem,
        root,
        entry,
        renamedPhoto,
    )
    const photo = omitMissingFiles(
        renamedPhoto,
        (path) => Boolean(stagedPaths.get(path)) || fileSystem.hasFile(path),
    )
    if (photo) {
        await runFileTransaction(dependencies, photo, async () => {
            await installFiles(dependencies, photo, stagedPaths)
            await photoStore.addPhotos([photo])
        })
    }
    return {
        isRestored: photo !== null,
        isIntact: photo !== null && ![...stagedPaths.values()].includes(null),
    }
}

/** Call it from a `photoQueue` task. */
export async function restorePhotoEntry(
    dependencies: Dependencies,
    root: ExternalTree,
    entry: PhotoEntry,
): Promise<EntryResult> {
    if (!hasSafePhotoPaths(entry.photo)) {
        return { isRestored: false, isIntact: false }
    }
    const existingPhoto = dependencies.photoStore.getPhoto(entry.photo.id)
    return existingPhoto
        ? repairPhoto(dependencies, root, entry, existingPhoto)
        : addPhoto(dependencies, root, entry)
}
