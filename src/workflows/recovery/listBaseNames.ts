import type { FileSystem } from '../../services/fileSystem'

/** The names, without `extension`, of the files in `directory` that end with it. */
export function listBaseNames(
    fileSystem: FileSystem,
    directory: string,
    extension: string,
): string[] {
    return fileSystem
        .listFileNames(directory)
        .filter((name) => name.endsWith(extension))
        .map((name) => name.slice(0, -extension.length))
}
