import { getProjectDirectoryName } from '../../domain/fileNames'
import { hasStampedFile, type Photo } from '../../domain/photo'
import type { TaskControls } from '../../domain/progress'
import { getStampedPath } from '../../domain/storagePaths'
import type { Dependencies } from '../dependencies'
import { runFileTransaction } from '../storage/fileTransaction'
import { INTERACTIVE_TASK } from '../storage/queuePriority'
import { findUniqueFileName } from '../storage/uniqueFileName'

function isInProjectDirectory(photo: Photo): boolean {
    return [photo.projectName, photo.stampedProjectName].some(
        (name) => photo.directoryName === getProjectDirectoryName(name),
    )
}

async function relocatePhoto(
    dependencies: Dependencies,
    photoId: string,
    destination: Pick<Photo, 'projectName' | 'directoryName'>,
): Promise<void> {
    const { fileSystem, photoStore } = dependencies
    const photo = photoStore.getPhoto(photoId)
    if (!photo) {
        return
    }
    const changes = {
        ...destination,
        fileName: findUniqueFileName(dependencies, {
            ...photo,
            ...destination,
        }),
        sequenceNumber: undefined,
    }
    const movedPhoto = { ...photo, ...changes }
    const sourcePath = getStampedPath(photo)

    await runFileTransaction(dependencies, movedPhoto, async () => {
        if (hasStampedFile(photo) && fileSystem.hasFile(sourcePath)) {
            await fileSystem.moveFile(sourcePath, getStampedPath(movedPhoto))
        }
        await photoStore.updatePhotos([photoId], (latestPhoto) => ({
            ...latestPhoto,
            ...changes,
        }))
    })
}

/**
 * Assigns photos to `projectName` without changing their stamps. A photo in its project's directory
 * moves to the new project's directory; one in a date or custom directory stays there.
 */
export async function movePhotosToProject(
    dependencies: Dependencies,
    photoIds: readonly string[],
    projectName: string | null,
    controls?: TaskControls,
): Promise<void> {
    const { photoQueue, photoStore } = dependencies
    const directoryName = getProjectDirectoryName(projectName)
    const photosToRelocate = (await photoStore.loadPhotos(photoIds)).filter(
        (photo) =>
            photo.directoryName !== photo.localDate &&
            photo.directoryName.toLowerCase() !== directoryName.toLowerCase() &&
            isInProjectDirectory(photo),
    )

    for (const [index, { id }] of photosToRelocate.entries()) {
        if (controls?.signal.aborted) {
            return
        }
        controls?.onProgress({
            completedCount: index,
            totalCount: photosToRelocate.length,
        })
        await photoQueue.add(
            () =>
                relocatePhoto(dependencies, id, { projectName, directoryName }),
            INTERACTIVE_TASK,
        )
    }
    await photoStore.updatePhotos(photoIds, (photo) =>
        photo.projectName === projectName ? photo : { ...photo, projectName },
    )
}
