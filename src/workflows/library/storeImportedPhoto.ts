import { randomUUID } from 'expo-crypto'
import { sanitizePathSegment } from '../../domain/fileNames'
import type { Photo } from '../../domain/photo'
import type { ImportedFields } from '../../domain/photoImport'
import type { ImageFile } from '../../services/imageResizer'
import type { Dependencies } from '../dependencies'
import { addUnstampedPhoto } from '../storage/addUnstampedPhoto'
import { INTERACTIVE_TASK } from '../storage/queuePriority'
import { runWithTemporaryJpeg } from '../storage/temporaryFiles'
import { findUniqueFileName } from '../storage/uniqueFileName'

const IMPORT_DIRECTORY_NAME = 'Imported'
const FILE_EXTENSION_PATTERN = /\.[a-z]{3,4}$/i

interface ImportDetails extends ImportedFields {
    /** The picked file's name. Its extension is dropped. */
    readonly fileName: string
    readonly projectName: string | null
}

/** Moves the upright JPEG `image` into the library without stamping it. */
export function storeImportedPhoto(
    dependencies: Dependencies,
    image: ImageFile,
    { fileName: pickedName, projectName, ...metadata }: ImportDetails,
): Promise<Photo> {
    const { fileSystem, photoQueue, photoStore } = dependencies
    const id = randomUUID()
    const preferredName = {
        directoryName: IMPORT_DIRECTORY_NAME,
        fileName:
            sanitizePathSegment(
                pickedName.replace(FILE_EXTENSION_PATTERN, ''),
            ) || id,
    }

    return runWithTemporaryJpeg(fileSystem, async (sourcePath) => {
        await fileSystem.moveExternalFile(image.uri, sourcePath)
        await photoStore.waitForAllShards()
        return photoQueue.add(() => {
            const fileName = findUniqueFileName(dependencies, preferredName)
            return addUnstampedPhoto(dependencies, {
                identity: { ...preferredName, id, fileName, projectName },
                metadata,
                sourcePath,
                size: image,
            })
        }, INTERACTIVE_TASK)
    })
}
