import type { Photo } from '../../src/domain/photo'
import type { FileSystem } from '../../src/services/fileSystem'
import type { SceneId } from '../scenes/scenes'
import { getSampleSubject } from './sampleSubjects'

const LINKED_IMAGE_PATTERN = /\/linked-(\d+)(?:\.1)?\.jpg$/
const LINKED_SIDECAR_PATTERN = /\/linked-\d+\.json/

export function getScenePath(sceneId: SceneId): string {
    return `.samples/${sceneId}.jpg`
}

export function getLinkedSampleId(sampleNumber: number): Photo['id'] {
    return `linked-${sampleNumber}`
}

/**
 * Makes the original, stamped file and thumbnail of each linked sample read as one shared scene file,
 * and discards its sidecar. A library of 50,000 then needs 7 files instead of 200,000.
 */
export function addLinkedSampleFiles(fileSystem: FileSystem): FileSystem {
    function resolvePath(path: string): string {
        const sampleNumber = LINKED_IMAGE_PATTERN.exec(path)?.[1]
        return sampleNumber && !fileSystem.hasFile(path)
            ? getScenePath(getSampleSubject(Number(sampleNumber)).sceneId)
            : path
    }

    return {
        ...fileSystem,
        getUri: (path) => fileSystem.getUri(resolvePath(path)),
        hasFile: (path) => fileSystem.hasFile(resolvePath(path)),
        getFileSize: (path) => fileSystem.getFileSize(resolvePath(path)),
        readBytes: (path) => fileSystem.readBytes(resolvePath(path)),
        readBase64: (path) => fileSystem.readBase64(resolvePath(path)),
        hashFile: (path) => fileSystem.hashFile(resolvePath(path)),
        copyFile: (sourcePath, destinationPath) =>
            fileSystem.copyFile(resolvePath(sourcePath), destinationPath),
        moveFile: async (sourcePath, destinationPath) => {
            if (resolvePath(sourcePath) !== sourcePath) {
                await fileSystem.copyFile(
                    resolvePath(sourcePath),
                    destinationPath,
                )
            } else if (!LINKED_SIDECAR_PATTERN.test(sourcePath)) {
                await fileSystem.moveFile(sourcePath, destinationPath)
            }
        },
        writeFile: (path, content) =>
            LINKED_SIDECAR_PATTERN.test(path)
                ? Promise.resolve()
                : fileSystem.writeFile(path, content),
    }
}
