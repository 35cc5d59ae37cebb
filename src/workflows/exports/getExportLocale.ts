import type { ExportLocale } from '../../export/photoCaption'
import { loadTranslator } from '../../i18n/i18n'
import type { Dependencies } from '../dependencies'
import { getStampSettings } from '../getStampSettings'

export async function getExportLocale(
    dependencies: Dependencies,
): Promise<ExportLocale> {
    const { language, hourCycle, units } = getStampSettings(
        dependencies,
        dependencies.settingsStore.getState(),
    )
    const t = await loadTranslator(dependencies.i18n, language)
    return { language, hourCycle, units, t }
}
