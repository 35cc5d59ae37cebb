import type { Dependencies } from './dependencies'
import { applyLanguage } from './language'
import { refreshPermissions } from './permissions'

/** Loads what the first screen needs. Its duration does not depend on the library size. */
export async function loadAppState(dependencies: Dependencies): Promise<void> {
    await Promise.all([
        dependencies.settingsStore.loadState(),
        dependencies.installationStore.loadState(),
        dependencies.noteStore.loadState(),
        dependencies.projectStore.loadState(),
        dependencies.companyStore.loadState(),
        dependencies.reminderStore.loadState(),
        dependencies.reportDraftStore.loadState(),
        refreshPermissions(dependencies),
    ])
    await applyLanguage(dependencies)
}
