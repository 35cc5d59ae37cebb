import { useFlashListContext } from '@shopify/flash-list'
import type { ReactNode } from 'react'
import { View, type ViewProps } from 'react-native'

interface FlashListCellProps extends Readonly<ViewProps> {
    readonly index: number
}

/** The `CellRendererComponent` for a list that can shrink. FlashList 2.3 throws on a late layout event for a removed `index`. */
export function FlashListCell({
    index,
    onLayout,
    ...viewProps
}: FlashListCellProps): ReactNode {
    const listContext = useFlashListContext()

    return (
        <View
            {...viewProps}
            onLayout={(event) => {
                if (listContext?.getRef()?.getLayout(index)) {
                    onLayout?.(event)
                }
            }}
        />
    )
}
