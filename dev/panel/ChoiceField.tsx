import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Text } from 'react-native-paper'
import { ChipGroup, ToggleChip } from '../../src/components/ToggleChip'

interface ChoiceFieldProps<Value> {
    readonly label: string
    /** Values by label. */
    readonly options: Readonly<Record<string, NoInfer<Value>>>
    readonly value: Value
    readonly onChange: (value: NoInfer<Value>) => void
}

export function ChoiceField<Value>({
    label,
    options,
    value,
    onChange,
}: ChoiceFieldProps<Value>): ReactNode {
    return (
        <View role="group" aria-label={label} style={styles.field}>
            <Text variant="labelLarge">{label}</Text>
            <ChipGroup>
                {Object.entries(options).map(([optionLabel, optionValue]) => (
                    <ToggleChip
                        key={optionLabel}
                        label={optionLabel}
                        isSelected={optionValue === value}
                        onPress={() => {
                            onChange(optionValue)
                        }}
                    />
                ))}
            </ChipGroup>
        </View>
    )
}

const styles = StyleSheet.create({
    field: { gap: 6 },
})
