import {
    useEffect,
    useEffectEvent,
    useImperativeHandle,
    useState,
    type ReactNode,
} from 'react'
import { useStore, type StoreApi } from 'zustand'
import type { CameraPreviewProps } from '../../src/services/cameraPreview'
import { getSceneUri } from '../scenes/scenes'
import type { CameraState } from '../simulator/simulator'
import { captureFrame, getFrameStyle } from './cameraFrame'
import { loadImage } from './canvas'

const MAX_MAGNIFICATION = 4

interface BrowserCameraPreviewProps extends CameraPreviewProps {
    readonly stateStore: StoreApi<CameraState>
}

export function BrowserCameraPreview({
    ref,
    stateStore,
    facing,
    isTorchOn,
    zoom,
    onReady,
    onError,
    onRotationChange,
}: BrowserCameraPreviewProps): ReactNode {
    const { sceneId, imageUri, orientation, status } = useStore(stateStore)
    const [image, setImage] = useState<HTMLImageElement | null>(null)
    const uri = imageUri ?? getSceneUri(sceneId)
    const isRunning = image !== null && status !== 'starting'
    const isLandscape =
        orientation === 'auto'
            ? image !== null && image.width > image.height
            : orientation === 'landscape'
    const frameOptions = {
        isLandscape,
        isMirrored: facing === 'front',
        magnification: 1 + zoom * (MAX_MAGNIFICATION - 1),
        brightness: isTorchOn ? 1.25 : 1,
    }

    const emitReady = useEffectEvent(onReady)
    const emitError = useEffectEvent(onError)
    const emitRotation = useEffectEvent(onRotationChange)

    useEffect(() => {
        loadImage(uri).then(setImage, (cause: unknown) => {
            emitError(
                new Error('The camera image cannot be decoded', { cause }),
            )
        })
    }, [uri])

    useEffect(() => {
        if (status === 'mount_error') {
            emitError(new Error('Simulated failure: status=mount_error'))
        } else if (isRunning) {
            emitReady()
        }
    }, [status, isRunning])

    useEffect(() => {
        emitRotation(isLandscape ? 90 : 0)
    }, [isLandscape])

    useImperativeHandle(ref, () => ({
        takePicture: () =>
            image && status === 'ready'
                ? captureFrame(image, frameOptions)
                : Promise.reject(
                      new Error(`Simulated failure: status=${status}`),
                  ),
    }))

    return (
        <div style={{ position: 'absolute', inset: 0, overflow: 'hidden' }}>
            {isRunning && (
                <img
                    alt=""
                    data-testid="camera-scene"
                    draggable={false}
                    src={image.src}
                    style={getFrameStyle(frameOptions)}
                />
            )}
        </div>
    )
}
