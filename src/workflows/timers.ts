export function waitForDelay(delayMs: number): Promise<void> {
    return new Promise((resolve) => {
        setTimeout(resolve, delayMs)
    })
}

/** Lets input and rendering run between batches of synchronous work. */
export function yieldToEventLoop(): Promise<void> {
    return waitForDelay(0)
}
