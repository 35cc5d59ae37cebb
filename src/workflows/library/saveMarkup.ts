import * as v from 'valibot'
import { deleteJsonFile, writeJsonFile } from '../../db/jsonFile'
import { MarkupSchema, type Markup } from '../../domain/markup'
import { canRestamp, recordEdit } from '../../domain/photo'
import { getMarkupPath } from '../../domain/storagePaths'
import type { Dependencies } from '../dependencies'
import { renderPhotoInTask } from '../render/renderPhoto'
import { INTERACTIVE_TASK } from '../storage/queuePriority'

/** Replaces the photo's markup and resolves once it is drawn. Markup without shapes removes it. */
export async function saveMarkup(
    dependencies: Dependencies,
    photoId: string,
    markup: Markup,
): Promise<void> {
    const { fileSystem, logger, photoQueue, photoStore } = dependencies
    // An unreadable markup file would fail every later render.
    v.parse(MarkupSchema, markup)
    const hasMarkup = markup.shapes.length > 0

    await photoQueue.add(async () => {
        const [photo] = await photoStore.loadPhotos([photoId])
        if (!photo || !canRestamp(photo)) {
            throw new Error(`photoId "${photoId}" has no original to mark up`)
        }
        // The record is written first, so that no change of the image is ever missing from the history.
        await photoStore.updatePhotos([photoId], (latestPhoto) =>
            recordEdit({ ...latestPhoto, hasMarkup }, 'markup', new Date()),
        )
        if (hasMarkup) {
            await writeJsonFile(fileSystem, getMarkupPath(photoId), markup)
        } else {
            deleteJsonFile(fileSystem, getMarkupPath(photoId))
        }
        // The markup is stored, and `resumeRendering` retries a failed render.
        await renderPhotoInTask(dependencies, photoId).catch(logger.logError)
    }, INTERACTIVE_TASK)
}
