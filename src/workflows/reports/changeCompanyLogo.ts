import { randomUUID } from 'expo-crypto'
import type { ImportFailure } from '../../domain/photoImport'
import { LOGOS_DIRECTORY } from '../../domain/storagePaths'
import type { ResizeOptions } from '../../services/imageResizer'
import type { Dependencies } from '../dependencies'
import { decodePickedPhoto } from './decodePickedPhoto'

/** PNG keeps a transparent background. */
const LOGO_OPTIONS: ResizeOptions = {
    maxLongSide: 600,
    format: 'png',
    quality: 1,
}

/**
 * Opens the photo picker and stores the choice under a new name, so that earlier photos keep their logo.
 * Resolves with the reason if the file is refused, otherwise with `null`.
 */
export async function changeCompanyLogo(
    dependencies: Dependencies,
): Promise<ImportFailure | null> {
    const { companyStore, fileSystem, photoPicker } = dependencies
    const [pickedPhoto] = await photoPicker.pickPhotos(1)
    if (!pickedPhoto) {
        return null
    }
    const { image, failure } = await decodePickedPhoto(
        dependencies,
        pickedPhoto,
        LOGO_OPTIONS,
    )
    if (failure) {
        return failure
    }
    const logoPath = `${LOGOS_DIRECTORY}/${randomUUID()}.png`
    await fileSystem.moveExternalFile(image.uri, logoPath)
    await companyStore.updateState({ logoPath })
    return null
}
