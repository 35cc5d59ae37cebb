import * as v from 'valibot'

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
