import { Directory, File, FileMode, Paths } from 'expo-file-system'
import type { FileSystem, FileWriter } from '../fileSystem'
import { listEntries } from './directoryEntries'
import { getDocumentUri } from './documentUri'

function getFile(path: string): File {
    return new File(getDocumentUri(path))
}

function getDirectory(path: string): Directory {
    return new Directory(getDocumentUri(path))
}

/** Creates the parent directories of `path`. */
function prepareDestination(path: string): File {
    const file = getFile(path)
    const parentPath = path.split('/').slice(0, -1).join('/')
    getDirectory(parentPath).create({ intermediates: true, idempotent: true })
    return file
}

function listNames(
    path: string,
    type: typeof Directory | typeof File,
): string[] {
    const directory = getDirectory(path)
    if (!directory.exists) {
        return []
    }
    return listEntries(directory)
        .filter(({ item }) => item instanceof type)
        .map(({ name }) => name)
}

function getFileSize(path: string): number {
    const file = getFile(path)
    return file.exists ? file.size : 0
}

function deleteItem(item: Directory | File): void {
    if (item.exists) {
        item.delete()
    }
}

function openWriter(path: string): FileWriter {
    const file = prepareDestination(path)
    // iOS cannot open a handle for a missing file.
    file.create({ overwrite: true })
    const handle = file.open(FileMode.WriteOnly)

    return {
        writeBytes: (bytes) => handle.writeBytes(bytes),
        closeFile: () => {
            handle.close()
            return Promise.resolve()
        },
    }
}

export function createDeviceFileSystem(): FileSystem {
    return {
        getUri: getDocumentUri,
        hasFile: (path) => getFile(path).exists,
        getFileSize,
        getAvailableBytes: () => Paths.availableDiskSpace,
        listFileNames: (path) => listNames(path, File),
        listDirectoryNames: (path) => listNames(path, Directory),

        readBytes: async (path) => getFile(path).bytes(),
        readText: async (path) => getFile(path).text(),
        readBase64: async (path) => getFile(path).base64(),
        hashFile: async (path) => getFile(path).digest('SHA-256'),

        writeFile: async (path, content) =>
            prepareDestination(path).write(content),
        openWriter,
        moveFile: async (sourcePath, destinationPath) =>
            getFile(sourcePath).move(prepareDestination(destinationPath)),
        copyFile: async (sourcePath, destinationPath) =>
            getFile(sourcePath).copy(prepareDestination(destinationPath)),
        moveExternalFile: async (uri, destinationPath) =>
            new File(uri).move(prepareDestination(destinationPath)),
        copyExternalFile: async (uri, destinationPath) =>
            new File(uri).copy(prepareDestination(destinationPath)),

        deleteFile: (path) => {
            deleteItem(getFile(path))
        },
        deleteDirectory: (path) => {
            deleteItem(getDirectory(path))
        },
    }
}
