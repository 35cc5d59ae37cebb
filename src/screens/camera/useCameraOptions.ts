import { useState } from 'react'
import { clampNumber } from '../../domain/number'
import type { CameraFacing } from '../../services/cameraPreview'

/** The camera options that are not stored. */
export interface CameraOptions {
    readonly facing: CameraFacing
    readonly zoom: number
    readonly isTorchOn: boolean
    readonly toggleFacing: () => void
    readonly adjustZoom: (delta: number) => void
    readonly setIsTorchOn: (isTorchOn: boolean) => void
}

export function useCameraOptions(): CameraOptions {
    const [facing, setFacing] = useState<CameraFacing>('back')
    const [zoom, setZoom] = useState(0)
    const [isTorchOn, setIsTorchOn] = useState(false)

    function toggleFacing(): void {
        setFacing(facing === 'back' ? 'front' : 'back')
        setZoom(0)
        setIsTorchOn(false)
    }

    function adjustZoom(delta: number): void {
        setZoom((current) => clampNumber(current + delta, 0, 1))
    }

    return { facing, zoom, isTorchOn, toggleFacing, adjustZoom, setIsTorchOn }
}
