import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, StyleSheet, View } from 'react-native'
import { Icon } from 'react-native-paper'
import { PHOTO_OVERLAY_COLORS } from '../../theme/photoOverlayColors'
import { MIN_TOUCH_SIZE } from '../../theme/theme'
import type { PhotoPager } from './usePhotoPager'

const ICONS = { previous: 'chevron-left', next: 'chevron-right' } as const

interface PagerButtonsProps {
    readonly pager: PhotoPager
}

/** The alternative to swiping, positioned at the vertical center of the parent's edges. */
export function PagerButtons({ pager }: PagerButtonsProps): ReactNode {
    const { t } = useTranslation()

    return (['previous', 'next'] as const).map((direction) => {
        const photo = pager[direction]
        return (
            photo && (
                <Pressable
                    key={direction}
                    role="button"
                    aria-label={t(`photoDetail.${direction}`)}
                    style={({ pressed }) => [
                        styles.button,
                        styles[direction],
                        pressed && styles.pressed,
                    ]}
                    onPress={() => {
                        pager.showPhoto(photo.id)
                    }}
                >
                    <View style={styles.circle}>
                        <Icon
                            source={{
                                source: ICONS[direction],
                                direction: 'auto',
                            }}
                            size={22}
                            color={PHOTO_OVERLAY_COLORS.color}
                        />
                    </View>
                </Pressable>
            )
        )
    })
}

const styles = StyleSheet.create({
    button: {
        position: 'absolute',
        top: '50%',
        width: MIN_TOUCH_SIZE,
        height: MIN_TOUCH_SIZE,
        marginTop: -MIN_TOUCH_SIZE / 2,
        alignItems: 'center',
        justifyContent: 'center',
    },
    previous: { start: 0 },
    next: { end: 0 },
    pressed: { opacity: 0.6 },
    circle: {
        padding: 5,
        borderRadius: 16,
        backgroundColor: PHOTO_OVERLAY_COLORS.backgroundColor,
    },
})
