import type { TFunction } from 'i18next'
import type { SavedFile } from '../domain/integrity'

export function formatSavedFileLabel(
    savedFile: SavedFile,
    t: TFunction,
): string {
    return savedFile.kind === 'original'
        ? t('integrity.files.original')
        : t(`integrity.files.${savedFile.kind}`, {
              version: savedFile.versionNumber,
          })
}
