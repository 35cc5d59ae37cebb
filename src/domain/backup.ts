import * as v from 'valibot'
import { CompanySchema } from './company'
import { PhotoSchema } from './photo'
import { ProjectStateSchema } from './projects'
import { ReminderStateSchema } from './reminder'
import { ReportDraftStateSchema, ReportSchema } from './report'
import { NoteStateSchema } from './savedNotes'
import { SettingsSchema } from './settings'

const BackupFileSchema = v.object({
    /** The path in the document directory at the time of the backup. */
    path: v.string(),
    sha256: v.string(),
    /** The batch that holds the file. An unchanged file stays in an earlier batch than its manifest. */
    batchName: v.string(),
})

export type BackupFile = v.InferOutput<typeof BackupFileSchema>

const PhotoEntrySchema = v.object({
    photo: PhotoSchema,
    files: v.array(BackupFileSchema),
})

export type PhotoEntry = v.InferOutput<typeof PhotoEntrySchema>

const DataSnapshotSchema = v.object({
    installationId: v.string(),
    settings: SettingsSchema,
    company: CompanySchema,
    ...NoteStateSchema.entries,
    ...ProjectStateSchema.entries,
    ...ReminderStateSchema.entries,
    draft: ReportDraftStateSchema.entries.draft,
    reports: v.array(ReportSchema),
    /** Logos and report PDFs. */
    files: v.array(BackupFileSchema),
})

/** Everything except photos. */
export type DataSnapshot = v.InferOutput<typeof DataSnapshotSchema>

export const BatchManifestSchema = v.object({
    photoEntries: v.array(PhotoEntrySchema),
    snapshot: v.nullable(DataSnapshotSchema),
})

export type BatchManifest = v.InferOutput<typeof BatchManifestSchema>

export interface TransferResult {
    readonly photoCount: number
    /** Display names of the photos and files whose transfer was incomplete. */
    readonly failedNames: readonly string[]
}
