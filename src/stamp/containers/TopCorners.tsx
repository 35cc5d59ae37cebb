import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { TextColumn } from '../primitives/flexContainers'
import { getWeatherCorner } from '../slotPresence'
import { useStamp } from '../StampContext'
import { WeatherWidget } from './WeatherWidget'

interface CornerProps {
    readonly alignment: 'flex-start' | 'flex-end'
    readonly children: ReactNode
}

function Corner({ alignment, children }: CornerProps): ReactNode {
    const stamp = useStamp()
    const { margin, unit } = stamp
    const hasWeather = getWeatherCorner(stamp) === alignment

    if (!hasWeather && !children) {
        return <View />
    }
    return (
        <View
            style={[styles.corner, { paddingTop: margin, rowGap: 1.2 * unit }]}
        >
            {hasWeather && (
                <TextColumn alignment={alignment}>
                    <WeatherWidget />
                </TextColumn>
            )}
            {children ? (
                <TextColumn alignment={alignment}>{children}</TextColumn>
            ) : null}
        </View>
    )
}

interface TopCornersProps {
    readonly start?: ReactNode
    readonly end?: ReactNode
}

/** The weather widget in its top corner, above what the layout puts in that corner. */
export function TopCorners({ start, end }: TopCornersProps): ReactNode {
    const { margin, unit } = useStamp()

    return (
        <View
            style={[
                styles.row,
                { paddingHorizontal: margin, columnGap: 1.2 * unit },
            ]}
        >
            <Corner alignment="flex-start">{start}</Corner>
            <Corner alignment="flex-end">{end}</Corner>
        </View>
    )
}

const styles = StyleSheet.create({
    // `zIndex` keeps the corners above the fade of a scrim.
    row: {
        flexDirection: 'row',
        justifyContent: 'space-between',
        alignItems: 'flex-start',
        zIndex: 1,
    },
    corner: { flexShrink: 1 },
})
