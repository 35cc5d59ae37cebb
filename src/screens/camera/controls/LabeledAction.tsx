import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Icon, TouchableRipple } from 'react-native-paper'
import { IconLabel } from '../../../components/IconLabel'
import type { IconName } from '../../../components/iconName'
import { CARD_RADIUS, MIN_TOUCH_SIZE, useAppTheme } from '../../../theme/theme'

interface LabeledActionProps {
    readonly icon: IconName
    readonly label: string
    readonly isSelected?: boolean
    readonly onPress: () => void
}

export function LabeledAction({
    icon,
    label,
    isSelected,
    onPress,
}: LabeledActionProps): ReactNode {
    const { colors } = useAppTheme()
    const color = isSelected ? colors.primary : colors.onSurface

    return (
        <TouchableRipple
            borderless
            role="button"
            aria-label={label}
            aria-selected={isSelected}
            style={styles.button}
            onPress={onPress}
        >
            <View style={styles.content}>
                <Icon source={icon} size={26} color={color} />
                <IconLabel color={color}>{label}</IconLabel>
            </View>
        </TouchableRipple>
    )
}

const styles = StyleSheet.create({
    button: {
        flex: 1,
        minHeight: MIN_TOUCH_SIZE,
        paddingVertical: 4,
        borderRadius: CARD_RADIUS,
    },
    content: { alignItems: 'center', gap: 2 },
})
