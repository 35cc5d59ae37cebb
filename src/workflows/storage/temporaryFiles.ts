import { randomUUID } from 'expo-crypto'
import { TEMPORARY_DIRECTORY } from '../../domain/storagePaths'
import type { FileSystem } from '../../services/fileSystem'

export function createTemporaryPath(extension: string): string {
    return `${TEMPORARY_DIRECTORY}/${randomUUID()}.${extension}`
}

/** Passes an unused JPEG path to `runTask`, then deletes the file if it is still there. */
export async function runWithTemporaryJpeg<Result>(
    fileSystem: FileSystem,
    runTask: (path: string) => Promise<Result>,
): Promise<Result> {
    const path = createTemporaryPath('jpg')
    try {
        return await runTask(path)
    } finally {
        fileSystem.deleteFile(path)
    }
}
