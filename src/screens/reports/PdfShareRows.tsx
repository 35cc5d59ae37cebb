import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ListRow } from '../../components/ListRow'
import { useDependencies } from '../../context/DependenciesContext'
import { formatByteCount } from '../../i18n/formatByteCount'
import { usePdfSharer } from './usePdfSharer'

interface PdfShareRowsProps {
    readonly pdfPaths: readonly string[]
}

/** One row per volume, because the share sheet takes one file at a time. File sizes are read on mount. */
export function PdfShareRows({ pdfPaths }: PdfShareRowsProps): ReactNode {
    const { t } = useTranslation()
    const { fileSystem } = useDependencies()
    const sharePdf = usePdfSharer()
    const [volumes] = useState(() =>
        pdfPaths.map((path) => ({
            path,
            byteCount: fileSystem.getFileSize(path),
        })),
    )

    return volumes.map(({ path, byteCount }, index) =>
        byteCount === 0 ? (
            <ListRow
                key={path}
                icon="file-alert-outline"
                title={t('reports.pdfMissing')}
            />
        ) : (
            <ListRow
                key={path}
                icon="share-variant-outline"
                title={
                    volumes.length === 1
                        ? t('reports.sharePdf')
                        : t('reports.shareVolume', {
                              volume: index + 1,
                              total: volumes.length,
                          })
                }
                description={formatByteCount(byteCount, t)}
                onPress={() => {
                    sharePdf(path)
                }}
            />
        ),
    )
}
