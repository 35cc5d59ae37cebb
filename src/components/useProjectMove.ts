import { useTranslation } from 'react-i18next'
import { useDependencies } from '../context/DependenciesContext'
import { useSnackbar } from '../context/SnackbarProvider'
import type { TaskControls } from '../domain/progress'
import { movePhotosToProject } from '../workflows/library/movePhotosToProject'

/** Returns a function that moves photos to a project and then confirms it in a snackbar. */
export function useProjectMove(): (
    photoIds: readonly string[],
    projectName: string | null,
    controls?: TaskControls,
) => Promise<void> {
    const { t } = useTranslation()
    const dependencies = useDependencies()
    const showSnackbar = useSnackbar()

    return async (photoIds, projectName, controls) => {
        await movePhotosToProject(dependencies, photoIds, projectName, controls)
        if (controls?.signal.aborted) {
            return
        }
        const count = photoIds.length
        showSnackbar({
            text:
                projectName === null
                    ? t('projects.removed', { count })
                    : t('projects.moved', { count, name: projectName }),
        })
    }
}
