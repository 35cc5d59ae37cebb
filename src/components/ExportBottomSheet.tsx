import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useDependencies } from '../context/DependenciesContext'
import { useErrorReporter } from '../context/useErrorReporter'
import { getVisibleLocation, type Photo } from '../domain/photo'
import { joinParts } from '../domain/text'
import { formatByteCount } from '../i18n/formatByteCount'
import { SCREEN_MARGIN } from '../theme/theme'
import {
    EXPORT_MIME_TYPES,
    exportPhotos,
    type ExportFormat,
} from '../workflows/exports/exportPhotos'
import type { ExportResult } from '../workflows/exports/writeArchives'
import { InsufficientStorageError } from '../workflows/storage/freeSpace'
import { AppBottomSheet } from './AppBottomSheet'
import { ExportResultBottomSheet } from './ExportResultBottomSheet'
import { ListRow } from './ListRow'
import { Notice } from './Notice'
import { ProgressDialog } from './ProgressDialog'
import { Footnote } from './Section'
import { useCancelableTask } from './useCancelableTask'

interface ExportBottomSheetProps {
    readonly photos: readonly Photo[]
    /** Names the shared file. Any text is accepted. */
    readonly name: string
    readonly onClose: () => void
}

interface FinishedExport {
    readonly result: ExportResult
    readonly mimeType: string
}

const FORMAT_CHOICES = [
    { format: 'zip', icon: 'folder-zip-outline', requiresPosition: false },
    { format: 'csv', icon: 'table', requiresPosition: false },
    { format: 'kmz', icon: 'earth', requiresPosition: true },
    {
        format: 'geojson',
        icon: 'map-marker-multiple-outline',
        requiresPosition: true,
    },
] as const

/** Offers the formats, writes the chosen one and opens the share sheet. */
export function ExportBottomSheet({
    photos,
    name,
    onClose,
}: ExportBottomSheetProps): ReactNode {
    const { t } = useTranslation()
    const dependencies = useDependencies()
    const reportError = useErrorReporter()
    const { runningTask, startTask } = useCancelableTask()
    const [finishedExport, setFinishedExport] = useState<FinishedExport | null>(
        null,
    )
    const [requiredBytes, setRequiredBytes] = useState<number | null>(null)

    const handleError = (error: unknown): void => {
        if (error instanceof InsufficientStorageError) {
            setRequiredBytes(error.requiredBytes)
        } else {
            reportError(error)
        }
    }

    const startExport = (format: ExportFormat): void => {
        setRequiredBytes(null)
        startTask(async (controls) => {
            const result = await exportPhotos(
                dependencies,
                { format, name, photos },
                controls,
            )
            const mimeType = EXPORT_MIME_TYPES[format]
            const [path, ...otherPaths] = result.paths
            const problemCount =
                result.missingPhotos.length + result.changedPhotos.length
            if (path && otherPaths.length === 0 && problemCount === 0) {
                onClose()
                await dependencies.fileSharer.shareFile(path, mimeType)
            } else {
                setFinishedExport({ result, mimeType })
            }
        }, handleError)
    }

    if (runningTask) {
        return (
            <ProgressDialog
                title={t('exports.progressTitle')}
                task={runningTask}
            />
        )
    }
    if (finishedExport) {
        return <ExportResultBottomSheet {...finishedExport} onClose={onClose} />
    }

    const hasPosition = photos.some(getVisibleLocation)
    const zipByteCount = photos.reduce(
        (sum, photo) => sum + photo.stampedByteCount,
        0,
    )

    return (
        <AppBottomSheet
            title={t('exports.title', { count: photos.length })}
            onDismiss={onClose}
        >
            {requiredBytes !== null && (
                <View style={styles.message}>
                    <Notice
                        tone="warning"
                        icon="alert-outline"
                        text={t('exports.notEnoughSpace', {
                            size: formatByteCount(requiredBytes, t),
                        })}
                    />
                </View>
            )}
            {FORMAT_CHOICES.map(({ format, icon, requiresPosition }) => {
                const description = joinParts([
                    t(`exports.${format}.description`),
                    format === 'zip' && formatByteCount(zipByteCount, t),
                ])
                return (
                    <ListRow
                        key={format}
                        icon={icon}
                        title={t(`exports.${format}.title`)}
                        description={description}
                        disabled={requiresPosition && !hasPosition}
                        onPress={() => {
                            startExport(format)
                        }}
                    />
                )
            })}
            {!hasPosition && (
                <View style={styles.message}>
                    <Footnote>{t('exports.noPositions')}</Footnote>
                </View>
            )}
        </AppBottomSheet>
    )
}

const styles = StyleSheet.create({
    message: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: 4 },
})
