import type { ReactNode } from 'react'
import { AppBottomSheet } from './AppBottomSheet'
import { RadioRow } from './ListRow'

export interface Choice<Value> {
    readonly value: Value
    readonly title: string
    readonly description?: ReactNode
}

interface ChoiceBottomSheetProps<Value> {
    readonly title: string
    readonly choices: readonly Choice<Value>[]
    readonly selectedValue: Value
    readonly onSelect: (value: Value) => void
    /** Also called after `onSelect`. */
    readonly onClose: () => void
}

export function ChoiceBottomSheet<Value extends string | number | null>({
    title,
    choices,
    selectedValue,
    onSelect,
    onClose,
}: ChoiceBottomSheetProps<Value>): ReactNode {
    return (
        <AppBottomSheet title={title} onDismiss={onClose}>
            {choices.map((choice) => (
                <RadioRow
                    key={JSON.stringify(choice.value)}
                    title={choice.title}
                    description={choice.description}
                    isChecked={choice.value === selectedValue}
                    onPress={() => {
                        onSelect(choice.value)
                        onClose()
                    }}
                />
            ))}
        </AppBottomSheet>
    )
}
