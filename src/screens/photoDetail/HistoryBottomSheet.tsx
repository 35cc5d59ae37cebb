import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Icon, Text } from 'react-native-paper'
import { AppBottomSheet } from '../../components/AppBottomSheet'
import { HashField } from '../../components/HashField'
import type { IconName } from '../../components/iconName'
import { Footnote } from '../../components/Section'
import { useStampSettings } from '../../context/useSettings'
import { getUtcOffsetMinutes } from '../../domain/dateTime'
import { getPhotoHistory, type HistoryEvent } from '../../domain/integrity'
import type { Photo } from '../../domain/photo'
import type { StampSettings } from '../../domain/stampSettings'
import { formatCaptureTime } from '../../domain/valueFormats'
import { formatSavedFileLabel } from '../../i18n/formatSavedFileLabel'
import { useAppTheme } from '../../theme/theme'

const EVENT_ICONS: Record<HistoryEvent['type'], IconName> = {
    capture: 'camera-outline',
    import: 'image-plus-outline',
    scan: 'cloud-sync-outline',
    note: 'note-edit-outline',
    markup: 'draw',
}

/** An edit is shown in the device's time zone. The time of an import is not recorded. */
function formatEventTime(
    photo: Photo,
    { type, editedAt }: HistoryEvent,
    locale: StampSettings,
): string | null {
    if (editedAt === null) {
        return type === 'capture' ? formatCaptureTime(photo, locale) : null
    }
    const utcOffsetMinutes = getUtcOffsetMinutes(new Date(editedAt))
    return formatCaptureTime(
        { capturedAt: editedAt, utcOffsetMinutes, captureTimeKind: 'zoned' },
        locale,
    )
}

interface HistoryRowProps {
    readonly photo: Photo
    readonly event: HistoryEvent
    readonly isLast: boolean
}

function HistoryRow({ photo, event, isLast }: HistoryRowProps): ReactNode {
    const { t } = useTranslation()
    const { colors } = useAppTheme()
    const time = formatEventTime(photo, event, useStampSettings())
    const secondaryStyle = { color: colors.onSurfaceVariant }

    return (
        <View style={styles.row}>
            <View aria-hidden style={styles.timeline}>
                <View
                    style={[
                        styles.icon,
                        { backgroundColor: colors.secondaryContainer },
                    ]}
                >
                    <Icon
                        source={EVENT_ICONS[event.type]}
                        size={20}
                        color={colors.onSecondaryContainer}
                    />
                </View>
                {!isLast && (
                    <View
                        style={[
                            styles.connector,
                            { backgroundColor: colors.outlineVariant },
                        ]}
                    />
                )}
            </View>
            <View style={styles.details}>
                <View accessible style={styles.heading}>
                    <Text variant="titleMedium">
                        {t(`integrity.events.${event.type}`)}
                    </Text>
                    {time !== null && (
                        <Text variant="bodySmall" style={secondaryStyle}>
                            {time}
                        </Text>
                    )}
                </View>
                {event.savedFiles.map((savedFile) => {
                    const label = formatSavedFileLabel(savedFile, t)
                    return (
                        <HashField
                            key={label}
                            label={label}
                            sha256={savedFile.sha256}
                        />
                    )
                })}
                {event.savedFiles.length === 0 && (
                    <Text variant="bodySmall" style={secondaryStyle}>
                        {t('integrity.noNewFile')}
                    </Text>
                )}
            </View>
        </View>
    )
}

interface HistoryBottomSheetProps {
    readonly photo: Photo
    readonly onClose: () => void
}

export function HistoryBottomSheet({
    photo,
    onClose,
}: HistoryBottomSheetProps): ReactNode {
    const { t } = useTranslation()
    const events = getPhotoHistory(photo)

    return (
        <AppBottomSheet
            isPadded
            title={t('integrity.historyTitle')}
            onDismiss={onClose}
        >
            <View>
                {events.map((event, index) => (
                    <HistoryRow
                        key={index}
                        photo={photo}
                        event={event}
                        isLast={index === events.length - 1}
                    />
                ))}
            </View>
            <Footnote>{t('integrity.limits')}</Footnote>
        </AppBottomSheet>
    )
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', gap: 12 },
    timeline: { alignItems: 'center' },
    icon: { padding: 10, borderRadius: 20 },
    connector: { flex: 1, width: 2, marginVertical: 4, borderRadius: 1 },
    details: { flex: 1, gap: 8, paddingBottom: 16 },
    heading: { minHeight: 40, justifyContent: 'center' },
})
