import { createDeviceSoundPlayer } from './soundPlayer'

const mockCalls: string[] = []

jest.mock('expo-audio', () => ({
    setAudioModeAsync: jest.fn(),
    createAudioPlayer: () => ({
        play: () => mockCalls.push('play'),
        pause: () => mockCalls.push('pause'),
        remove: () => mockCalls.push('remove'),
        release: () => mockCalls.push('release'),
    }),
}))

beforeEach(() => {
    mockCalls.length = 0
})

it('releases the previous player before it plays another sound', () => {
    const { playSound } = createDeviceSoundPlayer()

    playSound('bell')
    playSound('harp')

    expect(mockCalls).toEqual(['play', 'pause', 'remove', 'release', 'play'])
})

it('never calls a player after releasing it', () => {
    const { playSound, stopSound } = createDeviceSoundPlayer()
    playSound('bell')

    stopSound()
    stopSound()

    expect(mockCalls).toEqual(['play', 'pause', 'remove', 'release'])
})
