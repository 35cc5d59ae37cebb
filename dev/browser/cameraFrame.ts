import type { CSSProperties } from 'react'
import type { ImageFile } from '../../src/services/imageResizer'
import { drawJpeg } from './canvas'

const SENSOR_ASPECT_RATIO = 4 / 3

interface FrameOptions {
    readonly isLandscape: boolean
    readonly isMirrored: boolean
    readonly magnification: number
    readonly brightness: number
}

/** Positions an image in the 3:4 preview. The screen stays in portrait, so a landscape frame is rotated. */
export function getFrameStyle({
    isLandscape,
    isMirrored,
    magnification,
    brightness,
}: FrameOptions): CSSProperties {
    const widthRatio = isLandscape ? SENSOR_ASPECT_RATIO : 1
    return {
        position: 'absolute',
        left: '50%',
        top: '50%',
        width: `${100 * widthRatio}%`,
        height: `${100 / widthRatio}%`,
        objectFit: 'cover',
        translate: '-50% -50%',
        rotate: isLandscape ? '90deg' : '0deg',
        scale: `${isMirrored ? -magnification : magnification} ${magnification}`,
        filter: `brightness(${brightness})`,
    }
}

/** Encodes what the preview shows, upright and at the resolution of `image`. */
export async function captureFrame(
    image: HTMLImageElement,
    { isLandscape, isMirrored, magnification, brightness }: FrameOptions,
): Promise<ImageFile> {
    const aspectRatio = isLandscape
        ? SENSOR_ASPECT_RATIO
        : 1 / SENSOR_ASPECT_RATIO
    const width = Math.min(image.width, Math.round(image.height * aspectRatio))
    const height = Math.round(width / aspectRatio)

    const blob = await drawJpeg({ width, height }, (context) => {
        context.filter = `brightness(${brightness})`
        context.translate(width / 2, height / 2)
        context.scale(
            isMirrored ? -magnification : magnification,
            magnification,
        )
        context.drawImage(image, -image.width / 2, -image.height / 2)
    })
    return { uri: URL.createObjectURL(blob), width, height }
}
