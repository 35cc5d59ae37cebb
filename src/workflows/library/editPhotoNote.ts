import { MAX_NOTE_GRAPHEMES } from '../../domain/limits'
import { recordEdit } from '../../domain/photo'
import { assertGraphemeCount } from '../../domain/text'
import type { Dependencies } from '../dependencies'
import { restampPhoto } from './restampPhoto'

/** Replaces the dynamic note and, if the original is kept, resolves once the photo is re-stamped. */
export async function editPhotoNote(
    dependencies: Dependencies,
    photoId: string,
    dynamicNote: string,
): Promise<void> {
    assertGraphemeCount('dynamicNote', dynamicNote, [0, MAX_NOTE_GRAPHEMES])

    await dependencies.photoStore.updatePhotos([photoId], (photo) =>
        photo.dynamicNote === dynamicNote
            ? photo
            : recordEdit({ ...photo, dynamicNote }, 'note', new Date()),
    )
    // The note is stored, and `resumeRendering` retries a failed render.
    await restampPhoto(dependencies, photoId).catch(
        dependencies.logger.logError,
    )
}
