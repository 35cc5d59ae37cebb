export interface ExternalFile {
    readonly name: string
    /** Accepted by `FileSystem.copyExternalFile`. */
    readonly uri: string
}

/** A directory outside the sandbox. It has no paths, because Android content URIs cannot be joined. */
export interface ExternalDirectory {
    readonly name: string
    readonly listFiles: () => ExternalFile[]
    readonly listDirectories: () => ExternalDirectory[]
    /** `name` must not exist yet. */
    readonly createDirectory: (name: string) => ExternalDirectory
    /** Copies the file at a `FileSystem` path under its own name, which must not exist yet. Not atomic. */
    readonly addFile: (sourcePath: string) => Promise<void>
}

export interface DirectoryPicker {
    /** Resolves with `null` on cancel. */
    readonly pickDirectory: () => Promise<ExternalDirectory | null>
}
