import type { PixelSize } from '../domain/photo'

export interface ImageFile extends PixelSize {
    readonly uri: string
}

export interface ResizeOptions {
    /** Upper bound of the long side in pixels. A smaller image is not enlarged. */
    readonly maxLongSide: number
    readonly format: 'jpeg' | 'png'
    /** JPEG quality in [0, 1]. */
    readonly quality: number
}

export interface ImageResizer {
    /** Resolves with a temporary, upright copy without EXIF. Rejects if `uri` cannot be decoded. */
    readonly resizeImage: (
        uri: string,
        options: ResizeOptions,
    ) => Promise<ImageFile>
}
