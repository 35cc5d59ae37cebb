import { readFileSync } from 'node:fs'
import path from 'node:path'
import * as v from 'valibot'

export const ROOT_DIRECTORY = path.join(__dirname, '..')

const LockfileSchema = v.object({
    packages: v.record(
        v.string(),
        v.object({
            version: v.optional(v.string(), ''),
            license: v.optional(v.string()),
            dependencies: v.optional(v.record(v.string(), v.string()), {}),
        }),
    ),
})

/** Keyed by location, such as `node_modules/a/node_modules/b`. The app's location is the empty string. */
export const lockedPackages = v.parse(
    LockfileSchema,
    JSON.parse(
        readFileSync(path.join(ROOT_DIRECTORY, 'package-lock.json'), 'utf8'),
    ),
).packages
