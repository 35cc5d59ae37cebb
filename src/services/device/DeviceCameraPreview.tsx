import { CameraView, type CameraOrientation } from 'expo-camera'
import PQueue from 'p-queue'
import {
    useEffect,
    useEffectEvent,
    useImperativeHandle,
    useRef,
    useState,
    type ReactNode,
} from 'react'
import { Platform, StyleSheet } from 'react-native'
import type { Vector3 } from '../../domain/vectors'
import type { CameraPreviewProps, PreviewRotation } from '../cameraPreview'
import type { ImageFile } from '../imageResizer'
import type { Unsubscribe } from '../subscription'
import { watchUpVector } from './upVector'

const CAPTURE_TIMEOUT_MS = 15_000
const JPEG_QUALITY = 0.92

const ROTATION_BY_ORIENTATION: Record<CameraOrientation, PreviewRotation> = {
    portrait: 0,
    landscapeLeft: 90,
    portraitUpsideDown: 180,
    landscapeRight: 270,
}

/** Android magnifies by `max(1, zoom * maxZoomRatio)`, so a camera of up to 10x ignores values below this. */
const MIN_ANDROID_ZOOM = 0.1

function getNativeZoom(zoom: number): number {
    return Platform.OS === 'android' && zoom > 0
        ? MIN_ANDROID_ZOOM + (1 - MIN_ANDROID_ZOOM) * zoom
        : zoom
}

function getRotation({ x, y }: Vector3): PreviewRotation {
    if (Math.abs(x) > Math.abs(y)) {
        return x > 0 ? 90 : 270
    }
    return y > 0 ? 0 : 180
}

/** Reproduces `OrientationEventListener`, by which expo-camera rotates photos without sending an event. */
function watchAndroidRotation(
    onChange: (rotation: PreviewRotation) => void,
): Unsubscribe {
    let currentRotation: PreviewRotation | null = null

    return watchUpVector((up) => {
        const isFlat = 2 * Math.hypot(up.x, up.y) < Math.abs(up.z)
        const rotation = getRotation(up)
        if (!isFlat && rotation !== currentRotation) {
            currentRotation = rotation
            onChange(rotation)
        }
    })
}

export function DeviceCameraPreview({
    ref,
    facing,
    flashMode,
    isTorchOn,
    zoom,
    onReady,
    onError,
    onRotationChange,
}: CameraPreviewProps): ReactNode {
    const cameraRef = useRef<CameraView>(null)
    const isReadyRef = useRef(false)
    // iOS rejects overlapping captures, and Android abandons a capture when the view unmounts.
    const [captureQueue] = useState(
        () => new PQueue({ concurrency: 1, timeout: CAPTURE_TIMEOUT_MS }),
    )

    async function takePicture(isSilent: boolean): Promise<ImageFile> {
        // Android never settles a capture that is requested before the camera is ready.
        if (!cameraRef.current || !isReadyRef.current) {
            throw new Error(
                'takePicture requires a mounted camera that has called onReady',
            )
        }
        // With `exif` or `skipProcessing`, Android would not rotate the pixels.
        const { uri, width, height } = await cameraRef.current.takePictureAsync(
            {
                quality: JPEG_QUALITY,
                shutterSound: !isSilent,
            },
        )
        return { uri, width, height }
    }

    useImperativeHandle(ref, () => ({
        takePicture: ({ isSilent }) =>
            captureQueue.add(() => takePicture(isSilent)),
    }))

    const handleRotationChange = useEffectEvent(onRotationChange)
    useEffect(() => {
        if (Platform.OS !== 'android') {
            return
        }
        return watchAndroidRotation((rotation) => {
            handleRotationChange(rotation)
        })
    }, [])

    return (
        <CameraView
            ref={cameraRef}
            style={StyleSheet.absoluteFill}
            ratio="4:3"
            facing={facing}
            flash={flashMode}
            enableTorch={isTorchOn}
            zoom={getNativeZoom(zoom)}
            animateShutter={false}
            responsiveOrientationWhenOrientationLocked
            onResponsiveOrientationChanged={({ orientation }) => {
                onRotationChange(ROTATION_BY_ORIENTATION[orientation])
            }}
            onCameraReady={() => {
                isReadyRef.current = true
                onReady()
            }}
            onMountError={({ message }) => {
                onError(new Error(message))
            }}
        />
    )
}
