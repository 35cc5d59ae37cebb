import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Icon, Text } from 'react-native-paper'
import { HeaderAction } from '../../../components/HeaderAction'
import type { IconName } from '../../../components/iconName'
import { ListRow } from '../../../components/ListRow'
import {
    PhotoThumbnail,
    THUMBNAIL_RADIUS,
} from '../../../components/PhotoThumbnail'
import { Section } from '../../../components/Section'
import { usePhoto } from '../../../context/usePhotos'
import { useStampSettings } from '../../../context/useSettings'
import {
    formatDate,
    formatTime,
    getDeviceDateTime,
} from '../../../domain/dateTime'
import {
    getSinglePdfPath,
    type Report,
    type ReportDraft,
} from '../../../domain/report'
import { joinParts } from '../../../domain/text'
import { useAppTheme } from '../../../theme/theme'
import { usePdfSharer } from '../usePdfSharer'

const THUMBNAIL_SIZE = 64

interface IconTileProps {
    readonly icon: IconName
}

function IconTile({ icon }: IconTileProps): ReactNode {
    const { colors } = useAppTheme()

    return (
        <View
            aria-hidden
            style={[
                styles.tile,
                { backgroundColor: colors.secondaryContainer },
            ]}
        >
            <Icon source={icon} size={28} color={colors.onSecondaryContainer} />
        </View>
    )
}

interface ReportCardProps {
    readonly report: Report
    readonly onOpenActions: () => void
}

export function ReportCard({
    report,
    onOpenActions,
}: ReportCardProps): ReactNode {
    const { t } = useTranslation()
    const locale = useStampSettings()
    const sharePdf = usePdfSharer()
    const coverPhoto = usePhoto(report.photoIds[0] ?? '')
    const { date, time } = getDeviceDateTime(new Date(report.createdAt))
    const singlePdfPath = getSinglePdfPath(report)
    const descriptionLines = [
        joinParts([
            report.projectName,
            t('common.photoCount', { count: report.photoIds.length }),
        ]),
        joinParts([
            formatDate(date, locale.language, 'medium'),
            singlePdfPath === null
                ? t('reports.volumeCount', { count: report.pdfPaths.length })
                : formatTime(time, locale, 'minutes'),
        ]),
    ]

    function shareReport(): void {
        if (singlePdfPath === null) {
            onOpenActions()
        } else {
            sharePdf(singlePdfPath)
        }
    }

    return (
        <Section>
            <ListRow
                leading={
                    <View style={styles.leading}>
                        {coverPhoto?.deletedAt === null ? (
                            <PhotoThumbnail
                                photo={coverPhoto}
                                size={THUMBNAIL_SIZE}
                            />
                        ) : (
                            <IconTile icon="file-document-outline" />
                        )}
                    </View>
                }
                title={<Text variant="titleMedium">{report.title}</Text>}
                description={descriptionLines.join('\n')}
                action={
                    <HeaderAction
                        icon="share-variant-outline"
                        label={t('reports.shareNamed', { title: report.title })}
                        onPress={shareReport}
                    />
                }
                onPress={onOpenActions}
            />
        </Section>
    )
}

interface DraftCardProps {
    readonly draft: ReportDraft
    readonly onResume: () => void
    readonly onDelete: () => void
}

export function DraftCard({
    draft,
    onResume,
    onDelete,
}: DraftCardProps): ReactNode {
    const { t } = useTranslation()
    const title = draft.title.trim() || t('pdf.defaultTitle')
    const descriptionLines = [draft.projectName, t('reports.draft')].filter(
        Boolean,
    )

    return (
        <Section>
            <ListRow
                leading={
                    <View style={styles.leading}>
                        <IconTile icon="file-document-edit-outline" />
                    </View>
                }
                title={<Text variant="titleMedium">{title}</Text>}
                description={descriptionLines.join('\n')}
                action={
                    <HeaderAction
                        icon="trash-can-outline"
                        label={t('reports.deleteDraftNamed', { title })}
                        onPress={onDelete}
                    />
                }
                onPress={onResume}
            />
        </Section>
    )
}

const styles = StyleSheet.create({
    leading: { marginStart: -4, marginVertical: 4 },
    tile: {
        width: THUMBNAIL_SIZE,
        height: THUMBNAIL_SIZE,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: THUMBNAIL_RADIUS,
    },
})
