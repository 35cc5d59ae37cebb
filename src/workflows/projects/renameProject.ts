import { getAllPhotos } from '../../domain/photoLibrary'
import { findProject } from '../../domain/projects'
import { isExported, type ReportDraft } from '../../domain/report'
import type { Dependencies } from '../dependencies'
import { movePhotosToProject } from '../library/movePhotosToProject'
import { parseProjectName, saveProject } from './saveProject'

async function renameProjectInPhotos(
    dependencies: Dependencies,
    previousName: string,
    name: string,
): Promise<void> {
    const { photoStore } = dependencies
    await photoStore.waitForAllShards()
    const photoIds = getAllPhotos(photoStore.getState())
        .filter(({ projectName }) => projectName === previousName)
        .map(({ id }) => id)
    await movePhotosToProject(dependencies, photoIds, name)
}

/** An exported report keeps the `projectName` that its PDF shows. Its filter is renamed, so that it can be reopened. */
async function renameProjectInReports(
    { reportDraftStore, reportStore }: Dependencies,
    previousName: string,
    name: string,
): Promise<void> {
    function renameProjectInDraft<Draft extends ReportDraft>(
        draft: Draft,
    ): Draft {
        const { projectName, projectFilter } = draft
        return {
            ...draft,
            projectName: projectName === previousName ? name : projectName,
            projectFilter:
                projectFilter === previousName ? name : projectFilter,
        }
    }

    for (const report of await reportStore.loadReports()) {
        const { projectName, projectFilter } = report
        if (projectName === previousName || projectFilter === previousName) {
            const renamedReport = renameProjectInDraft(report)
            await reportStore.saveReport(
                isExported(report)
                    ? { ...renamedReport, projectName }
                    : renamedReport,
            )
        }
    }

    const { draft } = reportDraftStore.getState()
    if (draft) {
        await reportDraftStore.updateState({
            draft: renameProjectInDraft(draft),
        })
    }
}

/**
 * Renames a project in photo records, its directory, reports and settings. Stamps are unchanged.
 * The project entry is written last, so that a failed rename can be repeated.
 */
export async function renameProject(
    dependencies: Dependencies,
    previousName: string,
    text: string,
): Promise<void> {
    const { projectStore, settingsStore } = dependencies
    const name = parseProjectName(text)
    if (name === previousName) {
        return
    }
    const { projects } = projectStore.getState()
    const project = projects.find(
        (candidate) => candidate.name === previousName,
    )
    const otherProjects = projects.filter((candidate) => candidate !== project)
    if (findProject(otherProjects, name)) {
        throw new Error(`A project named "${name}" already exists`)
    }

    // First, so that a photo taken during the rename gets the new name.
    if (settingsStore.getState().projectName === previousName) {
        await settingsStore.updateState({ projectName: name })
    }
    await renameProjectInPhotos(dependencies, previousName, name)
    await renameProjectInReports(dependencies, previousName, name)
    await saveProject(
        dependencies,
        { name, isArchived: project?.isArchived ?? false },
        previousName,
    )
}
