import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, StyleSheet, View } from 'react-native'
import { PHOTO_OVERLAY_COLORS } from '../../../theme/photoOverlayColors'

const SHUTTER_SIZE = 72

interface ShutterButtonProps {
    readonly disabled: boolean
    readonly onPress: () => void
}

export function ShutterButton({
    disabled,
    onPress,
}: ShutterButtonProps): ReactNode {
    const { t } = useTranslation()

    return (
        <Pressable
            role="button"
            aria-label={t('camera.takePhoto')}
            disabled={disabled}
            style={[styles.ring, disabled && styles.disabled]}
            onPress={onPress}
        >
            {({ pressed }) => (
                <View style={[styles.disc, pressed && styles.pressed]} />
            )}
        </Pressable>
    )
}

const styles = StyleSheet.create({
    ring: {
        width: SHUTTER_SIZE,
        height: SHUTTER_SIZE,
        padding: 4,
        borderWidth: 4,
        borderRadius: SHUTTER_SIZE / 2,
        borderColor: PHOTO_OVERLAY_COLORS.color,
    },
    disc: {
        flex: 1,
        borderRadius: SHUTTER_SIZE / 2,
        backgroundColor: PHOTO_OVERLAY_COLORS.color,
    },
    pressed: { transform: [{ scale: 0.88 }] },
    disabled: { opacity: 0.38 },
})
