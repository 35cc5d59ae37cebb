import type { Logger } from '../logger'

export function createDeviceLogger(): Logger {
    return {
        logError: (error) => {
            console.error(error)
        },
    }
}
