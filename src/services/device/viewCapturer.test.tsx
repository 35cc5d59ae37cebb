import { render } from '@testing-library/react-native'
import { createRef, type ComponentRef } from 'react'
import { Platform, View } from 'react-native'
import { captureRef } from 'react-native-view-shot'
import { createDeviceViewCapturer } from './viewCapturer'

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }))

async function captureEmptyView() {
    jest.mocked(captureRef).mockResolvedValue(
        Platform.OS === 'ios' ? '/cache/1.jpg' : 'file:///cache/1.jpg',
    )
    const ref = createRef<ComponentRef<typeof View>>()
    await render(<View ref={ref} />)
    return ref.current && createDeviceViewCapturer().captureView(ref.current)
}

it('resolves with a file URI', async () => {
    expect(await captureEmptyView()).toBe('file:///cache/1.jpg')
})

it('captures a JPEG file without rescaling', async () => {
    await captureEmptyView()

    expect(jest.mocked(captureRef).mock.lastCall?.[1]).toEqual({
        format: 'jpg',
        quality: 0.92,
        result: 'tmpfile',
        useRenderInContext: true,
    })
})
