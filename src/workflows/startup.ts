import { selectDeletedPhotos } from '../domain/photoLibrary'
import { TEMPORARY_DIRECTORY } from '../domain/storagePaths'
import { archiveSequenceCounters } from './capture/sequenceNumbers'
import type { Dependencies } from './dependencies'
import { purgeExpiredPhotos } from './library/purgePhotos'
import { recoverPhotos } from './recovery/recoverPhotos'
import { replayJournal } from './recovery/replayJournal'
import {
    resumeRendering,
    selectUnrenderedPhotos,
} from './recovery/resumeRendering'
import { applyLanguage } from './settings/language'
import { refreshPermissions } from './settings/permissions'

/** Loads, once, what the first screen needs. Its duration does not depend on the library size. */
export async function loadAppState(dependencies: Dependencies): Promise<void> {
    if (dependencies.startupStore.getState().isLoaded) {
        return
    }
    dependencies.fileSystem.deleteDirectory(TEMPORARY_DIRECTORY)
    await Promise.all([
        dependencies.settingsStore.loadState(),
        dependencies.installationStore.loadState(),
        dependencies.noteStore.loadState(),
        dependencies.projectStore.loadState(),
        dependencies.companyStore.loadState(),
        dependencies.reminderStore.loadState(),
        dependencies.reportDraftStore.loadState(),
        dependencies.sequenceStore.loadState(),
        dependencies.archivedSequenceStore.loadState(),
        dependencies.recoveryStore.loadState(),
        dependencies.photoStore.loadNewestShard(),
        refreshPermissions(dependencies),
    ])
    await applyLanguage(dependencies)
    dependencies.startupStore.setState({ isLoaded: true })
}

/** Fills the selectors' caches as the shards arrive, so that no later step filters every record in one task. */
async function loadOlderShards({ photoStore }: Dependencies): Promise<void> {
    const unsubscribe = photoStore.subscribe((library) => {
        selectDeletedPhotos(library)
        selectUnrenderedPhotos(library)
    })
    await photoStore.waitForAllShards().finally(unsubscribe)
}

/** Loads the older shards and repairs the library. A failed step is logged and does not stop the others. */
export async function runStartupMaintenance(
    dependencies: Dependencies,
): Promise<void> {
    const steps = [
        replayJournal,
        loadOlderShards,
        recoverPhotos,
        archiveSequenceCounters,
        purgeExpiredPhotos,
        resumeRendering,
    ]
    for (const runStep of steps) {
        await runStep(dependencies).catch(dependencies.logger.logError)
    }
}
