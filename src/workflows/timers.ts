import type { Unsubscribe } from '../services/subscription'

export function waitForDelay(delayMs: number): Promise<void> {
    return new Promise((resolve) => {
        setTimeout(resolve, delayMs)
    })
}

/** Lets input and rendering run between batches of synchronous work. */
export function yieldToEventLoop(): Promise<void> {
    return waitForDelay(0)
}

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
