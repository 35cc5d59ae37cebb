import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import {
    useCancelableTask,
    type RunningTask,
} from '../../components/useCancelableTask'
import { useDependencies } from '../../context/DependenciesContext'
import { useSnackbar } from '../../context/SnackbarProvider'
import { useErrorReporter } from '../../context/useErrorReporter'
import { MAX_IMPORT_FILE_COUNT } from '../../domain/limits'
import type { PickedPhoto } from '../../services/photoPicker'
import {
    ImportCountError,
    importPhotos,
    type ImportResult,
} from '../../workflows/reports/importPhotos'

export interface PhotoImport {
    readonly runningTask: RunningTask | null
    /** The last result, if it has failures that the user has not dismissed. */
    readonly failedResult: ImportResult | null
    readonly startImport: (pickedPhotos: readonly PickedPhoto[]) => void
    readonly dismissResult: () => void
}

/** Imports photos into the active draft. Pass the result to `PhotoImportDialogs`. */
export function usePhotoImport(): PhotoImport {
    const { t } = useTranslation()
    const dependencies = useDependencies()
    const reportError = useErrorReporter()
    const showSnackbar = useSnackbar()
    const { runningTask, startTask } = useCancelableTask()
    const [failedResult, setFailedResult] = useState<ImportResult | null>(null)

    function showResult(result: ImportResult): void {
        if (result.failures.length > 0) {
            setFailedResult(result)
        } else {
            showSnackbar({
                text: t('photoImport.imported', {
                    count: result.importedCount,
                }),
            })
        }
    }

    function showError(error: unknown): void {
        if (error instanceof ImportCountError) {
            showSnackbar({
                text: t('photoImport.tooManyFiles', {
                    limit: MAX_IMPORT_FILE_COUNT,
                }),
            })
        } else {
            reportError(error)
        }
    }

    return {
        runningTask,
        failedResult,
        startImport: (pickedPhotos) => {
            if (pickedPhotos.length > 0) {
                startTask(
                    (controls) =>
                        importPhotos(dependencies, pickedPhotos, controls).then(
                            showResult,
                        ),
                    showError,
                )
            }
        },
        dismissResult: () => {
            setFailedResult(null)
        },
    }
}
