import { MAX_IMPORT_FILE_COUNT } from '../../domain/limits'
import type { PickedPhoto } from '../../services/photoPicker'
import type { Dependencies } from '../dependencies'

/** Opens the photo picker for the active draft. Resolves with an empty array on cancel. */
export async function pickReportPhotos({
    photoPicker,
    reportDraftStore,
}: Dependencies): Promise<PickedPhoto[]> {
    await reportDraftStore.updateState({ isPickerOpen: true })
    try {
        return await photoPicker.pickPhotos(MAX_IMPORT_FILE_COUNT)
    } finally {
        await reportDraftStore.updateState({ isPickerOpen: false })
    }
}

/** The result of a `pickReportPhotos` call during which Android destroyed the activity. Never a picked logo. */
export async function recoverPickedPhotos({
    photoPicker,
    reportDraftStore,
}: Dependencies): Promise<PickedPhoto[]> {
    if (!reportDraftStore.getState().isPickerOpen) {
        return []
    }
    await reportDraftStore.updateState({ isPickerOpen: false })
    return photoPicker.getPendingPhotos()
}
