import { useState } from 'react'
import { useDependencies } from '../../context/DependenciesContext'
import { useErrorReporter } from '../../context/useErrorReporter'
import { useForegroundEffect } from '../../context/useForegroundEffect'
import { usePhotoLibrary } from '../../context/usePhotos'
import type { ReportDraft } from '../../domain/report'
import {
    resolveReportPhotos,
    type ReportCriteria,
    type ResolvedReport,
} from '../../domain/reportFilter'
import { updateReportDraft } from '../../workflows/reports/editReportDraft'

export function useDraftUpdater(): (changes: Partial<ReportDraft>) => void {
    const dependencies = useDependencies()
    const reportError = useErrorReporter()

    return (changes) => {
        updateReportDraft(dependencies, changes).catch(reportError)
    }
}

/** The parameter is destructured, so that React Compiler keeps the result when only the draft's text changes. */
export function useDraftPhotos({
    filter,
    projectFilter,
    importedPhotoIds,
    pinnedPhotoIds,
    excludedPhotoIds,
}: ReportCriteria): ResolvedReport {
    const { getPhoto } = useDependencies().photoStore
    const days = usePhotoLibrary((library) => library.days)
    const [nowMs, setNowMs] = useState(Date.now)
    useForegroundEffect(() => {
        setNowMs(Date.now())
    })

    return resolveReportPhotos(
        { days, getPhoto },
        {
            filter,
            projectFilter,
            importedPhotoIds,
            pinnedPhotoIds,
            excludedPhotoIds,
        },
        nowMs,
    )
}
