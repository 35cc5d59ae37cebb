import type { CaptureSnapshot } from './captureSnapshot'
import type { Photo, PixelSize } from './photo'
import type { PhotoName } from './storagePaths'

/** A record that has no files yet. */
export function createPhotoRecord(
    identity: Pick<Photo, 'id' | 'source' | 'projectName'> & PhotoName,
    snapshot: CaptureSnapshot,
    { width, height }: PixelSize,
): Photo {
    return {
        ...snapshot,
        ...identity,
        width,
        height,
        status: 'stamped',
        syncFailure: null,
        originalPath: null,
        originalByteCount: 0,
        stampedByteCount: 0,
        hasMarkup: false,
        assignedDate: null,
        deletedAt: null,
        revision: 1,
        renderedRevision: 0,
        originalSha256: null,
        versions: [],
    }
}
