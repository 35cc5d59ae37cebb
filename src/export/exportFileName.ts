import { APP_NAME } from '../domain/appName'
import { sanitizePathSegment } from '../domain/fileNames'

/** `Bridge.zip`, or `Bridge (02).zip` for part 2 of 10. The padding keeps parts in order in a file list. */
export function formatExportFileName(
    name: string,
    extension: string,
    partNumber = 1,
    partCount = 1,
): string {
    const baseName = sanitizePathSegment(name) || APP_NAME
    const paddedNumber = String(partNumber).padStart(
        String(partCount).length,
        '0',
    )
    const suffix = partCount > 1 ? ` (${paddedNumber})` : ''
    return `${baseName}${suffix}.${extension}`
}
