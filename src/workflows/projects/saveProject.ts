import { MAX_NAME_GRAPHEMES } from '../../domain/limits'
import {
    findProject,
    normalizeProjectName,
    type Project,
} from '../../domain/projects'
import { assertGraphemeCount } from '../../domain/text'
import type { Dependencies } from '../dependencies'

/** Returns the normalized name, or throws a `RangeError` if it is empty or too long. */
export function parseProjectName(text: string): string {
    const name = normalizeProjectName(text)
    assertGraphemeCount('name', name, [1, MAX_NAME_GRAPHEMES])
    return name
}

/** Stores `project`, replacing the entries named `project.name` and `previousName`. */
export async function saveProject(
    { projectStore }: Dependencies,
    project: Project,
    previousName = project.name,
): Promise<void> {
    const otherProjects = projectStore
        .getState()
        .projects.filter(
            ({ name }) => name !== previousName && name !== project.name,
        )
    await projectStore.updateState({ projects: [...otherProjects, project] })
}

/** Resolves with the stored name. An existing project with that name is reused and unarchived. */
export async function createProject(
    dependencies: Dependencies,
    text: string,
): Promise<string> {
    const { projects } = dependencies.projectStore.getState()
    const name = findProject(projects, text)?.name ?? parseProjectName(text)
    await saveProject(dependencies, { name, isArchived: false })
    return name
}

/** Hides the project from pickers and stops assigning new photos to it. Its photos are unchanged. */
export async function archiveProject(
    dependencies: Dependencies,
    name: string,
): Promise<void> {
    const { settingsStore } = dependencies
    if (settingsStore.getState().projectName === name) {
        await settingsStore.updateState({ projectName: null })
    }
    await saveProject(dependencies, { name, isArchived: true })
}
