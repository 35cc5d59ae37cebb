/** `photoQueue` options for a task that the user waits for. It runs before the queued renders. */
export const INTERACTIVE_TASK = { priority: 1 }
