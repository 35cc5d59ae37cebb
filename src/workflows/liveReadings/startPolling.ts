import type { Unsubscribe } from '../../services/subscription'

/** Calls `callback` synchronously and then every `intervalMs`. */
export function startPolling(
    callback: () => void,
    intervalMs: number,
): Unsubscribe {
    callback()
    const timer = setInterval(callback, intervalMs)
    return () => {
        clearInterval(timer)
    }
}
