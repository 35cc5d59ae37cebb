import type { PixelSize } from '../domain/photo'

export interface PickedFile {
    readonly uri: string
    /** The name shown to the user, with its extension. */
    readonly name: string
}

/** `width`, `height` and `byteCount` are 0 when the platform does not report them. */
export interface PickedPhoto extends PickedFile, PixelSize {
    readonly byteCount: number
}

export interface PhotoPicker {
    /** Opens the system photo picker. Resolves with an empty array on cancel. Android can exceed `maxCount`. */
    readonly pickPhotos: (maxCount: number) => Promise<PickedPhoto[]>
    /** The selection that was in progress when Android destroyed the activity, if any. */
    readonly getPendingPhotos: () => Promise<PickedPhoto[]>
    /** Opens the system file picker, which returns the bytes unmodified. Resolves with `null` on cancel. */
    readonly pickFile: () => Promise<PickedFile | null>
}
