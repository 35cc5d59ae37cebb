import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useDependencies } from '../context/DependenciesContext'
import { useErrorReporter } from '../context/useErrorReporter'
import type { Photo } from '../domain/photo'
import { joinParts } from '../domain/text'
import type { ExportResult } from '../workflows/exports/writeArchives'
import { ActionButton } from './ActionButton'
import { AppBottomSheet } from './AppBottomSheet'
import { Notice } from './Notice'
import { Footnote } from './Section'

const MAX_LISTED_NAME_COUNT = 5

interface ExportResultBottomSheetProps {
    readonly result: ExportResult
    readonly mimeType: string
    readonly onClose: () => void
}

function formatFileNames(photos: readonly Photo[]): string {
    return joinParts([
        ...photos
            .slice(0, MAX_LISTED_NAME_COUNT)
            .map(({ fileName }) => fileName),
        photos.length > MAX_LISTED_NAME_COUNT && '…',
    ])
}

/** Precedes the share sheet when an export has several parts or lists `missingPhotos` or `changedPhotos`. */
export function ExportResultBottomSheet({
    result: { paths, missingPhotos, changedPhotos },
    mimeType,
    onClose,
}: ExportResultBottomSheetProps): ReactNode {
    const { t } = useTranslation()
    const { fileSharer } = useDependencies()
    const reportError = useErrorReporter()
    const isSplit = paths.length > 1

    return (
        <AppBottomSheet
            isPadded
            title={t('exports.readyTitle')}
            onDismiss={onClose}
        >
            {missingPhotos.length > 0 && (
                <Notice
                    tone="warning"
                    icon="image-off-outline"
                    title={t('exports.missingTitle', {
                        count: missingPhotos.length,
                    })}
                    text={t('exports.missingMessage', {
                        names: formatFileNames(missingPhotos),
                    })}
                />
            )}
            {changedPhotos.length > 0 && (
                <Notice
                    tone="error"
                    icon="shield-alert"
                    title={t('exports.changedTitle', {
                        count: changedPhotos.length,
                    })}
                    text={t('exports.changedMessage', {
                        names: formatFileNames(changedPhotos),
                    })}
                />
            )}
            {isSplit && <Footnote>{t('exports.splitNotice')}</Footnote>}
            {paths.map((path, index) => (
                <ActionButton
                    key={path}
                    mode={isSplit ? 'tonal' : 'filled'}
                    icon="share-variant-outline"
                    label={
                        isSplit
                            ? t('exports.sharePart', {
                                  part: index + 1,
                                  total: paths.length,
                              })
                            : t('common.share')
                    }
                    onPress={() => {
                        fileSharer.shareFile(path, mimeType).catch(reportError)
                    }}
                />
            ))}
        </AppBottomSheet>
    )
}
