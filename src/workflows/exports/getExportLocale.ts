import type { ExportLocale } from '../../export/photoCaption'
import type { Dependencies } from '../dependencies'
import { getStampSettings } from '../settings/getStampSettings'

export function getExportLocale(dependencies: Dependencies): ExportLocale {
    const { i18n, settingsStore } = dependencies
    const { language, hourCycle, units } = getStampSettings(
        dependencies,
        settingsStore.getState(),
    )
    return { language, hourCycle, units, t: i18n.getFixedT(language) }
}
