import * as v from 'valibot'
import type { Photo } from './photo'

/** A project is identified by its name, which photos and reports store. */
const ProjectSchema = v.object({
    name: v.string(),
    isArchived: v.boolean(),
})

export type Project = v.InferOutput<typeof ProjectSchema>

export const ProjectStateSchema = v.object({
    projects: v.optional(v.array(ProjectSchema), []),
})

export type ProjectState = v.InferOutput<typeof ProjectStateSchema>

/** Returns `text` in NFC with each run of whitespace collapsed to one space. */
export function normalizeProjectName(text: string): string {
    return text.normalize('NFC').replace(/\s+/g, ' ').trim()
}

/** Ignores case, because names that differ only in case would share a directory. */
export function findProject(
    projects: readonly Project[],
    name: string,
): Project | undefined {
    const lowercaseName = normalizeProjectName(name).toLowerCase()
    return projects.find(
        (project) => project.name.toLowerCase() === lowercaseName,
    )
}

export function sortProjectsByName(projects: readonly Project[]): Project[] {
    const { compare } = new Intl.Collator(undefined, { numeric: true })
    return [...projects].sort((first, second) =>
        compare(first.name, second.name),
    )
}

/** Adds each of `referencedNames` that `projects` lacks, as after a recovery from sidecars. */
export function includeReferencedProjects(
    projects: readonly Project[],
    referencedNames: Iterable<string>,
): Project[] {
    const storedNames = new Set(projects.map(({ name }) => name))
    const missingProjects = [...referencedNames]
        .filter((name) => !storedNames.has(name))
        .map((name) => ({ name, isArchived: false }))
    return [...projects, ...missingProjects]
}

/** `undefined` if `photos` belong to different projects. */
export function getCommonProjectName(
    photos: readonly Photo[],
): string | null | undefined {
    const projectName = photos[0]?.projectName
    return photos.every((photo) => photo.projectName === projectName)
        ? projectName
        : undefined
}
