import { useStore } from 'zustand'
import type { Settings } from '../domain/settings'
import type { StampSettings } from '../domain/stampSettings'
import { getStampSettings } from '../workflows/settings/getStampSettings'
import { useDependencies } from './DependenciesContext'
import { useErrorReporter } from './useErrorReporter'

export function useSettings(): Settings {
    return useStore(useDependencies().settingsStore)
}

export function useSettingsUpdater(): (changes: Partial<Settings>) => void {
    const { settingsStore } = useDependencies()
    const reportError = useErrorReporter()

    return (changes) => {
        settingsStore.updateState(changes).catch(reportError)
    }
}

/** The current settings with the language, units and hour cycle resolved against the device. */
export function useStampSettings(): StampSettings {
    return getStampSettings(useDependencies(), useSettings())
}
