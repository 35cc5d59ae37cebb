import type { LaunchOptions } from '@playwright/test'
import { existsSync } from 'node:fs'
import path from 'node:path'

const executablePath = (process.env.PATH ?? '')
    .split(path.delimiter)
    .map((directory) => path.join(directory, 'chromium'))
    .find((candidatePath) => existsSync(candidatePath))

/** Uses the `chromium` on PATH. Without one, Playwright uses the browser from `playwright install`. */
export const CHROMIUM_LAUNCH_OPTIONS: LaunchOptions = {
    executablePath,
    args: ['--disable-background-networking', '--disable-gpu'],
}
