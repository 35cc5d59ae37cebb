import * as v from 'valibot'
import { CountSchema } from './schemaPrimitives'

export const SequenceStateSchema = v.object({
    /** The highest `{seq}` used so far, by lowercase directory path. */
    lastNumbers: v.optional(v.record(v.string(), CountSchema), {}),
})

export type SequenceState = v.InferOutput<typeof SequenceStateSchema>

export const RecoveryStateSchema = v.object({
    /** False in a new or erased database, until its records have been compared with the files. */
    hasScannedFiles: v.optional(v.boolean(), false),
    /** Damaged shards that the user has been told about. They stay in storage. */
    reportedShardKeys: v.optional(v.array(v.string()), []),
})

export type RecoveryState = v.InferOutput<typeof RecoveryStateSchema>
