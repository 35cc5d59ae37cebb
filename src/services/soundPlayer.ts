import type { BundledSoundId } from '../domain/reminder'

export interface SoundPlayer {
    /** Stops the previous sound first. */
    readonly playSound: (soundId: BundledSoundId) => void
    readonly stopSound: () => void
}
