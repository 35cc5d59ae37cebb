import type { Photo } from './photo'
import type { Report } from './report'
import {
    getMapImagePath,
    getOriginalPath,
    LOGOS_DIRECTORY,
    REPORTS_DIRECTORY,
} from './storagePaths'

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
export function hasSafePhotoPaths(photo: Photo): boolean {
    return (
        isPathSegment(photo.directoryName) &&
        isPathSegment(photo.fileName) &&
        [null, getOriginalPath(photo.id)].includes(photo.originalPath) &&
        [null, getMapImagePath(photo.id)].includes(photo.mapImagePath) &&
        (photo.logoPath === null ||
            isChildPath(LOGOS_DIRECTORY, photo.logoPath))
    )
}

export function hasSafeReportPaths({ id, pdfPaths }: Report): boolean {
    return (
        isPathSegment(id) &&
        pdfPaths.every(
            (path) =>
                path.startsWith(`${REPORTS_DIRECTORY}/${id}/`) &&
                path.split('/').every(isPathSegment),
        )
    )
}
