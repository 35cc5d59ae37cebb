import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { hasSlotExcept, type SlotName } from '../slotPresence'
import { useStamp } from '../StampContext'
import { PanelOutline } from './PanelOutline'
import { Scrim } from './Scrim'
import { Spacer } from './Spacer'

interface MovablePanelProps {
    /** In stamp units. A widened panel may use the photo's whole width instead. */
    readonly maxWidth: number
    /** Makes the panel as wide as `maxWidth`, rather than as wide as its content. */
    readonly isStretched?: boolean
    /** Slots that the layout shows outside this panel. */
    readonly externalSlots?: readonly SlotName[]
    /** The height at the top of the panel that needs no scrim, in stamp units. */
    readonly scrimTopInset?: number
    readonly children: ReactNode
}

/**
 * Positions the main panel in the area that the other parts of the stamp leave free, so that it covers
 * none of them. Renders no panel when it has no slot to show.
 */
export function MovablePanel({
    maxWidth,
    isStretched,
    externalSlots = [],
    scrimTopInset = 0,
    children,
}: MovablePanelProps): ReactNode {
    const stamp = useStamp()
    const { direction, fit, margin, unit, onPanelLayout } = stamp
    const { x, y } = stamp.layout

    if (!hasSlotExcept(stamp, ...externalSlots)) {
        return <Spacer />
    }
    const availableWidth = stamp.width - 2 * margin
    const widthLimit = fit.isWidened
        ? availableWidth
        : Math.min(maxWidth * unit, availableWidth)
    const startFraction = direction === 'rtl' ? 1 - x : x

    return (
        <>
            <Spacer fraction={y} />
            <View style={[styles.row, { padding: margin }]}>
                {stamp.surfaceType === 'scrim' && (
                    <Scrim topInset={scrimTopInset * unit} />
                )}
                <View style={{ flexGrow: startFraction }} />
                <View
                    testID="stamp-panel"
                    style={
                        isStretched
                            ? { width: widthLimit }
                            : { maxWidth: widthLimit }
                    }
                    onLayout={({ nativeEvent: { layout } }) => {
                        onPanelLayout?.({
                            width: layout.width + 2 * margin,
                            height: layout.height + 2 * margin,
                        })
                    }}
                >
                    {children}
                    <PanelOutline />
                </View>
                <View style={{ flexGrow: 1 - startFraction }} />
            </View>
            <Spacer fraction={1 - y} />
        </>
    )
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row' },
})
