import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Chip } from 'react-native-paper'
import { useAppTheme } from '../theme/theme'
import type { IconName } from './iconName'

interface ToggleChipProps {
    readonly label: string
    readonly isSelected?: boolean
    /** Replaces the check mark. */
    readonly icon?: IconName
    readonly disabled?: boolean
    readonly onPress: () => void
}

/** Extends the 36 dp chip to a 48 dp touch target. */
const HIT_SLOP = { top: 6, bottom: 6 }

export function ToggleChip({
    label,
    isSelected = false,
    icon,
    disabled,
    onPress,
}: ToggleChipProps): ReactNode {
    const { colors } = useAppTheme()
    const surfaceStyle = isSelected
        ? {
              backgroundColor: colors.secondaryContainer,
              borderColor: colors.secondaryContainer,
          }
        : { backgroundColor: 'transparent', borderColor: colors.outlineVariant }

    return (
        <Chip
            mode="outlined"
            selected={isSelected}
            selectedColor={
                isSelected ? colors.onSecondaryContainer : colors.onSurface
            }
            icon={icon}
            accessibilityLabel={label}
            disabled={disabled}
            hitSlop={HIT_SLOP}
            style={[styles.chip, surfaceStyle]}
            textStyle={styles.label}
            onPress={() => {
                onPress()
            }}
        >
            {label}
        </Chip>
    )
}

interface ChipGroupProps {
    readonly children: ReactNode
}

export function ChipGroup({ children }: ChipGroupProps): ReactNode {
    return <View style={styles.group}>{children}</View>
}

const styles = StyleSheet.create({
    chip: { maxWidth: '100%' },
    label: { flexShrink: 1, marginVertical: 7, writingDirection: 'auto' },
    group: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
})
