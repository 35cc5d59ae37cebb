import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, Text, View } from 'react-native'
import { ActivityIndicator, Icon } from 'react-native-paper'
import { useStore } from 'zustand'
import { ActionButton } from '../../components/ActionButton'
import { ListRow } from '../../components/ListRow'
import { PhotoThumbnail } from '../../components/PhotoThumbnail'
import { useDependencies } from '../../context/DependenciesContext'
import { useLeftToRightIsolation } from '../../context/useLeftToRightIsolation'
import { useStampSettings } from '../../context/useSettings'
import { formatDate, formatTime, getLocalDateTime } from '../../domain/dateTime'
import type { Photo } from '../../domain/photo'
import { joinParts } from '../../domain/text'
import { formatSyncFailure } from '../../i18n/formatSyncFailure'
import { useAppTheme } from '../../theme/theme'

interface UnsyncedPhotoRowProps {
    readonly photo: Photo
    readonly canRetry: boolean
    readonly onRetry: (photoIds: string[]) => void
}

export function UnsyncedPhotoRow({
    photo,
    canRetry,
    onRetry,
}: UnsyncedPhotoRowProps): ReactNode {
    const { t } = useTranslation()
    const isolateText = useLeftToRightIsolation()
    const { colors } = useAppTheme()
    const locale = useStampSettings()
    const isCurrent = useStore(
        useDependencies().syncScanStore,
        ({ currentPhotoId }) => currentPhotoId === photo.id,
    )
    const { date, time } = getLocalDateTime(
        photo.capturedAt,
        photo.utcOffsetMinutes,
    )
    const rowProps = {
        title: isolateText(photo.fileName),
        leading: <PhotoThumbnail photo={photo} size={56} />,
        onPress: () => {
            router.push(`/photo/${photo.id}`)
        },
    }

    if (photo.status === 'sync_failed' && !isCurrent) {
        return (
            <ListRow
                {...rowProps}
                description={
                    <Text style={{ color: colors.error }}>
                        {formatSyncFailure(photo.syncFailure, t)}
                    </Text>
                }
                action={
                    <View style={styles.action}>
                        <ActionButton
                            mode="tonal"
                            label={t('common.retry')}
                            accessibilityLabel={t('syncScan.retryPhoto', {
                                name: photo.fileName,
                            })}
                            disabled={!canRetry}
                            onPress={() => {
                                onRetry([photo.id])
                            }}
                        />
                    </View>
                }
            />
        )
    }

    return (
        <ListRow
            {...rowProps}
            description={joinParts([
                formatDate(date, locale.language, 'short'),
                formatTime(time, locale, 'minutes'),
                photo.dynamicNote,
            ])}
            trailing={
                <View aria-hidden>
                    {isCurrent ? (
                        <ActivityIndicator size={24} />
                    ) : (
                        <Icon
                            source="cloud-sync-outline"
                            size={24}
                            color={colors.outline}
                        />
                    )}
                </View>
            }
        />
    )
}

const styles = StyleSheet.create({
    action: { paddingEnd: 8 },
})
