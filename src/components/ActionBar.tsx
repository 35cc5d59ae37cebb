import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import {
    ActivityIndicator,
    Icon,
    Text,
    TouchableRipple,
} from 'react-native-paper'
import { CARD_RADIUS, MIN_TOUCH_SIZE, useAppTheme } from '../theme/theme'
import type { IconName } from './iconName'

interface ActionBarProps {
    readonly children: ReactNode
}

/** A row of equally wide `ActionBarItem`s. */
export function ActionBar({ children }: ActionBarProps): ReactNode {
    return (
        <View role="toolbar" style={styles.bar}>
            {children}
        </View>
    )
}

interface ActionBarItemProps {
    readonly icon: IconName
    readonly label: string
    readonly disabled?: boolean
    readonly isBusy?: boolean
    readonly onPress: () => void
}

export function ActionBarItem({
    icon,
    label,
    disabled = false,
    isBusy = false,
    onPress,
}: ActionBarItemProps): ReactNode {
    const { colors } = useAppTheme()
    const color = disabled ? colors.onSurfaceDisabled : colors.onSurface

    return (
        <TouchableRipple
            borderless
            role="button"
            aria-label={label}
            aria-busy={isBusy}
            disabled={disabled || isBusy}
            style={styles.item}
            onPress={() => {
                onPress()
            }}
        >
            <View style={styles.content}>
                {isBusy ? (
                    <ActivityIndicator size={24} color={color} />
                ) : (
                    <Icon source={icon} size={24} color={color} />
                )}
                <Text
                    variant="labelMedium"
                    maxFontSizeMultiplier={1.3}
                    style={[styles.label, { color }]}
                >
                    {label}
                </Text>
            </View>
        </TouchableRipple>
    )
}

const styles = StyleSheet.create({
    bar: { flexDirection: 'row' },
    item: { flex: 1, minHeight: MIN_TOUCH_SIZE, borderRadius: CARD_RADIUS },
    content: {
        alignItems: 'center',
        gap: 2,
        paddingHorizontal: 2,
        paddingVertical: 8,
    },
    label: { maxWidth: '100%', textAlign: 'center' },
})
