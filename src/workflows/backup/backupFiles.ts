import type { BackupFile } from '../../domain/backup'
import { MIN_CAPTURE_STORAGE_BYTES } from '../../domain/limits'
import type { ExternalFile } from '../../services/directoryPicker'
import type { FileSystem } from '../../services/fileSystem'
import { hasFreeSpace } from '../storage/freeSpace'
import { createTemporaryPath } from '../storage/temporaryFiles'
import { findExternalFile, type ExternalTree } from './externalTree'

export interface BatchTarget {
    readonly root: ExternalTree
    readonly batchName: string
}

/** Drops the leading dot of the internal directory, which file managers would hide and skip when copying. */
function getBackupPath({ batchName, path }: BackupFile): string {
    return `${batchName}/${path.replace(/^\./, '')}`
}

export function findBackupFile(
    root: ExternalTree,
    file: BackupFile,
): ExternalFile | undefined {
    return findExternalFile(root, getBackupPath(file))
}

/** Copies each existing file of `paths` into the batch, unless `previousFiles` has it with the same hash. */
export async function backUpFiles(
    fileSystem: FileSystem,
    { root, batchName }: BatchTarget,
    paths: readonly string[],
    previousFiles: readonly BackupFile[],
): Promise<BackupFile[]> {
    const files: BackupFile[] = []
    for (const path of paths.filter(fileSystem.hasFile)) {
        const sha256 = await fileSystem.hashFile(path)
        const previousFile = previousFiles.find(
            (file) => file.path === path && file.sha256 === sha256,
        )

        if (previousFile && findBackupFile(root, previousFile)) {
            files.push(previousFile)
        } else {
            const file = { path, sha256, batchName }
            const directoryNames = getBackupPath(file).split('/').slice(0, -1)
            await directoryNames
                .reduce((tree, name) => tree.ensureSubtree(name), root)
                .addFile(path)
            files.push(file)
        }
    }
    return files
}

/** Copies `source` to a temporary path. Resolves with `null` if it is missing, is unreadable or does not have `sha256`. */
export async function stageVerifiedFile(
    fileSystem: FileSystem,
    source: ExternalFile | undefined,
    sha256: string,
): Promise<string | null> {
    if (!source) {
        return null
    }
    const stagedPath = createTemporaryPath('staged')
    try {
        await fileSystem.copyExternalFile(source.uri, stagedPath)
        if ((await fileSystem.hashFile(stagedPath)) === sha256) {
            return stagedPath
        }
    } catch (error) {
        // On a full disk the fault is not in the backup, so the file must not be reported as damaged.
        if (!hasFreeSpace(fileSystem, MIN_CAPTURE_STORAGE_BYTES)) {
            throw error
        }
    }
    fileSystem.deleteFile(stagedPath)
    return null
}
