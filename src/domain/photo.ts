import * as v from 'valibot'
import {
    BearingSchema,
    PhotoLocationSchema,
    type PhotoLocation,
} from './location'
import {
    CalendarDateSchema,
    CountSchema,
    IdSchema,
    TimestampSchema,
} from './schemaPrimitives'
import { StampSettingsSchema, TemplateLayoutSchema } from './stampSettings'
import { WeatherSnapshotSchema } from './weather'

const SyncFailureSchema = v.object({
    step: v.picklist(['map', 'address', 'render']),
    cause: v.picklist([
        'timeout',
        'unreachable',
        'unauthorized',
        'rate_limited',
        'failed',
    ]),
})

export type SyncFailure = v.InferOutput<typeof SyncFailureSchema>

/** A change made after capture. `revision` is the record's revision after the change. */
const PhotoEditSchema = v.object({
    type: v.picklist(['scan', 'note', 'markup']),
    editedAt: TimestampSchema,
    revision: CountSchema,
})

/** The hash of the stamped file that was written for `revision`. */
const PhotoVersionSchema = v.object({
    revision: CountSchema,
    sha256: v.string(),
})

export const PhotoSchema = v.object({
    id: IdSchema,
    source: v.picklist(['camera', 'imported']),
    status: v.picklist(['stamped', 'pending_sync', 'sync_failed']),
    syncFailure: v.nullable(SyncFailureSchema),

    directoryName: v.string(),
    /** Without the `.jpg` extension. */
    fileName: v.string(),
    /** The value of `{seq}` in `directoryName`. Absent for an imported or moved file. */
    sequenceNumber: v.optional(CountSchema),
    /** Relative to the document directory, like every stored path. */
    originalPath: v.nullable(v.string()),
    /** Pixel size of the upright image. */
    width: CountSchema,
    height: CountSchema,
    originalByteCount: CountSchema,
    stampedByteCount: CountSchema,

    capturedAt: TimestampSchema,
    utcOffsetMinutes: v.number(),
    localDate: CalendarDateSchema,
    /**
     * `zoned`: time and offset are known. `local`: an import whose EXIF has no offset, so only the
     * local time may be shown. `unknown`: an import without a date; `capturedAt` is the import time.
     */
    captureTimeKind: v.picklist(['zoned', 'local', 'unknown']),
    location: v.nullable(PhotoLocationSchema),
    bearing: v.nullable(BearingSchema),

    address: v.nullable(v.string()),
    mapImagePath: v.nullable(v.string()),
    weather: v.nullable(WeatherSnapshotSchema),

    permanentNote: v.string(),
    dynamicNote: v.string(),

    templateId: v.string(),
    templateLayout: TemplateLayoutSchema,
    stampSettings: StampSettingsSchema,
    /** The project at the shutter. Moving the photo or renaming the project leaves it unchanged. */
    stampedProjectName: v.nullable(v.string()),
    logoPath: v.nullable(v.string()),
    hasMarkup: v.boolean(),

    projectName: v.nullable(v.string()),
    assignedDate: v.nullable(CalendarDateSchema),
    deletedAt: v.nullable(TimestampSchema),

    /** Starts at 1 and increases with each change to the stamped image. */
    revision: CountSchema,
    /** 0 until the first stamped file is committed. */
    renderedRevision: CountSchema,
    originalSha256: v.nullable(v.string()),
    versions: v.array(PhotoVersionSchema),
    edits: v.array(PhotoEditSchema),
})

export type Photo = v.InferOutput<typeof PhotoSchema>

export interface PixelSize {
    readonly width: number
    readonly height: number
}

export function needsRender(photo: Photo): boolean {
    return photo.renderedRevision < photo.revision
}

export function hasStampedFile(photo: Photo): boolean {
    return photo.renderedRevision > 0
}

export function needsSync(photo: Photo): boolean {
    return photo.status !== 'stamped'
}

/** Excludes an unrendered photo, which is `pending_sync` while its first requests are in flight. */
export function isAwaitingScan(photo: Photo): boolean {
    return needsSync(photo) && hasStampedFile(photo)
}

/** False for an import and once the original is removed, because a stamp is never drawn over a stamp. */
export function canRestamp(photo: Photo): boolean {
    return photo.originalPath !== null
}

/** True once the stamped file is final. A pending or failed photo always keeps its original. */
export function canRemoveOriginal(photo: Photo): boolean {
    return canRestamp(photo) && !needsSync(photo) && !needsRender(photo)
}

/** Appends an edit to the history and, if the stamp can be redrawn, increments `revision`. */
export function recordEdit(
    photo: Photo,
    type: Photo['edits'][number]['type'],
    now: Date,
): Photo {
    const revision = canRestamp(photo) ? photo.revision + 1 : photo.revision
    const edit = { type, editedAt: now.toISOString(), revision }
    return { ...photo, revision, edits: [...photo.edits, edit] }
}

/** The location that may appear on the stamp, in EXIF and in exports. */
export function getVisibleLocation(
    photo: Pick<Photo, 'location' | 'stampSettings'>,
): PhotoLocation | null {
    return photo.stampSettings.showLocation ? photo.location : null
}
