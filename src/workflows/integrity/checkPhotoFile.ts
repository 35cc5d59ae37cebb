import { getCurrentSha256 } from '../../domain/integrity'
import { getStampedPath } from '../../domain/storagePaths'
import type { Dependencies } from '../dependencies'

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
    return photoQueue.add(
        async (): Promise<FileCheckStatus> => {
            const photo = photoStore.getPhoto(photoId)
            const expectedSha256 = photo && getCurrentSha256(photo)
            if (!photo || !expectedSha256) {
                return 'unrecorded'
            }
            const path = getStampedPath(photo)
            if (!fileSystem.hasFile(path)) {
                return 'missing'
            }
            const actualSha256 = await fileSystem.hashFile(path)
            return actualSha256 === expectedSha256 ? 'unchanged' : 'changed'
        },
        { priority: 1 },
    )
}
