import {
    findExceededImportLimit,
    type ImportFailure,
} from '../../domain/photoImport'
import type { ImageFile, ResizeOptions } from '../../services/imageResizer'
import type { PickedPhoto } from '../../services/photoPicker'
import type { Dependencies } from '../dependencies'

type DecodeResult =
    | { readonly image: ImageFile; readonly failure: null }
    | { readonly image: null; readonly failure: ImportFailure }

/** Makes a temporary upright copy of `pickedPhoto`. A file over an import limit is never decoded. */
export async function decodePickedPhoto(
    { imageResizer, logger }: Dependencies,
    pickedPhoto: PickedPhoto,
    options: ResizeOptions,
): Promise<DecodeResult> {
    const fileName = pickedPhoto.name
    const exceededLimit = findExceededImportLimit(pickedPhoto)
    if (exceededLimit) {
        return { image: null, failure: { fileName, cause: exceededLimit } }
    }
    try {
        const image = await imageResizer.resizeImage(pickedPhoto.uri, options)
        return { image, failure: null }
    } catch (error) {
        logger.logError(error)
        return { image: null, failure: { fileName, cause: 'unreadable' } }
    }
}
