import { serializeValue } from '../../db/format'
import { readJsonFile } from '../../db/jsonFile'
import {
    canRestamp,
    hasStampedFile,
    PhotoSchema,
    type Photo,
} from '../../domain/photo'
import {
    getJournalEntryPath,
    getOriginalPath,
    getRollbackPath,
    getSidecarPath,
    getStampedPath,
    getThumbnailPath,
} from '../../domain/storagePaths'
import type { FileSystem } from '../../services/fileSystem'
import type { Dependencies } from '../dependencies'
import { hasImageFile, isStampedFileIntact } from './photoFiles'

async function rollBackRender(
    fileSystem: FileSystem,
    storedPhoto: Photo,
    intendedPhoto: Photo,
): Promise<void> {
    const rollbackPath = getRollbackPath(storedPhoto.id)
    if (fileSystem.hasFile(rollbackPath)) {
        fileSystem.deleteFile(getStampedPath(storedPhoto))
        await fileSystem.moveFile(rollbackPath, getStampedPath(storedPhoto))
    } else if (
        !hasStampedFile(storedPhoto) &&
        (await isStampedFileIntact(fileSystem, intendedPhoto))
    ) {
        fileSystem.deleteFile(getStampedPath(intendedPhoto))
    }
    fileSystem.deleteFile(getThumbnailPath(intendedPhoto))
}

async function rollBackMove(
    fileSystem: FileSystem,
    storedPhoto: Photo,
    intendedPhoto: Photo,
): Promise<void> {
    const storedPath = getStampedPath(storedPhoto)
    const intendedPath = getStampedPath(intendedPhoto)
    if (!fileSystem.hasFile(storedPath) && fileSystem.hasFile(intendedPath)) {
        await fileSystem.moveFile(intendedPath, storedPath)
    }
}

/** Deletes the files that the stored record no longer refers to, then the journal entry. */
function closeTransaction(
    { fileSystem, photoStore }: Dependencies,
    photoId: string,
): void {
    const storedPhoto = photoStore.getPhoto(photoId)
    if (storedPhoto) {
        fileSystem.deleteFile(getRollbackPath(photoId))
        const previousVersion = storedPhoto.versions.at(-2)
        if (previousVersion) {
            const renderedRevision = previousVersion.revision
            fileSystem.deleteFile(
                getThumbnailPath({ id: photoId, renderedRevision }),
            )
        }
        if (storedPhoto.originalPath === null) {
            fileSystem.deleteFile(getOriginalPath(photoId))
        }
    }
    fileSystem.deleteFile(getJournalEntryPath(photoId))
}

/** Adds the missing record of a photo whose image reached storage. A sidecar is a committed state, so it takes precedence. */
async function restoreMissingRecord(
    { fileSystem, photoStore }: Dependencies,
    intendedPhoto: Photo,
): Promise<void> {
    const sidecarPath = getSidecarPath(intendedPhoto.id)
    const sidecar = await readJsonFile(fileSystem, sidecarPath, PhotoSchema)
    if (sidecar || hasImageFile(fileSystem, intendedPhoto)) {
        await photoStore.addPhotos([sidecar ?? intendedPhoto])
    }
}

/** No file changes before its entry is complete, but a power loss can damage the entry afterwards. */
async function discardUnreadableEntry(
    { fileSystem, photoStore, recoveryStore }: Dependencies,
    photoId: string,
): Promise<void> {
    const [storedPhoto] = await photoStore.loadPhotos([photoId])
    if (!storedPhoto && fileSystem.hasFile(getOriginalPath(photoId))) {
        await recoveryStore.updateState({ hasScannedFiles: false })
    }
    // The original can reproduce this file, and it would block the next render.
    if (storedPhoto && canRestamp(storedPhoto)) {
        fileSystem.deleteFile(getRollbackPath(photoId))
    }
    fileSystem.deleteFile(getJournalEntryPath(photoId))
}

/** Makes the files of an interrupted transaction agree with the stored record. Idempotent. */
export async function resolveJournalEntry(
    dependencies: Dependencies,
    photoId: string,
): Promise<void> {
    const { fileSystem, photoStore } = dependencies
    const entryPath = getJournalEntryPath(photoId)
    if (!fileSystem.hasFile(entryPath)) {
        return
    }
    const intendedPhoto = await readJsonFile(fileSystem, entryPath, PhotoSchema)
    if (!intendedPhoto) {
        await discardUnreadableEntry(dependencies, photoId)
        return
    }

    if ((await photoStore.loadPhotos([photoId])).length === 0) {
        await restoreMissingRecord(dependencies, intendedPhoto)
    }
    const storedPhoto = photoStore.getPhoto(photoId)
    if (!storedPhoto) {
        fileSystem.deleteFile(getThumbnailPath(intendedPhoto))
    } else if (storedPhoto.renderedRevision < intendedPhoto.renderedRevision) {
        await rollBackRender(fileSystem, storedPhoto, intendedPhoto)
    } else if (hasStampedFile(storedPhoto)) {
        await rollBackMove(fileSystem, storedPhoto, intendedPhoto)
    }
    await photoStore.writeSidecar(photoId)
    closeTransaction(dependencies, photoId)
}

/**
 * Journals `intendedPhoto`, the record as it will be, and runs `applyChange`, which changes the files and then
 * writes the record. That write is the commit point: after a failure or a kill, `resolveJournalEntry`
 * rolls the files back. Call it from a `photoQueue` task unless the photo is an active capture.
 */
export async function runFileTransaction(
    dependencies: Dependencies,
    intendedPhoto: Photo,
    applyChange: () => Promise<void>,
): Promise<void> {
    const { fileSystem, logger } = dependencies
    const entryPath = getJournalEntryPath(intendedPhoto.id)
    await resolveJournalEntry(dependencies, intendedPhoto.id)

    try {
        await fileSystem.writeFile(entryPath, serializeValue(intendedPhoto))
        await applyChange()
        closeTransaction(dependencies, intendedPhoto.id)
    } catch (error) {
        await resolveJournalEntry(dependencies, intendedPhoto.id).catch(
            logger.logError,
        )
        throw error
    }
}
