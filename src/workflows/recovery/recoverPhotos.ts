import { readJsonFile, STAGING_SUFFIX } from '../../db/jsonFile'
import { compareCaptureTimes } from '../../domain/comparators'
import { PhotoSchema, type Photo } from '../../domain/photo'
import { includeReferencedProjects } from '../../domain/projects'
import { getSidecarPath, SIDECARS_DIRECTORY } from '../../domain/storagePaths'
import { advanceSequenceCounters } from '../capture/sequenceNumbers'
import type { Dependencies } from '../dependencies'
import { hasImageFile } from '../storage/photoFiles'
import { listBaseNames } from './listBaseNames'
import { recoverOrphanFiles } from './recoverOrphanFiles'

/** Sidecars without a record, oldest first. One without an image is left over from a purge. */
async function readOrphanSidecars({
    fileSystem,
    photoStore,
}: Dependencies): Promise<Photo[]> {
    const ids = ['.json', `.json${STAGING_SUFFIX}`].flatMap((extension) =>
        listBaseNames(fileSystem, SIDECARS_DIRECTORY, extension),
    )
    const photos: Photo[] = []
    for (const id of new Set(ids.filter((id) => !photoStore.getPhoto(id)))) {
        const path = getSidecarPath(id)
        const photo = await readJsonFile(fileSystem, path, PhotoSchema)
        if (photo?.id === id && hasImageFile(fileSystem, photo)) {
            photos.push(photo)
        }
    }
    return photos.sort(compareCaptureTimes)
}

/** Resolves with the number of records added. Their projects are added too. */
async function addRecordsFromSidecars(
    dependencies: Dependencies,
): Promise<number> {
    const { photoStore, projectStore } = dependencies
    const photos = await readOrphanSidecars(dependencies)
    const projectNames = new Set(
        photos.flatMap(({ projectName }) => projectName ?? []),
    )
    await projectStore.updateState({
        projects: includeReferencedProjects(
            projectStore.getState().projects,
            projectNames,
        ),
    })
    await advanceSequenceCounters(dependencies, photos)
    await photoStore.addPhotos(photos)
    return photos.length
}

/**
 * Rebuilds missing records from the files. Listing every file is linear in the library size, so it
 * happens only for a new, empty or damaged database, and at each start until it has succeeded.
 */
export async function recoverPhotos(dependencies: Dependencies): Promise<void> {
    const { photoStore, recoveryStore, unreadableDataStore } = dependencies
    await photoStore.waitForAllShards()

    const { hasScannedFiles, reportedShardKeys } = recoveryStore.getState()
    const damagedKeys = photoStore.getDamagedShardKeys()
    const newKeys = damagedKeys.filter(
        (key) => !reportedShardKeys.includes(key),
    )
    const isEmpty = photoStore.getState().days.length === 0
    if (hasScannedFiles && newKeys.length === 0 && !isEmpty) {
        return
    }

    // Makes the next start repeat the recovery if it is interrupted after the first records are added.
    await recoveryStore.updateState({ hasScannedFiles: false })
    // The queue makes a concurrent restore wait, which would otherwise add the same ids.
    const recoveredCount = await dependencies.photoQueue.add(() =>
        addRecordsFromSidecars(dependencies),
    )
    if (newKeys.length > 0 || recoveredCount > 0) {
        unreadableDataStore.setState(({ keys }) => ({
            keys: [...keys, 'photos'],
        }))
    }
    await recoveryStore.updateState({
        hasScannedFiles: await recoverOrphanFiles(dependencies),
        reportedShardKeys: [...damagedKeys],
    })
}
