import { deleteJsonFile } from '../../db/jsonFile'
import { hasStampedFile, type Photo } from '../../domain/photo'
import { selectDeletedPhotos } from '../../domain/photoLibrary'
import type { TaskControls } from '../../domain/progress'
import { getDaysRemaining } from '../../domain/recycleBin'
import {
    getAttemptCountPath,
    getMapImagePath,
    getMarkupPath,
    getOriginalPath,
    getStampedPath,
    getThumbnailPath,
} from '../../domain/storagePaths'
import type { FileSystem } from '../../services/fileSystem'
import type { Dependencies } from '../dependencies'
import { resolveJournalEntry } from '../storage/fileTransaction'
import { INTERACTIVE_TASK } from '../storage/queuePriority'

/** File deletion is synchronous, so a larger batch would block the JavaScript thread. */
const PURGE_BATCH_SIZE = 20

function deletePhotoFiles(fileSystem: FileSystem, photo: Photo): void {
    if (hasStampedFile(photo)) {
        fileSystem.deleteFile(getStampedPath(photo))
    }
    fileSystem.deleteFile(getOriginalPath(photo.id))
    fileSystem.deleteFile(getThumbnailPath(photo))
    fileSystem.deleteFile(getMapImagePath(photo.id))
    fileSystem.deleteFile(getAttemptCountPath(photo.id))
    deleteJsonFile(fileSystem, getMarkupPath(photo.id))
}

async function purgeBatch(
    dependencies: Dependencies,
    photoIds: readonly string[],
): Promise<void> {
    const { fileSystem, photoStore } = dependencies
    const photos = (await photoStore.loadPhotos(photoIds)).filter(
        ({ deletedAt }) => deletedAt !== null,
    )
    for (const photo of photos) {
        await resolveJournalEntry(dependencies, photo.id)
        deletePhotoFiles(fileSystem, photo)
    }
    await photoStore.removePhotos(photos.map(({ id }) => id))
}

/** Permanently deletes the files and then the records. Skips photos that are not in the recycle bin. */
export async function purgePhotos(
    dependencies: Dependencies,
    photoIds: readonly string[],
    controls?: TaskControls,
): Promise<void> {
    for (
        let startIndex = 0;
        startIndex < photoIds.length;
        startIndex += PURGE_BATCH_SIZE
    ) {
        controls?.signal.throwIfAborted()
        controls?.onProgress({
            completedCount: startIndex,
            totalCount: photoIds.length,
        })
        const batch = photoIds.slice(startIndex, startIndex + PURGE_BATCH_SIZE)
        await dependencies.photoQueue.add(
            () => purgeBatch(dependencies, batch),
            INTERACTIVE_TASK,
        )
    }
}

export async function purgeExpiredPhotos(
    dependencies: Dependencies,
): Promise<void> {
    const { photoStore } = dependencies
    await photoStore.waitForAllShards()
    const nowMs = Date.now()
    const expiredIds = selectDeletedPhotos(photoStore.getState())
        .filter((photo) => getDaysRemaining(photo, nowMs) === 0)
        .map(({ id }) => id)
    await purgePhotos(dependencies, expiredIds)
}
