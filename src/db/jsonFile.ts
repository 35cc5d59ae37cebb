import type { FileSystem } from '../services/fileSystem'
import { deserializeValue, serializeValue, type StoredSchema } from './format'

export const STAGING_SUFFIX = '.new'

function getStagingPath(path: string): string {
    return path + STAGING_SUFFIX
}

/** Replaces the file at `path`. After an interruption, `readJsonFile` returns the old or the new value. */
export async function writeJsonFile(
    fileSystem: FileSystem,
    path: string,
    value: unknown,
): Promise<void> {
    await fileSystem.writeFile(getStagingPath(path), serializeValue(value))
    fileSystem.deleteFile(path)
    await fileSystem.moveFile(getStagingPath(path), path)
}

/** Resolves with `null` if the file is missing or does not match `schema`. */
export async function readJsonFile<Value>(
    fileSystem: FileSystem,
    path: string,
    schema: StoredSchema<Value>,
): Promise<Value | null> {
    const existingPath = [path, getStagingPath(path)].find((candidate) =>
        fileSystem.hasFile(candidate),
    )
    return existingPath === undefined
        ? null
        : deserializeValue(schema, await fileSystem.readText(existingPath))
}

export function deleteJsonFile(fileSystem: FileSystem, path: string): void {
    fileSystem.deleteFile(getStagingPath(path))
    fileSystem.deleteFile(path)
}
