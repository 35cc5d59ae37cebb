import type { TextDirection } from '../domain/languages'

export interface LayoutDirectionManager {
    /** The direction with which the running app was started. */
    readonly getDirection: () => TextDirection
    /** Takes effect at the next start or reload. */
    readonly setDirection: (direction: TextDirection) => void
    readonly reloadApp: () => Promise<void>
}
