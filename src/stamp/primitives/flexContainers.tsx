import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { StampContext, useStamp, type Alignment } from '../StampContext'

interface TextColumnProps {
    /** Defaults to the alignment of the enclosing column. */
    readonly alignment?: Alignment
    readonly children: ReactNode
}

/** Stacks slots. It has no row gap, so a missing slot takes no space. */
export function TextColumn({
    alignment,
    children,
}: TextColumnProps): ReactNode {
    const stamp = useStamp()

    return (
        <StampContext value={alignment ? { ...stamp, alignment } : stamp}>
            <View
                style={[
                    styles.column,
                    alignment !== undefined && { alignItems: alignment },
                ]}
            >
                {children}
            </View>
        </StampContext>
    )
}

interface RowProps {
    /** In stamp units. */
    readonly gap?: number
    readonly verticalAlignment?: Alignment
    /** Puts the free width between the children. */
    readonly isSpread?: boolean
    readonly children: ReactNode
}

/** Lays out its children horizontally, without wrapping. */
export function Row({
    gap = 2.4,
    verticalAlignment = 'center',
    isSpread,
    children,
}: RowProps): ReactNode {
    const { unit } = useStamp()
    const rowStyle = { columnGap: gap * unit, alignItems: verticalAlignment }

    return (
        <View style={[styles.row, isSpread && styles.spread, rowStyle]}>
            {children}
        </View>
    )
}

/** Lays out values horizontally and wraps between them before it wraps within one. */
export function WrappingRow({
    gap = 2.2,
    children,
}: Pick<RowProps, 'gap' | 'children'>): ReactNode {
    const { alignment, surfaceType, unit } = useStamp()
    const rowStyle = {
        columnGap: (surfaceType === 'highlight' ? 0.6 : gap) * unit,
        justifyContent: alignment,
    }

    return (
        <View style={[styles.row, styles.wrapping, rowStyle]}>
            {children}
            {/* Yoga can wrap the last child of a content-sized row because of a rounding error. This one has no height. */}
            <View
                style={[
                    styles.roundingAllowance,
                    { marginHorizontal: -rowStyle.columnGap / 2 },
                ]}
            />
        </View>
    )
}

const styles = StyleSheet.create({
    column: { flexShrink: 1 },
    row: { flexDirection: 'row', flexShrink: 1, maxWidth: '100%' },
    spread: { justifyContent: 'space-between' },
    roundingAllowance: { width: 0.1 },
    wrapping: { flexWrap: 'wrap', alignItems: 'center' },
})
