import { sha256 } from '@noble/hashes/sha2.js'
import { bytesToHex } from '@noble/hashes/utils.js'
import type { FileSystem, FileWriter } from '../../src/services/fileSystem'
import { fetchBlob, readDataUri } from './blobs'
import { openBlobStore } from './blobStore'

export async function createBrowserFileSystem(): Promise<FileSystem> {
    const store = await openBlobStore('trigpoint-files')

    function getBlob(path: string): Blob {
        const blob = store.findBlob(path)
        if (!blob) {
            throw new Error(`No file exists at path "${path}"`)
        }
        return blob
    }

    function getFileSize(path: string): number {
        return store.findBlob(path)?.size ?? 0
    }

    async function readBytes(path: string): Promise<Uint8Array> {
        return new Uint8Array(await getBlob(path).arrayBuffer())
    }

    async function createFile(path: string, blob: Blob): Promise<void> {
        if (store.findBlob(path)) {
            throw new Error(`destinationPath "${path}" already exists`)
        }
        await store.putBlob(path, blob)
    }

    async function copyExternalFile(uri: string, path: string): Promise<void> {
        await createFile(path, await fetchBlob(uri))
    }

    function openWriter(path: string): FileWriter {
        const chunks: Blob[] = []
        return {
            writeBytes: (bytes) => {
                chunks.push(new Blob([bytes.slice()]))
                return Promise.resolve()
            },
            closeFile: () => store.putBlob(path, new Blob(chunks)),
        }
    }

    return {
        getUri: store.getUri,
        hasFile: (path) => store.findBlob(path) !== undefined,
        getFileSize,
        getAvailableBytes: () => null,
        listFileNames: store.listFileNames,
        listDirectoryNames: store.listDirectoryNames,
        readBytes,
        readText: async (path) => getBlob(path).text(),
        readBase64: async (path) => {
            const dataUri = await readDataUri(getBlob(path))
            return dataUri.slice(dataUri.indexOf(',') + 1)
        },
        hashFile: async (path) => bytesToHex(sha256(await readBytes(path))),
        writeFile: (path, content) =>
            store.putBlob(path, new Blob([content.slice()])),
        openWriter,
        moveFile: async (sourcePath, destinationPath) => {
            await createFile(destinationPath, getBlob(sourcePath))
            store.deleteBlob(sourcePath)
        },
        copyFile: async (sourcePath, destinationPath) =>
            createFile(destinationPath, getBlob(sourcePath)),
        moveExternalFile: copyExternalFile,
        copyExternalFile,
        deleteFile: store.deleteBlob,
        deleteDirectory: (path) => {
            store.listPaths(path).forEach(store.deleteBlob)
        },
    }
}
