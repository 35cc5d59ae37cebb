import { getCurrentSha256 } from '../../domain/integrity'
import { getStampedPath } from '../../domain/storagePaths'
import type { Dependencies } from '../dependencies'
import { isStampedFileIntact } from '../storage/photoFiles'
import { INTERACTIVE_TASK } from '../storage/queuePriority'

/** `unrecorded`: the photo has no hash to compare with. */
export type FileCheckStatus = 'unchanged' | 'changed' | 'missing' | 'unrecorded'

/**
 * Hashes the stamped file and compares the result with its record. It runs next on the photo queue,
 * because file and record disagree briefly during a render or a move.
 */
export function checkPhotoFile(
    { fileSystem, photoQueue, photoStore }: Dependencies,
    photoId: string,
): Promise<FileCheckStatus> {
    return photoQueue.add(async (): Promise<FileCheckStatus> => {
        const photo = photoStore.getPhoto(photoId)
        if (!photo || getCurrentSha256(photo) === null) {
            return 'unrecorded'
        }
        if (!fileSystem.hasFile(getStampedPath(photo))) {
            return 'missing'
        }
        const isIntact = await isStampedFileIntact(fileSystem, photo)
        return isIntact ? 'unchanged' : 'changed'
    }, INTERACTIVE_TASK)
}
