export interface Logger {
    /** Writes a handled error to the device log. */
    readonly logError: (error: unknown) => void
}
