import * as v from 'valibot'
import { CompanySchema } from './company'
import { hasStampedFile, PhotoSchema, type Photo } from './photo'
import { ProjectStateSchema } from './projects'
import { ReminderStateSchema } from './reminder'
import { ReportDraftStateSchema, ReportSchema } from './report'
import { NoteStateSchema } from './savedNotes'
import { SettingsSchema } from './settings'
import {
    getMapImagePath,
    getMarkupPath,
    getOriginalPath,
    getStampedPath,
    getThumbnailPath,
    LOGOS_DIRECTORY,
} from './storagePaths'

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
    /** Names, as the user knows them, of the photos and files that were not transferred whole. */
    readonly failedNames: readonly string[]
}

export function getPhotoDisplayPath({
    directoryName,
    fileName,
}: Photo): string {
    return `${directoryName}/${fileName}.jpg`
}

/** The files that belong to `photo` alone. */
export function listPhotoPaths(photo: Photo): string[] {
    const isRendered = hasStampedFile(photo)
    return [
        photo.mapImagePath,
        photo.hasMarkup ? getMarkupPath(photo.id) : null,
        isRendered ? getThumbnailPath(photo) : null,
        photo.originalPath,
        isRendered ? getStampedPath(photo) : null,
    ].filter((path) => path !== null)
}

export function isPathSegment(name: string): boolean {
    return !/[/\\]/.test(name) && !/^\.{0,2}$/.test(name.trim())
}

/** True if `path` names a file directly inside `directory`. */
export function isChildPath(directory: string, path: string): boolean {
    return (
        path.startsWith(`${directory}/`) &&
        isPathSegment(path.slice(directory.length + 1))
    )
}

/** A record from a backup is untrusted: each of its paths must stay in the directory for its kind of file. */
export function hasSafePaths(photo: Photo): boolean {
    return (
        isPathSegment(photo.directoryName) &&
        isPathSegment(photo.fileName) &&
        [null, getOriginalPath(photo.id)].includes(photo.originalPath) &&
        [null, getMapImagePath(photo.id)].includes(photo.mapImagePath) &&
        (photo.logoPath === null ||
            isChildPath(LOGOS_DIRECTORY, photo.logoPath))
    )
}

/**
 * Adapts `photo` to the files that survived. Without its stamped file it is rendered again; without its
 * original it stays as it was last stamped. Returns `null` if neither survived.
 */
export function dropLostFiles(
    photo: Photo,
    isAvailable: (path: string) => boolean,
): Photo | null {
    const retainPath = (path: string | null): string | null =>
        path !== null && isAvailable(path) ? path : null
    const adapted: Photo = {
        ...photo,
        originalPath: retainPath(photo.originalPath),
        mapImagePath: retainPath(photo.mapImagePath),
        logoPath: retainPath(photo.logoPath),
        hasMarkup: isAvailable(getMarkupPath(photo.id)),
    }

    if (!isAvailable(getStampedPath(photo))) {
        const revision = Math.max(photo.revision, photo.renderedRevision + 1)
        return adapted.originalPath === null ? null : { ...adapted, revision }
    }
    if (adapted.originalPath === photo.originalPath) {
        return adapted
    }
    return {
        ...adapted,
        status: 'stamped',
        syncFailure: null,
        revision: photo.renderedRevision,
    }
}
