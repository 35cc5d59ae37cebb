export interface FileWriter {
    readonly writeBytes: (bytes: Uint8Array) => Promise<void>
    readonly closeFile: () => Promise<void>
}

/**
 * The app's document directory. A `path` is relative to it, with `/` separators. A `uri` is a file
 * outside it, such as camera, picker or printer output. Writes create missing parent directories.
 */
export interface FileSystem {
    /** A URI for image views and other services. Never persist it: the document directory can move. */
    readonly getUri: (path: string) => string
    readonly hasFile: (path: string) => boolean
    /** Bytes; 0 for a missing file. */
    readonly getFileSize: (path: string) => number
    /** `null` when the platform does not report it. */
    readonly getAvailableBytes: () => number | null
    /** Names of the files directly in `path`; empty for a missing directory. */
    readonly listFileNames: (path: string) => string[]
    readonly listDirectoryNames: (path: string) => string[]

    readonly readBytes: (path: string) => Promise<Uint8Array>
    readonly readText: (path: string) => Promise<string>
    readonly readBase64: (path: string) => Promise<string>
    /** SHA-256 as lowercase hex. */
    readonly hashFile: (path: string) => Promise<string>

    /** Overwrites in place, so an interruption can leave a partial file. */
    readonly writeFile: (
        path: string,
        content: string | Uint8Array,
    ) => Promise<void>
    /** Creates or truncates `path` for streaming. */
    readonly openWriter: (path: string) => FileWriter
    /** Atomic. Like the three functions below, rejects if `destinationPath` exists. */
    readonly moveFile: (
        sourcePath: string,
        destinationPath: string,
    ) => Promise<void>
    readonly copyFile: (
        sourcePath: string,
        destinationPath: string,
    ) => Promise<void>
    readonly moveExternalFile: (
        uri: string,
        destinationPath: string,
    ) => Promise<void>
    readonly copyExternalFile: (
        uri: string,
        destinationPath: string,
    ) => Promise<void>

    /** Does nothing for a missing file. */
    readonly deleteFile: (path: string) => void
    /** Recursive. Does nothing for a missing directory. */
    readonly deleteDirectory: (path: string) => void
}
