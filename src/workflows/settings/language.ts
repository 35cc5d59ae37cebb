import {
    getTextDirection,
    type Language,
    type TextDirection,
} from '../../domain/languages'
import { getDeviceLanguage } from '../../i18n/deviceLocale'
import type { Dependencies } from '../dependencies'

/** Reloads at most once per change of direction, even if the platform ignores the change. */
async function applyLayoutDirection(
    { layoutDirectionManager, installationStore }: Dependencies,
    direction: TextDirection,
): Promise<void> {
    const { reloadedForDirection } = installationStore.getState()
    layoutDirectionManager.setDirection(direction)

    if (layoutDirectionManager.getDirection() === direction) {
        if (reloadedForDirection !== null) {
            await installationStore.updateState({ reloadedForDirection: null })
        }
    } else if (reloadedForDirection !== direction) {
        await installationStore.updateState({ reloadedForDirection: direction })
        await layoutDirectionManager.reloadApp()
    }
}

export async function applyLanguage(dependencies: Dependencies): Promise<void> {
    const language =
        dependencies.settingsStore.getState().language ?? getDeviceLanguage()
    await dependencies.i18n.changeLanguage(language)
    await applyLayoutDirection(dependencies, getTextDirection(language))
}

/** @param language `null` follows the device. */
export async function changeLanguage(
    dependencies: Dependencies,
    language: Language | null,
): Promise<void> {
    await dependencies.settingsStore.updateState({ language })
    await applyLanguage(dependencies)
}
