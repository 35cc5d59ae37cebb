import type { ReactNode } from 'react'
import { Pressable, StyleSheet, View } from 'react-native'
import { Icon, Text } from 'react-native-paper'
import type { IconName } from '../../components/iconName'
import { MIN_TOUCH_SIZE, useAppTheme } from '../../theme/theme'
import { MAX_CONTROL_FONT_SCALE } from './cameraStyles'

export interface CameraChipProps {
    readonly icon: IconName
    readonly label: string
    readonly accessibilityLabel?: string
    readonly tone?: 'neutral' | 'active' | 'warning'
    /** Shows only the icon. */
    readonly isCompact?: boolean
    readonly isExpanded?: boolean
    readonly onPress: () => void
}

/** A 30 dp chip inside a full-size touch target. */
export function CameraChip({
    icon,
    label,
    accessibilityLabel = label,
    tone = 'neutral',
    isCompact,
    isExpanded,
    onPress,
}: CameraChipProps): ReactNode {
    const { colors } = useAppTheme()
    const isWarning = tone === 'warning'
    const color = isWarning ? colors.onWarningContainer : colors.onSurface
    const backgroundColor = isWarning
        ? colors.warningContainer
        : colors.surfaceContainerHigh

    return (
        <Pressable
            role="button"
            aria-label={accessibilityLabel}
            aria-expanded={isExpanded}
            style={({ pressed }) => [styles.target, pressed && styles.pressed]}
            onPress={onPress}
        >
            <View
                style={[
                    styles.chip,
                    isCompact && styles.compact,
                    { backgroundColor },
                ]}
            >
                <Icon
                    source={icon}
                    size={18}
                    color={tone === 'active' ? colors.primary : color}
                />
                {!isCompact && (
                    <Text
                        variant="labelLarge"
                        numberOfLines={1}
                        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
                        style={{ color }}
                    >
                        {label}
                    </Text>
                )}
            </View>
        </Pressable>
    )
}

const styles = StyleSheet.create({
    target: {
        height: MIN_TOUCH_SIZE,
        justifyContent: 'center',
        paddingHorizontal: 4,
    },
    pressed: { opacity: 0.7 },
    chip: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 6,
        minHeight: 30,
        paddingStart: 10,
        paddingEnd: 12,
        borderRadius: 20,
    },
    compact: { paddingStart: 11, paddingEnd: 11 },
})
