import { useEffect, useEffectEvent, useImperativeHandle } from 'react'
import { createStore } from 'zustand/vanilla'
import type { CameraPreviewProps } from '../../src/services/cameraPreview'
import type { FakeFileSystem } from './fakeFileSystem'
import { addFakeImage } from './fakeImageResizer'

interface FakeCameraState {
    readonly width: number
    readonly height: number
    readonly isReadyOnMount: boolean
    readonly captureError: Error | null
    readonly captureCount: number
    readonly wasLastCaptureSilent: boolean
    /** The props of the mounted preview, whose callbacks a test can call. */
    readonly previewProps: Omit<CameraPreviewProps, 'ref'> | null
}

export function createFakeCamera(fileSystem: FakeFileSystem) {
    const stateStore = createStore<FakeCameraState>(() => ({
        width: 3024,
        height: 4032,
        isReadyOnMount: true,
        captureError: null,
        captureCount: 0,
        wasLastCaptureSilent: false,
        previewProps: null,
    }))

    /** The content of the nth picture is `picture n`. */
    function takePicture({ isSilent } = { isSilent: false }) {
        const { width, height, captureError, captureCount } =
            stateStore.getState()
        if (captureError) {
            return Promise.reject(captureError)
        }
        stateStore.setState({
            captureCount: captureCount + 1,
            wasLastCaptureSilent: isSilent,
        })
        return Promise.resolve(
            addFakeImage(fileSystem, {
                width,
                height,
                content: `picture ${captureCount + 1}`,
            }),
        )
    }

    function CameraPreview({ ref, ...previewProps }: CameraPreviewProps) {
        useImperativeHandle(ref, () => ({ takePicture }))

        useEffect(() => {
            stateStore.setState({ previewProps })
        })

        const reportReady = useEffectEvent(previewProps.onReady)
        useEffect(() => {
            if (stateStore.getState().isReadyOnMount) {
                reportReady()
            }
            return () => {
                stateStore.setState({ previewProps: null })
            }
        }, [])

        return null
    }

    return { stateStore, takePicture, CameraPreview }
}
