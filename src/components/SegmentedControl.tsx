import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Text, TouchableRipple } from 'react-native-paper'
import { useAppTheme } from '../theme/theme'

interface SegmentedControlProps<Value> {
    readonly accessibilityLabel: string
    readonly values: readonly Value[]
    readonly selectedValue: Value
    readonly getLabel: (value: Value) => string
    readonly onSelect: (value: Value) => void
}

/** A single-choice control whose labels and segments wrap. Paper's `SegmentedButtons` truncates labels. */
export function SegmentedControl<Value extends string | number>({
    accessibilityLabel,
    values,
    selectedValue,
    getLabel,
    onSelect,
}: SegmentedControlProps<Value>): ReactNode {
    const { colors } = useAppTheme()

    return (
        <View
            role="radiogroup"
            aria-label={accessibilityLabel}
            style={[styles.group, { borderColor: colors.outline }]}
        >
            {values.map((value) => {
                const label = getLabel(value)
                const isSelected = value === selectedValue
                return (
                    <TouchableRipple
                        key={value}
                        role="radio"
                        aria-checked={isSelected}
                        style={[
                            styles.segment,
                            label.includes(' ') && styles.multiWordSegment,
                            { borderColor: colors.outline },
                            isSelected && {
                                backgroundColor: colors.secondaryContainer,
                            },
                        ]}
                        onPress={() => {
                            onSelect(value)
                        }}
                    >
                        <Text
                            variant={isSelected ? 'titleSmall' : 'labelLarge'}
                            style={[
                                styles.label,
                                isSelected && {
                                    color: colors.onSecondaryContainer,
                                },
                            ]}
                        >
                            {label}
                        </Text>
                    </TouchableRipple>
                )
            })}
        </View>
    )
}

const styles = StyleSheet.create({
    group: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        borderRadius: 23,
        borderWidth: 1,
        overflow: 'hidden',
    },
    segment: {
        flexGrow: 1,
        flexShrink: 1,
        minWidth: 56,
        minHeight: 45,
        justifyContent: 'center',
        paddingHorizontal: 8,
        paddingVertical: 4,
        // The negative margins put the outer dividers under the group's border.
        borderStartWidth: 1,
        borderTopWidth: 1,
        marginStart: -1,
        marginTop: -1,
    },
    multiWordSegment: { flexBasis: '27%' },
    label: { textAlign: 'center' },
})
