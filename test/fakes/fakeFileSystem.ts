import { createHash } from 'node:crypto'
import { basename, dirname } from 'node:path/posix'
import type { FileSystem } from '../../src/services/fileSystem'

export interface FakeFileSystem extends FileSystem {
    /** Mutable, to simulate a moved sandbox or a full disk. */
    readonly disk: {
        documentDirectoryUri: string
        availableBytes: number | null
    }
    /** Stores a file outside the document directory and returns its URI. */
    readonly addExternalFile: (bytes: Uint8Array) => string
    /** Reads an external file or the result of `getUri`. */
    readonly readUri: (uri: string) => Buffer
    /** Every path in the document directory, sorted. */
    readonly listAllPaths: () => string[]
}

/** Runs `operation` asynchronously, so that an exception becomes a rejection. */
function runAsync<Result>(operation: () => Result): Promise<Result> {
    return Promise.resolve().then(operation)
}

export function createFakeFileSystem(): FakeFileSystem {
    const disk: FakeFileSystem['disk'] = {
        documentDirectoryUri: 'file:///documents/',
        availableBytes: 20e9,
    }
    const directories = new Map<string, Map<string, Buffer>>()
    const externalFiles = new Map<string, Buffer>()
    let externalFileCount = 0

    const findFile = (path: string) =>
        directories.get(dirname(path))?.get(basename(path))
    const listSubtree = (path: string) =>
        [...directories].filter(([directory]) =>
            `${directory}/`.startsWith(`${path}/`),
        )

    function readFile(path: string) {
        const bytes = findFile(path)
        if (!bytes) {
            throw new Error(`No file exists at path "${path}"`)
        }
        return bytes
    }

    function readUri(uri: string) {
        return (
            externalFiles.get(uri) ??
            readFile(uri.replace(disk.documentDirectoryUri, ''))
        )
    }

    function writeFile(path: string, bytes: Buffer) {
        const files =
            directories.get(dirname(path)) ?? new Map<string, Buffer>()
        directories.set(dirname(path), files.set(basename(path), bytes))
    }

    function createFile(path: string, bytes: Buffer) {
        if (findFile(path)) {
            throw new Error(`destinationPath "${path}" already exists`)
        }
        writeFile(path, bytes)
    }

    function deleteFile(path: string) {
        directories.get(dirname(path))?.delete(basename(path))
    }

    function openWriter(path: string) {
        const chunks: Buffer[] = []
        writeFile(path, Buffer.alloc(0))
        return {
            writeBytes: (bytes: Uint8Array) => {
                chunks.push(Buffer.from(bytes))
                return Promise.resolve()
            },
            closeFile: () =>
                runAsync(() => {
                    writeFile(path, Buffer.concat(chunks))
                }),
        }
    }

    return {
        disk,
        readUri,
        deleteFile,
        openWriter,
        addExternalFile: (bytes) => {
            externalFileCount += 1
            const uri = `file:///cache/${externalFileCount}`
            externalFiles.set(uri, Buffer.from(bytes))
            return uri
        },
        listAllPaths: () =>
            [...directories]
                .flatMap(([directory, files]) =>
                    [...files.keys()].map((name) => `${directory}/${name}`),
                )
                .sort((first, second) => first.localeCompare(second)),
        getUri: (path) => disk.documentDirectoryUri + path,
        hasFile: (path) => findFile(path) !== undefined,
        getFileSize: (path) => findFile(path)?.length ?? 0,
        getAvailableBytes: () => disk.availableBytes,
        listFileNames: (path) => [...(directories.get(path)?.keys() ?? [])],
        listDirectoryNames: (path) => {
            const names = listSubtree(path).flatMap(([directory]) =>
                directory.slice(path.length).split('/').slice(1, 2),
            )
            return [...new Set(names)]
        },
        readBytes: (path) => runAsync(() => new Uint8Array(readFile(path))),
        readText: (path) => runAsync(() => readFile(path).toString()),
        readBase64: (path) => runAsync(() => readFile(path).toString('base64')),
        hashFile: (path) =>
            runAsync(() =>
                createHash('sha256').update(readFile(path)).digest('hex'),
            ),
        writeFile: (path, content) =>
            runAsync(() => {
                writeFile(path, Buffer.from(content))
            }),
        copyFile: (sourcePath, destinationPath) =>
            runAsync(() => {
                createFile(destinationPath, readFile(sourcePath))
            }),
        moveFile: (sourcePath, destinationPath) =>
            runAsync(() => {
                createFile(destinationPath, readFile(sourcePath))
                deleteFile(sourcePath)
            }),
        copyExternalFile: (uri, destinationPath) =>
            runAsync(() => {
                createFile(destinationPath, readUri(uri))
            }),
        moveExternalFile: (uri, destinationPath) =>
            runAsync(() => {
                createFile(destinationPath, readUri(uri))
                externalFiles.delete(uri)
            }),
        deleteDirectory: (path) => {
            for (const [directory] of listSubtree(path)) {
                directories.delete(directory)
            }
        },
    }
}
