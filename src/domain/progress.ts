export interface Progress {
    readonly completedCount: number
    readonly totalCount: number
}

/** The last parameter of a long-running workflow. */
export interface TaskControls {
    readonly signal: AbortSignal
    readonly onProgress: (progress: Progress) => void
}
