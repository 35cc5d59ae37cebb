import type {
    DirectoryPicker,
    ExternalDirectory,
} from '../../src/services/directoryPicker'
import type { FileSystem } from '../../src/services/fileSystem'
import { getBaseName } from './blobs'
import { openBlobStore, type BlobStore } from './blobStore'

function openDirectory(
    store: BlobStore,
    fileSystem: FileSystem,
    path: string,
): ExternalDirectory {
    const openChild = (name: string): ExternalDirectory =>
        openDirectory(store, fileSystem, `${path}/${name}`)

    return {
        name: getBaseName(path),
        listFiles: () =>
            store.listFileNames(path).map((name) => ({
                name,
                uri: store.getUri(`${path}/${name}`),
            })),
        listDirectories: () => store.listDirectoryNames(path).map(openChild),
        createDirectory: openChild,
        addFile: async (sourcePath) => {
            const bytes = await fileSystem.readBytes(sourcePath)
            await store.putBlob(
                `${path}/${getBaseName(sourcePath)}`,
                new Blob([bytes.slice()]),
            )
        },
    }
}

/** Always picks "Documents", which is in a database of its own and so survives erasing the app's data. */
export function createBrowserDirectoryPicker(
    fileSystem: FileSystem,
): DirectoryPicker {
    return {
        pickDirectory: async () =>
            openDirectory(
                await openBlobStore('trigpoint-external-files'),
                fileSystem,
                'Documents',
            ),
    }
}
