import { useState } from 'react'
import { clampNumber } from '../../domain/number'
import type { CameraFacing } from '../../services/cameraPreview'

/** The camera options that are not stored. */
export interface Lens {
    readonly facing: CameraFacing
    readonly zoom: number
    readonly isTorchOn: boolean
    readonly toggleFacing: () => void
    readonly changeZoomBy: (delta: number) => void
    readonly setIsTorchOn: (isTorchOn: boolean) => void
}

export function useLens(): Lens {
    const [facing, setFacing] = useState<CameraFacing>('back')
    const [zoom, setZoom] = useState(0)
    const [isTorchOn, setIsTorchOn] = useState(false)

    function toggleFacing(): void {
        setFacing(facing === 'back' ? 'front' : 'back')
        setZoom(0)
        setIsTorchOn(false)
    }

    function changeZoomBy(delta: number): void {
        setZoom((current) => clampNumber(current + delta, 0, 1))
    }

    return { facing, zoom, isTorchOn, toggleFacing, changeZoomBy, setIsTorchOn }
}
