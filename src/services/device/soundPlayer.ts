import {
    createAudioPlayer,
    setAudioModeAsync,
    type AudioPlayer,
} from 'expo-audio'
import beacon from '../../../assets/sounds/beacon.wav'
import bell from '../../../assets/sounds/bell.wav'
import chime from '../../../assets/sounds/chime.wav'
import harp from '../../../assets/sounds/harp.wav'
import marimba from '../../../assets/sounds/marimba.wav'
import pulse from '../../../assets/sounds/pulse.wav'
import type { BundledSoundId } from '../../domain/reminder'
import type { SoundPlayer } from '../soundPlayer'

const SOUND_ASSETS: Record<BundledSoundId, number> = {
    beacon,
    bell,
    chime,
    harp,
    marimba,
    pulse,
}

export function createDeviceSoundPlayer(): SoundPlayer {
    let player: AudioPlayer | null = null

    function stopSound(): void {
        player?.pause()
        // `remove` drops the module's reference to the player, and `release` frees it.
        player?.remove()
        player?.release()
        player = null
    }

    function playSound(soundId: BundledSoundId): void {
        stopSound()
        // By default, iOS mutes a preview in silent mode and stops other apps' audio for it.
        void setAudioModeAsync({
            playsInSilentMode: true,
            interruptionMode: 'mixWithOthers',
        })
        player = createAudioPlayer(SOUND_ASSETS[soundId])
        player.play()
    }

    return { playSound, stopSound }
}
