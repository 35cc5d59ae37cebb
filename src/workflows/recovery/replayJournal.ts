import { JOURNAL_DIRECTORY } from '../../domain/storagePaths'
import type { Dependencies } from '../dependencies'
import { resolveJournalEntry } from '../storage/fileTransaction'
import { listBaseNames } from './listBaseNames'

/** Resolves every interrupted file transaction. An entry that fails stays for the next call. */
export function replayJournal(dependencies: Dependencies): Promise<void> {
    const { activeCaptures, fileSystem, logger, photoQueue } = dependencies

    return photoQueue.add(async () => {
        const photoIds = listBaseNames(fileSystem, JOURNAL_DIRECTORY, '.json')
        for (const photoId of photoIds) {
            if (!activeCaptures.has(photoId)) {
                await resolveJournalEntry(dependencies, photoId).catch(
                    logger.logError,
                )
            }
        }
    })
}
