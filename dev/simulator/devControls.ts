import { router } from 'expo-router'
import type { Language } from '../../src/domain/languages'
import type { Photo } from '../../src/domain/photo'
import { getAllPhotos } from '../../src/domain/photoLibrary'
import type { Dependencies } from '../../src/workflows/dependencies'
import { resumeRendering } from '../../src/workflows/recovery/resumeRendering'
import { changeLanguage } from '../../src/workflows/settings/language'
import { refreshPermissions } from '../../src/workflows/settings/permissions'
import {
    loadSampleLibrary,
    type SampleLibraryOptions,
} from '../samples/loadSampleLibrary'
import { deleteSimulatorState } from './loadSimulator'
import {
    updateSimulator,
    type Simulator,
    type SimulatorChanges,
} from './simulator'

/** What the simulator panel and the browser tests can do to the running app. */
export interface DevControls {
    readonly dependencies: Dependencies
    readonly simulator: Simulator
    readonly updateSimulator: (changes: SimulatorChanges) => void
    readonly loadSampleLibrary: (options: SampleLibraryOptions) => Promise<void>
    /** Every loaded record, newest first. */
    readonly getPhotos: () => Photo[]
    readonly pushRoute: (route: string) => void
    readonly changeLanguage: (language: Language | null) => Promise<void>
    /** Delivers the earliest scheduled reminder and taps its notification. */
    readonly fireNextReminder: () => void
    /** Deletes the app's files, stored values and simulator state, then reloads. */
    readonly eraseData: () => Promise<void>
}

function fireNextReminder({ reminders }: Simulator): void {
    const fireTimesMs = reminders.stateStore
        .getState()
        .scheduled.map(({ fireAt }) => Date.parse(fireAt))
    const [notification] = reminders.deliverNotifications(
        Math.min(...fireTimesMs),
    )
    if (notification) {
        reminders.tapNotification(notification.photoId)
    }
}

async function eraseData({
    fileSystem,
    keyValueStorage,
    layoutDirectionManager,
}: Dependencies): Promise<void> {
    for (const directoryName of fileSystem.listDirectoryNames('')) {
        fileSystem.deleteDirectory(directoryName)
    }
    const keys = await keyValueStorage.getAllKeys()
    await Promise.all(keys.map((key) => keyValueStorage.removeItem(key)))
    await deleteSimulatorState()
    await layoutDirectionManager.reloadApp()
}

export function createDevControls(
    dependencies: Dependencies,
    simulator: Simulator,
): DevControls {
    // On a phone, the app notices a changed permission when it returns from the system settings.
    simulator.permissions.stateStore.subscribe(() => {
        refreshPermissions(dependencies).catch(dependencies.logger.logError)
    })

    return {
        dependencies,
        simulator,
        updateSimulator: (changes) => {
            updateSimulator(simulator, changes)
        },
        loadSampleLibrary: async (options) => {
            await loadSampleLibrary(dependencies, options)
            await resumeRendering(dependencies)
        },
        getPhotos: () => getAllPhotos(dependencies.photoStore.getState()),
        pushRoute: (route) => {
            router.push(route)
        },
        changeLanguage: (language) => changeLanguage(dependencies, language),
        fireNextReminder: () => {
            fireNextReminder(simulator)
        },
        eraseData: () => eraseData(dependencies),
    }
}
