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
    stored: Photo,
    intended: Photo,
): Promise<void> {
    const rollbackPath = getRollbackPath(stored.id)
    if (fileSystem.hasFile(rollbackPath)) {
        fileSystem.deleteFile(getStampedPath(stored))
        await fileSystem.moveFile(rollbackPath, getStampedPath(stored))
    } else if (
        !hasStampedFile(stored) &&
        (await isStampedFileIntact(fileSystem, intended))
    ) {
        fileSystem.deleteFile(getStampedPath(intended))
    }
    fileSystem.deleteFile(getThumbnailPath(intended))
}

async function rollBackMove(
    fileSystem: FileSystem,
    stored: Photo,
    intended: Photo,
): Promise<void> {
    const storedPath = getStampedPath(stored)
    const intendedPath = getStampedPath(intended)
    if (!fileSystem.hasFile(storedPath) && fileSystem.hasFile(intendedPath)) {
        await fileSystem.moveFile(intendedPath, storedPath)
    }
}

/** Deletes the files that the stored record no longer refers to, then the journal entry. */
function closeTransaction(
    { fileSystem, photoStore }: Dependencies,
    photoId: string,
): void {
    const stored = photoStore.getPhoto(photoId)
    if (stored) {
        fileSystem.deleteFile(getRollbackPath(photoId))
        const previousVersion = stored.versions.at(-2)
        if (previousVersion) {
            const renderedRevision = previousVersion.revision
            fileSystem.deleteFile(
                getThumbnailPath({ id: photoId, renderedRevision }),
            )
        }
        if (stored.originalPath === null) {
            fileSystem.deleteFile(getOriginalPath(photoId))
        }
    }
    fileSystem.deleteFile(getJournalEntryPath(photoId))
}

/** Adds the missing record of a photo whose image reached storage. A sidecar is a committed state, so it wins. */
async function restoreMissingRecord(
    { fileSystem, photoStore }: Dependencies,
    intended: Photo,
): Promise<void> {
    const sidecarPath = getSidecarPath(intended.id)
    const sidecar = await readJsonFile(fileSystem, sidecarPath, PhotoSchema)
    if (sidecar || hasImageFile(fileSystem, intended)) {
        await photoStore.addPhotos([sidecar ?? intended])
    }
}

/** No file changes before its entry is complete, but a power loss can damage the entry afterwards. */
async function discardUnreadableEntry(
    { fileSystem, photoStore, recoveryStore }: Dependencies,
    photoId: string,
): Promise<void> {
    const [stored] = await photoStore.loadPhotos([photoId])
    if (!stored && fileSystem.hasFile(getOriginalPath(photoId))) {
        await recoveryStore.updateState({ hasScannedFiles: false })
    }
    // The original can reproduce this file, and it would block the next render.
    if (stored && canRestamp(stored)) {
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
    const intended = await readJsonFile(fileSystem, entryPath, PhotoSchema)
    if (!intended) {
        await discardUnreadableEntry(dependencies, photoId)
        return
    }

    if ((await photoStore.loadPhotos([photoId])).length === 0) {
        await restoreMissingRecord(dependencies, intended)
    }
    const stored = photoStore.getPhoto(photoId)
    if (!stored) {
        fileSystem.deleteFile(getThumbnailPath(intended))
    } else if (stored.renderedRevision < intended.renderedRevision) {
        await rollBackRender(fileSystem, stored, intended)
    } else if (hasStampedFile(stored)) {
        await rollBackMove(fileSystem, stored, intended)
    }
    await photoStore.writeSidecar(photoId)
    closeTransaction(dependencies, photoId)
}

/**
 * Journals `intended`, the record as it will be, and runs `applyChange`, which changes the files and then
 * writes the record. That write is the commit point: after a failure or a kill, `resolveJournalEntry`
 * rolls the files back. Call it from a `photoQueue` task unless the photo is an active capture.
 */
export async function runFileTransaction(
    dependencies: Dependencies,
    intended: Photo,
    applyChange: () => Promise<void>,
): Promise<void> {
    const { fileSystem, logger } = dependencies
    const entryPath = getJournalEntryPath(intended.id)
    await resolveJournalEntry(dependencies, intended.id)

    try {
        await fileSystem.writeFile(entryPath, serializeValue(intended))
        await applyChange()
        closeTransaction(dependencies, intended.id)
    } catch (error) {
        await resolveJournalEntry(dependencies, intended.id).catch(
            logger.logError,
        )
        throw error
    }
}
