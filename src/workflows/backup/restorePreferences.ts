import { replaceDefaults } from '../../domain/merge'
import { isChildPath } from '../../domain/pathSafety'
import { LOGOS_DIRECTORY } from '../../domain/storagePaths'
import type { PersistedStore } from '../../stores/persistedStore'
import type { Dependencies } from '../dependencies'
import type { BackupCatalog } from './backupCatalog'

function restoreDefaultFields<State extends object>(
    store: PersistedStore<State>,
    incoming: State,
): Promise<void> {
    return store.updateState(
        replaceDefaults(store.getState(), incoming, store.getInitialState()),
    )
}

/**
 * Takes each setting that the user has not changed from the previous installation, on the first restore
 * only. A later restore would put a note or a project that has since been cleared on new photos.
 */
export async function restorePreferences(
    dependencies: Dependencies,
    { photoEntries, snapshots }: BackupCatalog,
): Promise<void> {
    const { fileSystem, installationStore, noteStore, photoStore } =
        dependencies
    const snapshot = snapshots.find(
        ({ installationId }) =>
            installationId !== installationStore.getState().installationId,
    )
    const isFirstRestore = ![...photoEntries.keys()].some((id) =>
        photoStore.getPhoto(id),
    )
    if (!snapshot || !isFirstRestore) {
        return
    }

    const { logoPath } = snapshot.company
    const hasLogo =
        logoPath !== null &&
        isChildPath(LOGOS_DIRECTORY, logoPath) &&
        fileSystem.hasFile(logoPath)
    await restoreDefaultFields(dependencies.settingsStore, snapshot.settings)
    await restoreDefaultFields(dependencies.companyStore, {
        ...snapshot.company,
        logoPath: hasLogo ? logoPath : null,
    })
    await noteStore.updateState({
        selectedNoteId:
            noteStore.getState().selectedNoteId ?? snapshot.selectedNoteId,
    })
}
