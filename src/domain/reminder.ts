import * as v from 'valibot'
import { TimestampSchema } from './schemaPrimitives'

export const BUNDLED_SOUND_IDS = [
    'chime',
    'bell',
    'marimba',
    'harp',
    'pulse',
    'beacon',
] as const

export type BundledSoundId = (typeof BUNDLED_SOUND_IDS)[number]

/** `system` is the Android channel whose sound the user picks in the system settings. */
export const SoundIdSchema = v.picklist([...BUNDLED_SOUND_IDS, 'system'])

export type SoundId = v.InferOutput<typeof SoundIdSchema>

/** Minutes from capture to an automatic reminder. */
export const ReminderDelaySchema = v.pipe(
    v.number(),
    v.integer(),
    v.minValue(1),
    v.maxValue(1440),
)

const ReminderSchema = v.object({
    id: v.string(),
    photoId: v.string(),
    fireAt: TimestampSchema,
    soundId: SoundIdSchema,
    /** `null` while the reminder is not registered with the operating system. */
    notificationId: v.nullable(v.string()),
    state: v.picklist(['scheduled', 'fired', 'cancelled']),
})

export type Reminder = v.InferOutput<typeof ReminderSchema>

export const ReminderStateSchema = v.object({
    reminders: v.optional(v.array(ReminderSchema), []),
})

export type ReminderState = v.InferOutput<typeof ReminderStateSchema>
