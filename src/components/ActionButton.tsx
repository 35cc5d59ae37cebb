import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import {
    ActivityIndicator,
    Icon,
    Text,
    TouchableRipple,
} from 'react-native-paper'
import { MIN_TOUCH_SIZE, useAppTheme, type AppTheme } from '../theme/theme'
import type { IconName } from './iconName'

type ButtonMode = 'filled' | 'tonal' | 'outlined' | 'text' | 'destructive'

interface ActionButtonProps {
    readonly label: string
    readonly mode?: ButtonMode
    readonly icon?: IconName
    /** Distinguishes buttons that share a `label`. */
    readonly accessibilityLabel?: string
    readonly disabled?: boolean
    readonly isBusy?: boolean
    readonly onPress: () => void
}

interface ButtonColors {
    readonly color: string
    readonly backgroundColor?: string
}

function getButtonColors(
    { colors }: AppTheme,
    mode: ButtonMode,
    disabled: boolean,
): ButtonColors {
    const colorsByMode: Record<ButtonMode, ButtonColors> = {
        filled: { color: colors.onPrimary, backgroundColor: colors.primary },
        tonal: {
            color: colors.onSecondaryContainer,
            backgroundColor: colors.secondaryContainer,
        },
        outlined: { color: colors.primary },
        text: { color: colors.primary },
        destructive: { color: colors.error },
    }
    const enabledColors = colorsByMode[mode]
    if (!disabled) {
        return enabledColors
    }
    return {
        color: colors.onSurfaceDisabled,
        backgroundColor:
            enabledColors.backgroundColor && colors.surfaceDisabled,
    }
}

/** A Material 3 button whose label wraps. Paper's `Button` truncates long translations and large text. */
export function ActionButton({
    label,
    mode = 'filled',
    icon,
    accessibilityLabel,
    disabled = false,
    isBusy = false,
    onPress,
}: ActionButtonProps): ReactNode {
    const theme = useAppTheme()
    const { color, backgroundColor } = getButtonColors(theme, mode, disabled)
    const outlineStyle = mode === 'outlined' && {
        borderWidth: 1,
        borderColor: theme.colors.outline,
    }

    return (
        <TouchableRipple
            borderless
            role="button"
            aria-label={accessibilityLabel ?? label}
            aria-busy={isBusy}
            disabled={disabled || isBusy}
            style={[styles.button, { backgroundColor }, outlineStyle]}
            onPress={() => {
                onPress()
            }}
        >
            <View style={styles.content}>
                {isBusy && <ActivityIndicator size={18} color={color} />}
                {!isBusy && icon && (
                    <Icon source={icon} size={20} color={color} />
                )}
                <Text variant="titleSmall" style={[styles.label, { color }]}>
                    {label}
                </Text>
            </View>
        </TouchableRipple>
    )
}

interface ButtonPairProps {
    readonly secondary: ReactNode
    readonly primary: ReactNode
}

/** Two buttons that share a row, and stack when their labels do not fit. */
export function ButtonPair({ secondary, primary }: ButtonPairProps): ReactNode {
    return (
        <View style={styles.pair}>
            <View style={styles.pairItem}>{secondary}</View>
            <View style={styles.pairItem}>{primary}</View>
        </View>
    )
}

const styles = StyleSheet.create({
    button: {
        minHeight: MIN_TOUCH_SIZE,
        maxWidth: '100%',
        justifyContent: 'center',
        borderRadius: MIN_TOUCH_SIZE / 2,
    },
    content: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: 8,
        paddingHorizontal: 16,
        paddingVertical: 6,
    },
    label: { flexShrink: 1, textAlign: 'center' },
    pair: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
    pairItem: { flexGrow: 1, minWidth: '40%', maxWidth: '100%' },
})
