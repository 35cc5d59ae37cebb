import type { Ref } from 'react'
import type { FlashMode } from '../domain/settings'
import type { ImageFile } from './imageResizer'

export type CameraFacing = 'back' | 'front'

/** Clockwise degrees by which the live stamp must rotate to be upright in the photo. */
export type PreviewRotation = 0 | 90 | 180 | 270

export interface CameraHandle {
    /** Resolves with a temporary JPEG and its upright size. Calls are serialized and time out. */
    readonly takePicture: (options: {
        readonly isSilent: boolean
    }) => Promise<ImageFile>
}

/** The preview fills its parent, which has a 3:4 aspect ratio. Mount at most one at a time. */
export interface CameraPreviewProps {
    readonly ref: Ref<CameraHandle>
    readonly facing: CameraFacing
    readonly flashMode: FlashMode
    readonly isTorchOn: boolean
    /** In [0, 1]. The mapping to magnification differs by platform. */
    readonly zoom: number
    /** Called at least once per mount; not necessarily after `facing` changes. */
    readonly onReady: () => void
    readonly onError: (error: Error) => void
    readonly onRotationChange: (rotation: PreviewRotation) => void
}
