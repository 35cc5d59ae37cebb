import { randomUUID } from 'expo-crypto'
import { readJpegSize } from '../../domain/jpeg'
import { getImportedFields } from '../../domain/photoImport'
import {
    getJournalEntryPath,
    getOriginalPath,
    getStampedPath,
    ORIGINALS_DIRECTORY,
    PHOTOS_DIRECTORY,
    type PhotoName,
} from '../../domain/storagePaths'
import type { Dependencies } from '../dependencies'
import { addUnstampedPhoto } from '../storage/addUnstampedPhoto'
import { listBaseNames } from './listBaseNames'

const RECOVERED_DIRECTORY_NAME = 'Recovered'

interface ImageCandidate {
    readonly sourcePath: string
    readonly name: PhotoName
    readonly isOrphan: () => boolean
}

function listStampedFiles({
    fileSystem,
    photoStore,
}: Dependencies): ImageCandidate[] {
    const hasRecord = ({ directoryName, fileName }: PhotoName): boolean =>
        photoStore.countPhotosNamed({ directoryName, fileName }) > 0 ||
        // iOS can list a name in another normalization form than it was created with.
        photoStore.countPhotosNamed({
            directoryName: directoryName.normalize('NFC'),
            fileName: fileName.normalize('NFC'),
        }) > 0

    return fileSystem
        .listDirectoryNames(PHOTOS_DIRECTORY)
        .flatMap((directoryName) =>
            listBaseNames(
                fileSystem,
                `${PHOTOS_DIRECTORY}/${directoryName}`,
                '.jpg',
            ).map((fileName) => ({ directoryName, fileName })),
        )
        .map((name) => ({
            sourcePath: getStampedPath(name),
            name,
            isOrphan: () => !hasRecord(name),
        }))
}

function listOriginals({
    fileSystem,
    photoStore,
}: Dependencies): ImageCandidate[] {
    return listBaseNames(fileSystem, ORIGINALS_DIRECTORY, '.jpg').map((id) => ({
        sourcePath: getOriginalPath(id),
        name: { directoryName: RECOVERED_DIRECTORY_NAME, fileName: id },
        isOrphan: () =>
            !photoStore.getPhoto(id) &&
            !fileSystem.hasFile(getJournalEntryPath(id)),
    }))
}

async function recoverOrphanFile(
    dependencies: Dependencies,
    { sourcePath, name, isOrphan }: ImageCandidate,
): Promise<void> {
    const { fileSystem } = dependencies
    // An earlier queue task can have committed, moved or purged the file since it was listed.
    if (!isOrphan() || !fileSystem.hasFile(sourcePath)) {
        return
    }
    const { readPhotoMetadata } = await import('../../domain/exif')
    const jpeg = await fileSystem.readBytes(sourcePath)
    await addUnstampedPhoto(dependencies, {
        identity: { ...name, id: randomUUID(), projectName: null },
        metadata: getImportedFields(readPhotoMetadata(jpeg), new Date()),
        sourcePath,
        size: readJpegSize(jpeg),
    })
}

/**
 * Adds each image that has neither a record nor a sidecar as an import, with only the values in its own
 * EXIF. Resolves with false if a file could not be added; that file stays where it is.
 */
export async function recoverOrphanFiles(
    dependencies: Dependencies,
): Promise<boolean> {
    const { logger, photoQueue } = dependencies
    const orphans = [
        ...listStampedFiles(dependencies),
        ...listOriginals(dependencies),
    ].filter(({ isOrphan }) => isOrphan())

    let isComplete = true
    for (const orphan of orphans) {
        try {
            await photoQueue.add(() => recoverOrphanFile(dependencies, orphan))
        } catch (error) {
            logger.logError(error)
            isComplete = false
        }
    }
    return isComplete
}
