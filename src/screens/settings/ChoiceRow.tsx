import type { ReactNode } from 'react'
import {
    ChoiceBottomSheet,
    type Choice,
} from '../../components/ChoiceBottomSheet'
import type { IconName } from '../../components/iconName'
import { NavigationRow } from '../../components/ListRow'
import { useDisclosure } from '../../components/useDisclosure'

interface ChoiceRowProps<Value> {
    readonly icon: IconName
    readonly title: string
    readonly choices: readonly Choice<Value>[]
    readonly selectedValue: Value
    readonly onSelect: (value: Value) => void
}

/** Shows the selected choice and opens a sheet with all of them. */
export function ChoiceRow<Value extends string>({
    icon,
    ...sheetProps
}: ChoiceRowProps<Value>): ReactNode {
    const sheet = useDisclosure()
    const { title, choices, selectedValue } = sheetProps

    return (
        <>
            <NavigationRow
                icon={icon}
                title={title}
                description={
                    choices.find(({ value }) => value === selectedValue)?.title
                }
                onPress={sheet.onOpen}
            />
            {sheet.isOpen && (
                <ChoiceBottomSheet {...sheetProps} onClose={sheet.onClose} />
            )}
        </>
    )
}
