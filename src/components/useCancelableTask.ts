import { useState } from 'react'
import { useErrorReporter } from '../context/useErrorReporter'
import type { Progress, TaskControls } from '../domain/progress'

export interface RunningTask {
    readonly progress: Progress
    readonly cancelTask: () => void
}

interface CancelableTask {
    /** Pass it to `ProgressDialog` while it is not `null`. */
    readonly runningTask: RunningTask | null
    /** A rejection after Cancel is ignored. Any other goes to `onError`, by default the failure snackbar. */
    readonly startTask: (
        runTask: (controls: TaskControls) => Promise<void>,
        onError?: (error: unknown) => void,
    ) => void
}

export function useCancelableTask(): CancelableTask {
    const reportError = useErrorReporter()
    const [runningTask, setRunningTask] = useState<RunningTask | null>(null)

    const startTask: CancelableTask['startTask'] = (runTask, onError) => {
        const controller = new AbortController()
        const handleError = onError ?? reportError
        const cancelTask = (): void => {
            controller.abort()
        }
        const onProgress = (progress: Progress): void => {
            setRunningTask({ progress, cancelTask })
        }

        onProgress({ completedCount: 0, totalCount: 0 })
        runTask({ signal: controller.signal, onProgress })
            .catch((error: unknown) => {
                if (!controller.signal.aborted) {
                    handleError(error)
                }
            })
            .finally(() => {
                setRunningTask(null)
            })
    }

    return { runningTask, startTask }
}
