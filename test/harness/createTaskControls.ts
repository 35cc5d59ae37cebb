import type { Progress } from '../../src/domain/progress'

export function createTaskControls() {
    const controller = new AbortController()
    const progressReports: Progress[] = []
    return {
        controller,
        progressReports,
        signal: controller.signal,
        onProgress: (progress: Progress) => {
            progressReports.push(progress)
        },
    }
}

/** Controls whose signal aborts at the first progress report. */
export function createAbortingControls() {
    const { controller, signal } = createTaskControls()
    return {
        signal,
        onProgress: () => {
            controller.abort()
        },
    }
}
