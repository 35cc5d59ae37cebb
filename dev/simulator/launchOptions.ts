import type { Installation } from '../../src/domain/installation'
import type { Settings } from '../../src/domain/settings'
import type { Services } from '../../src/services/services'
import { createDependencies } from '../../src/workflows/dependencies'
import { loadAppState } from '../../src/workflows/startup'
import {
    loadSampleLibrary,
    type SampleLibraryOptions,
} from '../samples/loadSampleLibrary'
import type { SimulatorChanges } from './simulator'

/** The state in which a test starts the app. */
export interface LaunchOptions {
    readonly simulator?: SimulatorChanges
    readonly settings?: Partial<Settings>
    readonly installation?: Partial<Installation>
    readonly samples?: SampleLibraryOptions
}

/** Writes through stores of its own, so the app then starts from storage as it does after a restart. */
export async function seedStorage(
    services: Services,
    { settings = {}, installation = {}, samples }: LaunchOptions,
): Promise<void> {
    const dependencies = createDependencies(services)
    await loadAppState(dependencies)
    await dependencies.settingsStore.updateState(settings)
    await dependencies.installationStore.updateState(installation)
    if (samples) {
        await loadSampleLibrary(dependencies, samples)
    }
}
