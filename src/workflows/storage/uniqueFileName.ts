import { appendCollisionSuffix } from '../../domain/fileNames'
import type { Photo } from '../../domain/photo'
import {
    getCollisionKey,
    getStampedPath,
    PHOTOS_DIRECTORY,
    type PhotoName,
} from '../../domain/storagePaths'
import type { Dependencies } from '../dependencies'

function isNameUsed(
    { activeCaptures, fileSystem, photoStore }: Dependencies,
    name: PhotoName,
): boolean {
    return (
        photoStore.countPhotosNamed(name) > 0 ||
        [...activeCaptures.values()].some(
            (reserved) => getCollisionKey(reserved) === getCollisionKey(name),
        ) ||
        fileSystem.hasFile(getStampedPath(name))
    )
}

/** Finds an unused `_n` that follows a used one. An exponential search keeps this logarithmic in `n`. */
function appendUnusedSuffix(
    fileName: string,
    isUsed: (fileName: string) => boolean,
): string {
    let usedNumber = 0
    let unusedNumber = 1
    while (isUsed(appendCollisionSuffix(fileName, unusedNumber))) {
        usedNumber = unusedNumber
        unusedNumber *= 2
    }
    while (unusedNumber - usedNumber > 1) {
        const middle = Math.floor((usedNumber + unusedNumber) / 2)
        if (isUsed(appendCollisionSuffix(fileName, middle))) {
            usedNumber = middle
        } else {
            unusedNumber = middle
        }
    }
    return appendCollisionSuffix(fileName, unusedNumber)
}

/** Returns `fileName`, with a `_n` suffix if a loaded record (ignoring case) or a file already has it. */
export function findUniqueFileName(
    dependencies: Dependencies,
    { directoryName, fileName }: PhotoName,
): string {
    const isUsed = (candidate: string): boolean =>
        isNameUsed(dependencies, { directoryName, fileName: candidate })
    return isUsed(fileName) ? appendUnusedSuffix(fileName, isUsed) : fileName
}

/**
 * The name for the first stamped file of a stored record. It differs from `photo.fileName` if that was
 * chosen before a colliding record had loaded or had been recovered.
 */
export function confirmFileName(
    dependencies: Dependencies,
    photo: Photo,
): string {
    const { fileSystem, photoStore } = dependencies
    const { directoryName, fileName } = photo
    // A listing is linear in the directory size, so it only substitutes for unloaded records.
    const listedNames = new Set(
        photoStore.getState().isFullyLoaded
            ? []
            : fileSystem
                  .listFileNames(`${PHOTOS_DIRECTORY}/${directoryName}`)
                  .map((name) => name.normalize('NFC').toLowerCase()),
    )
    const isListed = (candidate: string): boolean =>
        listedNames.has(`${candidate}.jpg`.toLowerCase())

    const hasCollision =
        photoStore.countPhotosNamed(photo) > 1 ||
        isListed(fileName) ||
        fileSystem.hasFile(getStampedPath(photo))
    if (!hasCollision) {
        return fileName
    }
    return appendUnusedSuffix(
        fileName,
        (candidate) =>
            isListed(candidate) ||
            isNameUsed(dependencies, { directoryName, fileName: candidate }),
    )
}
