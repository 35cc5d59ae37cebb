import { createDeviceImageResizer } from './imageResizer'

const OUTPUT = { uri: 'file:///cache/resized.jpg', width: 900, height: 1200 }
const OPTIONS = { maxLongSide: 1200, format: 'jpeg', quality: 0.7 } as const

const mockManipulate = jest.fn()
jest.mock('expo-image-manipulator', () => ({
    SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
    get ImageManipulator() {
        return { manipulate: mockManipulate }
    },
}))

function mockImageLoading() {
    const events: string[] = []
    const saveAsync = jest.fn().mockResolvedValue({ ...OUTPUT, base64: null })
    const image = { saveAsync, release: () => events.push('release image') }
    mockManipulate.mockImplementation((uri: string) => {
        events.push(`load ${uri}`)
        return {
            renderAsync: () =>
                uri === 'corrupt'
                    ? Promise.reject(new Error('decoding failed'))
                    : Promise.resolve(image),
            release: () => events.push('release context'),
        }
    })
    return { events, saveAsync }
}

const { resizeImage } = createDeviceImageResizer()

it('bounds both sides while decoding', async () => {
    mockImageLoading()

    await resizeImage('a', OPTIONS)

    expect(mockManipulate).toHaveBeenLastCalledWith('a', {
        maxWidth: 1200,
        maxHeight: 1200,
    })
})

it('resolves with a file saved in the requested format and quality', async () => {
    const { saveAsync } = mockImageLoading()

    expect(await resizeImage('a', OPTIONS)).toEqual(OUTPUT)
    expect(saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.7 })
})

it('releases each image before it loads the next, also after a failure', async () => {
    const { events } = mockImageLoading()

    await Promise.allSettled([
        resizeImage('corrupt', OPTIONS),
        resizeImage('b', OPTIONS),
    ])

    expect(events).toEqual([
        'load corrupt',
        'release context',
        'load b',
        'release image',
        'release context',
    ])
})
