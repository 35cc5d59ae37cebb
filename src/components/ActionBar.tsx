import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { ActivityIndicator, Icon, TouchableRipple } from 'react-native-paper'
import { CARD_RADIUS, MIN_TOUCH_SIZE, useAppTheme } from '../theme/theme'
import { IconLabel } from './IconLabel'
import type { IconName } from './iconName'

interface ActionBarProps {
    readonly children: ReactNode
}

/** A row of `ActionBarItem`s, in which a longer label gets more width. */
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
                <IconLabel color={color}>{label}</IconLabel>
            </View>
        </TouchableRipple>
    )
}

const styles = StyleSheet.create({
    bar: { flexDirection: 'row' },
    item: {
        flexGrow: 1,
        flexShrink: 1,
        minWidth: MIN_TOUCH_SIZE,
        minHeight: MIN_TOUCH_SIZE,
        borderRadius: CARD_RADIUS,
    },
    content: {
        alignItems: 'center',
        gap: 2,
        paddingHorizontal: 2,
        paddingVertical: 8,
    },
})
