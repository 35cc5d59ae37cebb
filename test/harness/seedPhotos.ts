import { hasStampedFile, type Photo } from '../../src/domain/photo'
import { getStampedPath, getThumbnailPath } from '../../src/domain/storagePaths'
import type { Dependencies } from '../../src/workflows/dependencies'
import { encodeFakeJpeg } from '../fakes/fakeJpeg'

async function writePhotoFiles(
    { fileSystem }: Dependencies,
    record: Photo,
): Promise<Photo> {
    const photo = { ...record }

    async function writeImage(path: string, label: string) {
        await fileSystem.writeFile(
            path,
            encodeFakeJpeg({ ...photo, content: `${label} ${photo.id}` }),
        )
        return {
            byteCount: fileSystem.getFileSize(path),
            sha256: await fileSystem.hashFile(path),
        }
    }

    if (photo.originalPath !== null) {
        const { byteCount, sha256 } = await writeImage(
            photo.originalPath,
            'original',
        )
        photo.originalByteCount = byteCount
        photo.originalSha256 = sha256
    }
    if (photo.mapImagePath !== null) {
        await writeImage(photo.mapImagePath, 'map')
    }
    if (hasStampedFile(photo)) {
        await writeImage(getThumbnailPath(photo), 'thumbnail')
        const { byteCount, sha256 } = await writeImage(
            getStampedPath(photo),
            'stamped',
        )
        photo.stampedByteCount = byteCount
        photo.versions = [
            ...photo.versions,
            { revision: photo.renderedRevision, sha256 },
        ]
    }
    return photo
}

/** Stores each record with its files, and resolves with the records including their sizes and hashes. */
export async function seedPhotos(
    dependencies: Dependencies,
    records: readonly Photo[],
): Promise<Photo[]> {
    const photos = await Promise.all(
        records.map((record) => writePhotoFiles(dependencies, record)),
    )
    await dependencies.photoStore.addPhotos(photos)
    return photos
}
