export interface FileSharer {
    /** Opens the share sheet for a `FileSystem` path. Also resolves when the user cancels. */
    readonly shareFile: (path: string, mimeType: string) => Promise<void>
}
