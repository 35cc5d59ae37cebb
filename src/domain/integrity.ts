import type { Photo } from './photo'

/** One file that the app saved for a photo. */
export type SavedFile =
    | { readonly kind: 'original'; readonly sha256: string }
    | {
          readonly kind: 'current' | 'earlier'
          readonly sha256: string
          /** Counts the stamped files from 1. Unlike `revision`, it has no gaps. */
          readonly versionNumber: number
      }

export interface HistoryEvent {
    readonly type: 'capture' | 'import' | Photo['edits'][number]['type']
    /** `null` for the first event, whose time is the photo's capture time. */
    readonly editedAt: string | null
    readonly savedFiles: readonly SavedFile[]
}

export interface HashMatch {
    readonly photo: Photo
    readonly savedFile: SavedFile
}

/** The hash recorded for the stamped file on disk; `null` before the first render. */
export function getCurrentSha256(photo: Photo): string | null {
    const version = photo.versions.find(
        ({ revision }) => revision === photo.renderedRevision,
    )
    return version?.sha256 ?? null
}

/** Uppercase, in groups of four digits. */
export function formatFullHash(sha256: string): string {
    return sha256.toUpperCase().replace(/.{4}(?=.)/g, '$& ')
}

/** The first 48 bits, as in `9F2C 41A7 B0D3`. */
export function formatShortHash(sha256: string): string {
    return formatFullHash(sha256.slice(0, 12))
}

export function hasEditedNote(photo: Photo): boolean {
    return photo.edits.some(({ type }) => type === 'note')
}

function listOriginalFiles({ originalSha256 }: Photo): SavedFile[] {
    return originalSha256 ? [{ kind: 'original', sha256: originalSha256 }] : []
}

/** The stamped files whose revision is in [`startRevision`, `endRevision`). */
function listStampedFiles(
    photo: Photo,
    startRevision: number,
    endRevision: number,
): SavedFile[] {
    return photo.versions.flatMap(({ revision, sha256 }, index) => {
        const kind = revision === photo.renderedRevision ? 'current' : 'earlier'
        return revision >= startRevision && revision < endRevision
            ? [{ kind, sha256, versionNumber: index + 1 }]
            : []
    })
}

/** Oldest first. An edit has no file if it left the image unchanged or was rendered with a later edit. */
export function getPhotoHistory(photo: Photo): HistoryEvent[] {
    const listFilesOfRevision = (revision: number): SavedFile[] => {
        const nextEdit = photo.edits.find((edit) => edit.revision > revision)
        return listStampedFiles(photo, revision, nextEdit?.revision ?? Infinity)
    }
    const firstEvent: HistoryEvent = {
        type: photo.source === 'camera' ? 'capture' : 'import',
        editedAt: null,
        savedFiles: [...listOriginalFiles(photo), ...listFilesOfRevision(1)],
    }
    const editEvents = photo.edits.map(
        ({ type, editedAt, revision }, index) => {
            const previousRevision = photo.edits[index - 1]?.revision ?? 1
            const savedFiles =
                revision > previousRevision ? listFilesOfRevision(revision) : []
            return { type, editedAt, savedFiles }
        },
    )
    return [firstEvent, ...editEvents]
}

/** When several versions of a photo have the same bytes, the newest one matches. */
export function findHashMatch(
    photos: readonly Photo[],
    sha256: string,
): HashMatch | null {
    const hasHash = (file: { readonly sha256: string }): boolean =>
        file.sha256 === sha256
    const photo = photos.find(
        ({ originalSha256, versions }) =>
            originalSha256 === sha256 || versions.some(hasHash),
    )
    if (!photo) {
        return null
    }
    const stampedFile = listStampedFiles(photo, 1, Infinity)
        .reverse()
        .find(hasHash)
    return { photo, savedFile: stampedFile ?? { kind: 'original', sha256 } }
}
