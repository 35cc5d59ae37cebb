import { LinearGradient } from 'expo-linear-gradient'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useStamp } from '../StampContext'

/** In percent of the photo's short side. */
const FADE_HEIGHT = 20

const TOP_EDGE = { x: 0.5, y: 0 }
const BOTTOM_EDGE = { x: 0.5, y: 1 }

/** @param color `#RRGGBBAA` */
function multiplyOpacity(color: string, factor: number): string {
    const alpha = Math.round(parseInt(color.slice(7), 16) * factor)
    return color.slice(0, 7) + alpha.toString(16).padStart(2, '0')
}

interface ScrimProps {
    readonly topInset: number
}

/** Darkens the photo behind its parent and fades out above and below it. */
export function Scrim({ topInset }: ScrimProps): ReactNode {
    const { margin, palette, photoUnit } = useStamp()
    const height = FADE_HEIGHT * photoUnit
    // An eased curve has no visible edge, unlike a linear one.
    const colors = [
        multiplyOpacity(palette.surface, 0),
        multiplyOpacity(palette.surface, 0.1),
        multiplyOpacity(palette.surface, 0.35),
        multiplyOpacity(palette.surface, 0.65),
        multiplyOpacity(palette.surface, 0.9),
        palette.surface,
    ] as const

    return (
        <View
            style={[
                StyleSheet.absoluteFill,
                { top: 2 * margin + topInset - height, bottom: -height },
            ]}
        >
            <LinearGradient colors={colors} style={{ height }} />
            <View style={[styles.fill, { backgroundColor: palette.surface }]} />
            <LinearGradient
                colors={colors}
                start={BOTTOM_EDGE}
                end={TOP_EDGE}
                style={{ height }}
            />
        </View>
    )
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
})
