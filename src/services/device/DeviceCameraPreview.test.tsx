import { fireEvent, render, screen } from '@testing-library/react-native'
import { CameraView } from 'expo-camera'
import { createRef } from 'react'
import { Platform, View } from 'react-native'
import { emitUpVector } from '../../../test/nativeMocks/sensors'
import type { CameraHandle } from '../cameraPreview'
import { DeviceCameraPreview } from './DeviceCameraPreview'

jest.mock('expo-sensors', () =>
    jest.requireActual<object>('../../../test/nativeMocks/sensors'),
)

const IMAGE = { uri: 'file:///cache/Camera/1.jpg', width: 3024, height: 4032 }

async function renderPreview({ isReady = true } = {}) {
    jest.spyOn(CameraView.prototype, 'render').mockImplementation(function (
        this: CameraView,
    ) {
        return <View {...this.props} testID="camera" />
    })
    const takePictureAsync = jest
        .spyOn(CameraView.prototype, 'takePictureAsync')
        .mockResolvedValue({ ...IMAGE, format: 'jpg' })
    const ref = createRef<CameraHandle>()
    const callbacks = {
        onReady: jest.fn(),
        onError: jest.fn(),
        onRotationChange: jest.fn(),
    }

    await render(
        <DeviceCameraPreview
            ref={ref}
            facing="back"
            flashMode="auto"
            isTorchOn={false}
            zoom={0}
            {...callbacks}
        />,
    )
    if (isReady) {
        await fireEvent(screen.getByTestId('camera'), 'cameraReady')
    }
    return {
        ...callbacks,
        takePictureAsync,
        takePicture: (isSilent = false) =>
            ref.current?.takePicture({ isSilent }),
    }
}

beforeEach(() => {
    jest.useFakeTimers()
})

it('requests a 4:3 aspect ratio', async () => {
    await renderPreview()

    expect(screen.getByTestId('camera')).toHaveProp('ratio', '4:3')
})

it('follows the physical orientation', async () => {
    await renderPreview()

    expect(screen.getByTestId('camera')).toHaveProp(
        'responsiveOrientationWhenOrientationLocked',
        true,
    )
})

it.each([true, false])(
    'captures with isSilent %s and without exif or skipProcessing',
    async (isSilent) => {
        const { takePicture, takePictureAsync } = await renderPreview()

        expect(await takePicture(isSilent)).toEqual(IMAGE)
        expect(takePictureAsync).toHaveBeenCalledWith({
            quality: 0.92,
            shutterSound: !isSilent,
        })
    },
)

it('rejects a capture before the camera is ready', async () => {
    const { takePicture } = await renderPreview({ isReady: false })

    await expect(takePicture()).rejects.toThrow('has called onReady')
})

it('starts a second capture only after the first has timed out', async () => {
    const { takePicture, takePictureAsync } = await renderPreview()
    takePictureAsync.mockReturnValueOnce(new Promise(jest.fn()))

    const results = Promise.allSettled([takePicture(), takePicture()])
    await jest.advanceTimersByTimeAsync(14_999)
    expect(takePictureAsync).toHaveBeenCalledTimes(1)
    await jest.advanceTimersByTimeAsync(1)

    expect(await results).toMatchObject([
        { reason: { name: 'TimeoutError' } },
        { value: IMAGE },
    ])
})

it('reports a mount error', async () => {
    const { onError } = await renderPreview()

    await fireEvent(screen.getByTestId('camera'), 'mountError', {
        message: 'Camera session was reset',
    })

    expect(onError).toHaveBeenCalledWith(new Error('Camera session was reset'))
})

it.each([
    ['portrait', 0, { x: 0.6, y: 0.8, z: 0 }],
    ['landscapeLeft', 90, { x: 0.8, y: 0.6, z: 0 }],
    ['portraitUpsideDown', 180, { x: 0, y: -1, z: 0 }],
    ['landscapeRight', 270, { x: -1, y: 0, z: 0 }],
])('reports %s once as %i degrees', async (orientation, expected, up) => {
    const { onRotationChange } = await renderPreview()

    emitUpVector(up)
    if (Platform.OS === 'ios') {
        await fireEvent(
            screen.getByTestId('camera'),
            'responsiveOrientationChanged',
            { orientation },
        )
    }

    expect(onRotationChange.mock.calls).toEqual([[expected]])
})

it('keeps the rotation while the phone is flat', async () => {
    const { onRotationChange } = await renderPreview()

    emitUpVector({ x: 0.4, y: 0, z: 0.92 })

    expect(onRotationChange).not.toHaveBeenCalled()
})
