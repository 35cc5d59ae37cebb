import type { ReactNode } from 'react'
import { Pressable, StyleSheet, View } from 'react-native'
import { Icon, Text } from 'react-native-paper'
import { useStampSettings } from '../../context/useSettings'
import { formatTime, getLocalDateTime } from '../../domain/dateTime'
import type { Photo } from '../../domain/photo'
import { joinParts } from '../../domain/text'
import { PHOTO_OVERLAY_COLORS } from '../../theme/photoOverlayColors'
import { useAppTheme } from '../../theme/theme'
import { PhotoThumbnail, THUMBNAIL_RADIUS } from '../PhotoThumbnail'
import { usePhotoBadges } from './usePhotoBadges'

interface PhotoTileProps {
    readonly photo: Photo
    /** `undefined` outside selection mode. */
    readonly isSelected: boolean | undefined
    readonly onPress: (photo: Photo) => void
    readonly onLongPress: (photo: Photo) => void
}

export function PhotoTile({
    photo,
    isSelected,
    onPress,
    onLongPress,
}: PhotoTileProps): ReactNode {
    const { colors } = useAppTheme()
    const locale = useStampSettings()
    const badges = usePhotoBadges(photo)
    const { time } = getLocalDateTime(photo.capturedAt, photo.utcOffsetMinutes)
    const timeText =
        photo.captureTimeKind === 'unknown'
            ? null
            : formatTime(time, locale, 'minutes')
    const isSelectable = isSelected !== undefined

    return (
        <Pressable
            testID="photo-tile"
            role={isSelectable ? 'checkbox' : 'button'}
            aria-checked={isSelected}
            aria-label={joinParts([
                photo.fileName,
                timeText,
                photo.dynamicNote,
                ...badges.map(({ label }) => label),
            ])}
            style={({ pressed }) => [
                styles.tile,
                isSelected && [
                    styles.selected,
                    { backgroundColor: colors.secondaryContainer },
                ],
                pressed && styles.pressed,
            ]}
            onPress={() => {
                onPress(photo)
            }}
            onLongPress={() => {
                onLongPress(photo)
            }}
        >
            <View style={styles.content}>
                <PhotoThumbnail photo={photo} size="100%" />
                <View style={styles.overlay}>
                    {timeText !== null && !isSelected && (
                        <Text
                            variant="labelMedium"
                            maxFontSizeMultiplier={1.4}
                            style={[styles.time, PHOTO_OVERLAY_COLORS]}
                        >
                            {timeText}
                        </Text>
                    )}
                    <View style={styles.badges}>
                        {badges.map(({ icon, color, backgroundColor }) => (
                            <View
                                key={icon}
                                style={[styles.circle, { backgroundColor }]}
                            >
                                <Icon source={icon} size={16} color={color} />
                            </View>
                        ))}
                    </View>
                </View>
            </View>
            {isSelectable && (
                <View
                    style={[
                        styles.circle,
                        styles.checkbox,
                        isSelected && {
                            backgroundColor: colors.primary,
                            borderColor: colors.secondaryContainer,
                        },
                    ]}
                >
                    {isSelected && (
                        <Icon
                            source="check-bold"
                            size={14}
                            color={colors.onPrimary}
                        />
                    )}
                </View>
            )}
        </Pressable>
    )
}

const styles = StyleSheet.create({
    tile: { flex: 1, borderRadius: THUMBNAIL_RADIUS },
    selected: { padding: 10 },
    pressed: { opacity: 0.7 },
    content: { flex: 1 },
    // At the top, because most templates put the stamp at the bottom.
    overlay: {
        position: 'absolute',
        top: 4,
        start: 4,
        end: 4,
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'flex-start',
        rowGap: 2,
    },
    badges: { gap: 4, marginStart: 'auto' },
    circle: {
        width: 24,
        height: 24,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: 12,
    },
    checkbox: {
        position: 'absolute',
        bottom: 6,
        end: 6,
        borderWidth: 2,
        borderColor: PHOTO_OVERLAY_COLORS.color,
        backgroundColor: 'rgba(0, 0, 0, 0.35)',
    },
    time: { paddingHorizontal: 5, borderRadius: 8, overflow: 'hidden' },
})
