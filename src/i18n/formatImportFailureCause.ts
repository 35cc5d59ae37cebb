import type { TFunction } from 'i18next'
import { MAX_IMPORT_BYTES, MAX_IMPORT_PIXELS } from '../domain/limits'
import type { ImportFailureCause } from '../domain/photoImport'
import { formatByteCount } from './formatByteCount'

export function formatImportFailureCause(
    cause: ImportFailureCause,
    t: TFunction,
): string {
    return t(`photoImport.causes.${cause}`, {
        size: formatByteCount(MAX_IMPORT_BYTES, t),
        megapixels: MAX_IMPORT_PIXELS / 1e6,
    })
}
