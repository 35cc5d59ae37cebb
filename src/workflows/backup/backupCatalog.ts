import { readJsonFile } from '../../db/jsonFile'
import { serializeValue } from '../../db/format'
import {
    BatchManifestSchema,
    type BatchManifest,
    type DataSnapshot,
    type PhotoEntry,
} from '../../domain/backup'
import { compareText } from '../../domain/comparators'
import { TEMPORARY_DIRECTORY } from '../../domain/storagePaths'
import type { ExternalDirectory } from '../../services/directoryPicker'
import type { FileSystem } from '../../services/fileSystem'
import { createTemporaryPath } from '../storage/temporaryFiles'
import { stageVerifiedFile, type BatchTarget } from './backupFiles'
import { createExternalTree, type ExternalTree } from './externalTree'

export const BACKUP_DIRECTORY_NAME = 'Trigpoint backup'

const BATCH_PREFIX = 'batch-'
const BATCH_NAME_PATTERN = /^batch-\d{6}$/
const MANIFEST_NAME_PATTERN = /^manifest-\d-([\da-f]{64})\.json$/
/** A manifest describes many photos, so it is stored twice. */
const MANIFEST_COPY_NUMBERS = [1, 2]

/** The newest content of a backup, which is a sequence of batches that are never modified. */
export interface BackupCatalog {
    readonly photoEntries: ReadonlyMap<string, PhotoEntry>
    /** The last snapshot of each installation, newest first. */
    readonly snapshots: readonly DataSnapshot[]
    /** Batches that were interrupted or whose manifest is damaged. */
    readonly unreadableBatches: readonly ExternalTree[]
}

/** Oldest first. */
function listBatchNames(root: ExternalTree): string[] {
    return [...root.getSubtrees().keys()]
        .filter((name) => BATCH_NAME_PATTERN.test(name))
        .sort(compareText)
}

/** Accepts the backup directory itself, under any name, or its parent. */
export function findBackupRoot(
    directory: ExternalDirectory,
): ExternalTree | undefined {
    const tree = createExternalTree(directory)
    return listBatchNames(tree).length > 0
        ? tree
        : tree.getSubtrees().get(BACKUP_DIRECTORY_NAME)
}

/** The directory of the batch is created with its first file. */
export function getNextBatch(root: ExternalTree): BatchTarget {
    const lastBatchNumber = Number(
        listBatchNames(root).at(-1)?.slice(BATCH_PREFIX.length) ?? 0,
    )
    return {
        root,
        batchName: BATCH_PREFIX + String(lastBatchNumber + 1).padStart(6, '0'),
    }
}

/** Writes the manifest, which commits the batch. Its name holds its own hash, so a partial copy is detected. */
export async function commitBatch(
    fileSystem: FileSystem,
    { root, batchName }: BatchTarget,
    manifest: BatchManifest,
): Promise<void> {
    let path = createTemporaryPath('json')
    await fileSystem.writeFile(path, serializeValue(manifest))
    const sha256 = await fileSystem.hashFile(path)

    for (const copyNumber of MANIFEST_COPY_NUMBERS) {
        const namedPath = `${TEMPORARY_DIRECTORY}/manifest-${copyNumber}-${sha256}.json`
        fileSystem.deleteFile(namedPath)
        await fileSystem.moveFile(path, namedPath)
        await root.ensureSubtree(batchName).addFile(namedPath)
        path = namedPath
    }
    fileSystem.deleteFile(path)
}

async function readManifest(
    fileSystem: FileSystem,
    batch: ExternalTree,
): Promise<BatchManifest | null> {
    for (const [name, file] of batch.getFiles()) {
        const sha256 = MANIFEST_NAME_PATTERN.exec(name)?.[1]
        const path = sha256
            ? await stageVerifiedFile(fileSystem, file, sha256)
            : null
        if (path !== null) {
            const manifest = await readJsonFile(
                fileSystem,
                path,
                BatchManifestSchema,
            )
            fileSystem.deleteFile(path)
            return manifest
        }
    }
    return null
}

export async function readCatalog(
    fileSystem: FileSystem,
    root: ExternalTree,
    signal: AbortSignal,
): Promise<BackupCatalog> {
    const photoEntries = new Map<string, PhotoEntry>()
    const unreadableBatches: ExternalTree[] = []
    let snapshots: DataSnapshot[] = []

    for (const batch of listBatchNames(root).map(root.ensureSubtree)) {
        signal.throwIfAborted()
        const manifest = await readManifest(fileSystem, batch)
        if (!manifest) {
            unreadableBatches.push(batch)
            continue
        }
        for (const entry of manifest.photoEntries) {
            photoEntries.set(entry.photo.id, entry)
        }
        const { snapshot } = manifest
        if (snapshot) {
            snapshots = [
                snapshot,
                ...snapshots.filter(
                    ({ installationId }) =>
                        installationId !== snapshot.installationId,
                ),
            ]
        }
    }
    return { photoEntries, snapshots, unreadableBatches }
}
