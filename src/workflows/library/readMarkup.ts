import { readJsonFile } from '../../db/jsonFile'
import { MarkupSchema, type Markup } from '../../domain/markup'
import { getMarkupPath } from '../../domain/storagePaths'
import type { Dependencies } from '../dependencies'

/** Resolves with `null` if the photo has no markup file, and rejects if that file is unreadable. */
export async function readMarkup(
    { fileSystem }: Dependencies,
    photoId: string,
): Promise<Markup | null> {
    const path = getMarkupPath(photoId)
    const markup = await readJsonFile(fileSystem, path, MarkupSchema)
    if (!markup && fileSystem.hasFile(path)) {
        throw new Error(`The file at path "${path}" is not valid markup`)
    }
    return markup
}
