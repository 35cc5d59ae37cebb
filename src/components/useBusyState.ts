import { useState } from 'react'
import { useErrorReporter } from '../context/useErrorReporter'

interface BusyState {
    readonly isBusy: boolean
    /** Sets `isBusy` until `task` settles, and reports a rejection to the user. */
    readonly trackTask: (task: Promise<unknown>) => void
}

export function useBusyState(): BusyState {
    const reportError = useErrorReporter()
    const [isBusy, setIsBusy] = useState(false)

    return {
        isBusy,
        trackTask: (task) => {
            setIsBusy(true)
            task.catch(reportError).finally(() => {
                setIsBusy(false)
            })
        },
    }
}
