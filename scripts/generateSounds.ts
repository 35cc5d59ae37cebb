/** Synthesizes the reminder sounds and writes them to assets/sounds/ as 16-bit mono PCM. */
import { mkdirSync, writeFileSync } from 'node:fs'
import path from 'node:path'
import type { BundledSoundId } from '../src/domain/reminder'

const OUTPUT_DIRECTORY = path.join(__dirname, '../assets/sounds')
const SAMPLE_RATE_HZ = 22_050
const BYTES_PER_SAMPLE = 2
/** -1 dBFS */
const PEAK_AMPLITUDE = 0.89
const FADE_OUT_SECONDS = 0.2

/** One sine component of a timbre. It decays to 1/e after `decaySeconds`. */
type Overtone = readonly [
    frequencyRatio: number,
    gain: number,
    decaySeconds: number,
]
type Note = readonly [startSeconds: number, midiNumber: number, gain: number]

interface Sound {
    readonly durationSeconds: number
    readonly attackSeconds: number
    readonly overtones: readonly Overtone[]
    readonly notes: readonly Note[]
}

/** Every fundamental is above 500 Hz, because phone speakers attenuate lower frequencies. */
// prettier-ignore
const SOUNDS: Record<BundledSoundId, Sound> = {
    // A falling major third on metal bars.
    chime: {
        durationSeconds: 2.2,
        attackSeconds: 0.003,
        overtones: [[1, 1, 0.5], [2.76, 0.22, 0.2], [5.4, 0.06, 0.07]],
        notes: [[0, 88, 0.9], [0.34, 84, 1]],
    },
    // One strike. The detuned pairs beat like the modes of a cast bell.
    bell: {
        durationSeconds: 2.8,
        attackSeconds: 0.002,
        overtones: [[1, 1, 0.85], [1.004, 0.35, 0.85], [2, 0.6, 0.6], [2.006, 0.2, 0.6], [3.01, 0.3, 0.3], [4.17, 0.16, 0.16], [5.43, 0.08, 0.09]],
        notes: [[0, 77, 1]],
    },
    // A pentatonic phrase on wooden bars, whose overtones are tuned to 1:4:10.
    marimba: {
        durationSeconds: 1.5,
        attackSeconds: 0.002,
        overtones: [[1, 1, 0.17], [4, 0.35, 0.04], [10, 0.08, 0.012]],
        notes: [[0, 74, 0.9], [0.14, 79, 0.8], [0.28, 83, 0.9], [0.56, 81, 0.8], [0.7, 79, 1]],
    },
    // A rising major-ninth arpeggio on plucked strings.
    harp: {
        durationSeconds: 2.4,
        attackSeconds: 0.005,
        overtones: [[1, 1, 0.55], [2, 0.42, 0.28], [3, 0.18, 0.16], [4, 0.07, 0.1]],
        notes: [[0, 72, 0.7], [0.08, 76, 0.7], [0.16, 79, 0.75], [0.24, 83, 0.8], [0.32, 86, 0.85], [0.44, 91, 1]],
    },
    // Two groups of three soft beeps.
    pulse: {
        durationSeconds: 1.7,
        attackSeconds: 0.015,
        overtones: [[1, 1, 0.07], [3, 0.1, 0.04]],
        notes: [[0, 81, 0.8], [0.175, 81, 0.8], [0.35, 81, 1], [0.85, 81, 0.8], [1.025, 81, 0.8], [1.2, 81, 1]],
    },
    // A rising fifth with two echoes.
    beacon: {
        durationSeconds: 2.4,
        attackSeconds: 0.03,
        overtones: [[1, 1, 0.2], [2, 0.12, 0.12]],
        notes: [[0, 83, 0.7], [0.11, 90, 1], [0.7, 83, 0.38], [0.81, 90, 0.55], [1.4, 83, 0.18], [1.51, 90, 0.26]],
    },
}

function sampleNote(sound: Sound, note: Note, timeSeconds: number): number {
    const [startSeconds, midiNumber, noteGain] = note
    const elapsedSeconds = timeSeconds - startSeconds
    if (elapsedSeconds < 0) {
        return 0
    }
    const frequencyHz = 440 * 2 ** ((midiNumber - 69) / 12)
    const phase = 2 * Math.PI * frequencyHz * elapsedSeconds
    const attackGain = Math.min(elapsedSeconds / sound.attackSeconds, 1)

    let sample = 0
    for (const [frequencyRatio, gain, decaySeconds] of sound.overtones) {
        sample +=
            gain *
            Math.exp(-elapsedSeconds / decaySeconds) *
            Math.sin(frequencyRatio * phase)
    }
    return noteGain * attackGain * sample
}

function synthesizeSound(sound: Sound): number[] {
    const length = Math.round(sound.durationSeconds * SAMPLE_RATE_HZ)
    const samples = Array.from({ length }, (_, index) => {
        const timeSeconds = index / SAMPLE_RATE_HZ
        const fadeGain = Math.min(
            (sound.durationSeconds - timeSeconds) / FADE_OUT_SECONDS,
            1,
        )
        return (
            fadeGain *
            sound.notes.reduce(
                (sum, note) => sum + sampleNote(sound, note, timeSeconds),
                0,
            )
        )
    })
    const peak = samples.reduce(
        (max, sample) => Math.max(max, Math.abs(sample)),
        0,
    )
    return samples.map((sample) => (sample / peak) * PEAK_AMPLITUDE)
}

function encodeWav(samples: readonly number[]): Buffer {
    const data = Buffer.alloc(samples.length * BYTES_PER_SAMPLE)
    for (const [index, sample] of samples.entries()) {
        data.writeInt16LE(Math.round(sample * 0x7fff), index * BYTES_PER_SAMPLE)
    }

    const header = Buffer.alloc(44)
    header.write('RIFF', 0)
    header.writeUInt32LE(header.length - 8 + data.length, 4)
    header.write('WAVEfmt ', 8)
    header.writeUInt32LE(16, 16) // Size of the format chunk
    header.writeUInt16LE(1, 20) // Linear PCM
    header.writeUInt16LE(1, 22) // Channel count
    header.writeUInt32LE(SAMPLE_RATE_HZ, 24)
    header.writeUInt32LE(SAMPLE_RATE_HZ * BYTES_PER_SAMPLE, 28)
    header.writeUInt16LE(BYTES_PER_SAMPLE, 32)
    header.writeUInt16LE(8 * BYTES_PER_SAMPLE, 34)
    header.write('data', 36)
    header.writeUInt32LE(data.length, 40)
    return Buffer.concat([header, data])
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true })
for (const [soundId, sound] of Object.entries(SOUNDS)) {
    writeFileSync(
        path.join(OUTPUT_DIRECTORY, `${soundId}.wav`),
        encodeWav(synthesizeSound(sound)),
    )
}
