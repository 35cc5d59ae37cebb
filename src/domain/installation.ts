import * as v from 'valibot'
import { PERMISSION_NAMES } from './permissions'
import { TimestampSchema } from './schemaPrimitives'

export const InstallationSchema = v.object({
    hasCompletedOnboarding: v.optional(v.boolean(), false),
    /** Permissions last observed as granted, used to detect a revocation. */
    grantedPermissions: v.optional(v.array(v.picklist(PERMISSION_NAMES)), []),
    hasAdRemovalEntitlement: v.optional(v.boolean(), false),
    /** Distinguishes this installation's snapshots in a backup. Assigned by the first backup. */
    installationId: v.nullish(v.string(), null),
    lastBackupAt: v.nullish(TimestampSchema, null),
    /** The direction for which the app last reloaded. Prevents a reload loop. */
    reloadedForDirection: v.nullish(v.picklist(['ltr', 'rtl']), null),
})

/** State that belongs to this installation and is excluded from backups. */
export type Installation = v.InferOutput<typeof InstallationSchema>
