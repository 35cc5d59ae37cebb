import type { Photo } from '../../domain/photo'
import { getMapImagePath } from '../../domain/storagePaths'
import type { Dependencies } from '../dependencies'
import type { Enrichment } from './fetchEnrichment'

/**
 * Adds the map and address that arrived to the record, then applies `updatePhoto` in the same write.
 * Call it from a `photoQueue` task.
 */
export async function storeEnrichment(
    { fileSystem, photoStore }: Dependencies,
    photoId: string,
    enrichment: Enrichment,
    updatePhoto: (photo: Photo) => Photo,
): Promise<void> {
    if (!photoStore.getPhoto(photoId)) {
        return
    }
    let mapImagePath: string | null = null
    if (enrichment.mapImagePath !== null) {
        mapImagePath = getMapImagePath(photoId)
        // An interrupted attempt can leave a partial copy.
        fileSystem.deleteFile(mapImagePath)
        await fileSystem.copyFile(enrichment.mapImagePath, mapImagePath)
    }
    await photoStore.updatePhotos([photoId], (photo) =>
        updatePhoto({
            ...photo,
            address: enrichment.address ?? photo.address,
            mapImagePath: mapImagePath ?? photo.mapImagePath,
        }),
    )
}
