import { basename } from 'node:path/posix'
import type { ExternalDirectory } from '../../src/services/directoryPicker'
import type { FakeFileSystem } from './fakeFileSystem'

/** Content outside the sandbox, which outlives any one `FakeFileSystem`. */
export interface DirectoryTree {
    readonly files: Map<string, Uint8Array>
    readonly directories: Map<string, DirectoryTree>
}

export function createDirectoryTree(): DirectoryTree {
    return { files: new Map(), directories: new Map() }
}

export function createFakeExternalDirectory(
    fileSystem: FakeFileSystem,
    name: string,
    tree: DirectoryTree,
): ExternalDirectory {
    function assertUnusedName(entryName: string) {
        if (tree.files.has(entryName) || tree.directories.has(entryName)) {
            throw new Error(
                `name "${entryName}" already exists in directory "${name}"`,
            )
        }
    }

    return {
        name,
        listFiles: () =>
            [...tree.files].map(([fileName, bytes]) => ({
                name: fileName,
                get uri() {
                    return fileSystem.addExternalFile(bytes)
                },
            })),
        listDirectories: () =>
            [...tree.directories].map(([childName, child]) =>
                createFakeExternalDirectory(fileSystem, childName, child),
            ),
        createDirectory: (childName) => {
            assertUnusedName(childName)
            const child = createDirectoryTree()
            tree.directories.set(childName, child)
            return createFakeExternalDirectory(fileSystem, childName, child)
        },
        addFile: async (sourcePath) => {
            assertUnusedName(basename(sourcePath))
            tree.files.set(
                basename(sourcePath),
                await fileSystem.readBytes(sourcePath),
            )
        },
    }
}
