import { createStore, del, entries, set } from 'idb-keyval'

/** Blobs by path in IndexedDB, with an in-memory index for synchronous reads. */
export interface BlobStore {
    readonly findBlob: (path: string) => Blob | undefined
    /** An object URL. That of a missing file fails to load. */
    readonly getUri: (path: string) => string
    readonly putBlob: (path: string, blob: Blob) => Promise<void>
    readonly deleteBlob: (path: string) => void
    /** Full paths, including those in subdirectories. */
    readonly listPaths: (directoryPath: string) => string[]
    readonly listFileNames: (directoryPath: string) => string[]
    readonly listDirectoryNames: (directoryPath: string) => string[]
}

export async function openBlobStore(databaseName: string): Promise<BlobStore> {
    const store = createStore(databaseName, 'blobs')
    const blobs = new Map(await entries<string, Blob>(store))
    const uris = new WeakMap<Blob, string>()

    function listPaths(directoryPath: string): string[] {
        const prefix = directoryPath && `${directoryPath}/`
        return [...blobs.keys()].filter((path) => path.startsWith(prefix))
    }

    function listNames(directoryPath: string, pattern: RegExp): string[] {
        const prefixLength = directoryPath ? directoryPath.length + 1 : 0
        const names = listPaths(directoryPath).flatMap(
            (path) => pattern.exec(path.slice(prefixLength))?.[0] ?? [],
        )
        return [...new Set(names)]
    }

    return {
        findBlob: (path) => blobs.get(path),
        getUri: (path) => {
            const blob = blobs.get(path)
            if (!blob) {
                return `data:,${encodeURIComponent(path)}`
            }
            const uri = uris.get(blob) ?? URL.createObjectURL(blob)
            uris.set(blob, uri)
            return uri
        },
        putBlob: (path, blob) => {
            blobs.set(path, blob)
            return set(path, blob, store)
        },
        deleteBlob: (path) => {
            if (blobs.delete(path)) {
                void del(path, store)
            }
        },
        listPaths,
        listFileNames: (path) => listNames(path, /^[^/]+$/),
        listDirectoryNames: (path) => listNames(path, /^[^/]+(?=\/)/),
    }
}
