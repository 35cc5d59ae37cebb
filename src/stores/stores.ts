import { createStore, type StoreApi } from 'zustand/vanilla'
import type { Database } from '../db/database'
import { CompanySchema, type Company } from '../domain/company'
import { InstallationSchema, type Installation } from '../domain/installation'
import {
    RecoveryStateSchema,
    SequenceStateSchema,
    type RecoveryState,
    type SequenceState,
} from '../domain/libraryState'
import type { PermissionStatuses } from '../domain/permissions'
import { ProjectStateSchema, type ProjectState } from '../domain/projects'
import { ReminderStateSchema, type ReminderState } from '../domain/reminder'
import { ReportDraftStateSchema, type ReportDraftState } from '../domain/report'
import { NoteStateSchema, type NoteState } from '../domain/savedNotes'
import { SettingsSchema, type Settings } from '../domain/settings'
import type { Services } from '../services/services'
import { createLiveReadingsStore, type LiveReadings } from './liveReadingsStore'
import {
    createPendingNoteStore,
    type PendingNoteStore,
} from './pendingNoteStore'
import { createPersistedStore, type PersistedStore } from './persistedStore'
import { createPhotoStore, type PhotoStore } from './photoStore'
import { createProviderCaches, type ProviderCaches } from './providerCaches'
import { createRenderJobStore, type RenderJobStore } from './renderJobStore'
import { createReportStore, type ReportStore } from './reportStore'
import { createSyncScanStore, type SyncScanState } from './syncScanStore'

export interface Stores {
    readonly settingsStore: PersistedStore<Settings>
    readonly installationStore: PersistedStore<Installation>
    readonly noteStore: PersistedStore<NoteState>
    readonly projectStore: PersistedStore<ProjectState>
    readonly companyStore: PersistedStore<Company>
    readonly reminderStore: PersistedStore<ReminderState>
    readonly reportDraftStore: PersistedStore<ReportDraftState>
    readonly reportStore: ReportStore
    readonly photoStore: PhotoStore
    /** The counters that changed since the last start. Each capture rewrites it. */
    readonly sequenceStore: PersistedStore<SequenceState>
    readonly archivedSequenceStore: PersistedStore<SequenceState>
    readonly recoveryStore: PersistedStore<RecoveryState>
    readonly pendingNoteStore: PendingNoteStore
    readonly renderJobStore: RenderJobStore
    readonly syncScanStore: StoreApi<SyncScanState>
    readonly providerCaches: ProviderCaches
    readonly permissionStore: StoreApi<PermissionStatuses>
    readonly startupStore: StoreApi<{ readonly isLoaded: boolean }>
    readonly networkStore: StoreApi<{ readonly isOnline: boolean }>
    readonly liveReadingsStore: StoreApi<LiveReadings>
    /** Storage keys that failed to load and that the user has not acknowledged. */
    readonly unreadableDataStore: StoreApi<{ readonly keys: readonly string[] }>
}

export function createStores(services: Services): Stores {
    const unreadableDataStore = createStore<{
        readonly keys: readonly string[]
    }>(() => ({ keys: [] }))
    const database: Database = {
        keyValueStorage: services.keyValueStorage,
        reportUnreadableKey: (key) => {
            unreadableDataStore.setState(({ keys }) => ({
                keys: [...keys, key],
            }))
        },
    }

    return {
        settingsStore: createPersistedStore(
            database,
            'settings',
            SettingsSchema,
        ),
        installationStore: createPersistedStore(
            database,
            'installation',
            InstallationSchema,
        ),
        noteStore: createPersistedStore(database, 'notes', NoteStateSchema),
        projectStore: createPersistedStore(
            database,
            'projects',
            ProjectStateSchema,
        ),
        companyStore: createPersistedStore(database, 'company', CompanySchema),
        reminderStore: createPersistedStore(
            database,
            'reminders',
            ReminderStateSchema,
        ),
        reportDraftStore: createPersistedStore(
            database,
            'reportDraft',
            ReportDraftStateSchema,
        ),
        reportStore: createReportStore(database),
        photoStore: createPhotoStore(services),
        sequenceStore: createPersistedStore(
            database,
            'sequences',
            SequenceStateSchema,
        ),
        archivedSequenceStore: createPersistedStore(
            database,
            'archivedSequences',
            SequenceStateSchema,
        ),
        recoveryStore: createPersistedStore(
            database,
            'recovery',
            RecoveryStateSchema,
        ),
        pendingNoteStore: createPendingNoteStore(),
        renderJobStore: createRenderJobStore(),
        syncScanStore: createSyncScanStore(),
        providerCaches: createProviderCaches(services.fileSystem),
        permissionStore: createStore<PermissionStatuses>(() => ({
            camera: 'undetermined',
            location: 'undetermined',
            notifications: 'undetermined',
            mediaLibrary: 'undetermined',
        })),
        startupStore: createStore(() => ({ isLoaded: false })),
        networkStore: createStore(() => ({ isOnline: true })),
        liveReadingsStore: createLiveReadingsStore(),
        unreadableDataStore,
    }
}
