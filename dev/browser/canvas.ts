import type { PixelSize } from '../../src/domain/photo'

const JPEG_QUALITY = 0.92

export async function loadImage(uri: string): Promise<HTMLImageElement> {
    const image = new Image()
    image.src = uri
    await image.decode()
    return image
}

export function drawJpeg(
    { width, height }: PixelSize,
    drawContent: (context: OffscreenCanvasRenderingContext2D) => void,
): Promise<Blob> {
    const canvas = new OffscreenCanvas(width, height)
    const context = canvas.getContext('2d')
    if (!context) {
        throw new Error(`No 2D context for a canvas of ${width}x${height}`)
    }
    context.fillStyle = 'white'
    context.fillRect(0, 0, width, height)
    drawContent(context)
    return canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY })
}
