import { needsRender } from '../../domain/photo'
import { createPhotoSelector } from '../../domain/photoLibrary'
import type { Dependencies } from '../dependencies'
import { renderPhoto } from '../render/renderPhoto'
import { replayJournal } from './replayJournal'

export const selectUnrenderedPhotos = createPhotoSelector(needsRender)

/** Finishes the transactions and renders that a kill, a full disk or the background interrupted. */
export async function resumeRendering(
    dependencies: Dependencies,
): Promise<void> {
    const { logger, photoStore } = dependencies
    await replayJournal(dependencies)
    await photoStore.waitForAllShards()
    for (const { id } of selectUnrenderedPhotos(photoStore.getState())) {
        await renderPhoto(dependencies, id).catch(logger.logError)
    }
}
