import { findHashMatch, type HashMatch } from '../../domain/integrity'
import { getAllPhotos } from '../../domain/photoLibrary'
import type { Dependencies } from '../dependencies'
import { runWithTemporaryJpeg } from '../storage/temporaryFiles'

export interface HashVerification {
    readonly sha256: string
    readonly match: HashMatch | null
}

/** Compares the file at `uri` with every original and stamped version, including those in the recycle bin. */
export async function verifyPhotoHash(
    { fileSystem, photoStore }: Dependencies,
    uri: string,
): Promise<HashVerification> {
    const sha256 = await runWithTemporaryJpeg(fileSystem, async (path) => {
        await fileSystem.copyExternalFile(uri, path)
        return fileSystem.hashFile(path)
    })
    await photoStore.waitForAllShards()
    const photos = getAllPhotos(photoStore.getState())
    return { sha256, match: findHashMatch(photos, sha256) }
}
