export interface MediaLibrary {
    /** Copies the image at a `FileSystem` path into the device's gallery. Requires add-only access. */
    readonly saveImage: (path: string) => Promise<void>
}
