import { Image } from 'expo-image'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Text } from 'react-native-paper'
import { THUMBNAIL_RADIUS } from '../../../components/PhotoThumbnail'
import { useDependencies } from '../../../context/DependenciesContext'
import { formatTime, getLocalDateTime } from '../../../domain/dateTime'
import type { Photo } from '../../../domain/photo'
import { getOriginalPath } from '../../../domain/storagePaths'
import { useAppTheme } from '../../../theme/theme'

interface NoteSheetHeaderProps {
    readonly photo: Photo
}

export function NoteSheetHeader({ photo }: NoteSheetHeaderProps): ReactNode {
    const { t } = useTranslation()
    const { colors } = useAppTheme()
    const { fileSystem } = useDependencies()
    const { time } = getLocalDateTime(photo.capturedAt, photo.utcOffsetMinutes)

    return (
        <View style={styles.header}>
            <Image
                source={{ uri: fileSystem.getUri(getOriginalPath(photo.id)) }}
                cachePolicy="none"
                accessibilityLabel=""
                style={styles.thumbnail}
            />
            <View style={styles.text}>
                <Text role="heading" variant="titleLarge">
                    {t('notes.captureTitle')}
                </Text>
                <Text
                    variant="bodySmall"
                    style={{ color: colors.onSurfaceVariant }}
                >
                    {t('notes.takenAt', {
                        time: formatTime(time, photo.stampSettings, 'minutes'),
                    })}
                </Text>
            </View>
        </View>
    )
}

const styles = StyleSheet.create({
    header: { flexDirection: 'row', alignItems: 'center', gap: 12 },
    thumbnail: { width: 44, height: 44, borderRadius: THUMBNAIL_RADIUS },
    text: { flex: 1 },
})
