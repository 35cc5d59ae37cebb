import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import Svg, { Path } from 'react-native-svg'
import { formatCompassPoint } from '../../domain/valueFormats'
import { TextColumn } from '../primitives/flexContainers'
import { StampText } from '../primitives/StampText'
import { useStamp } from '../StampContext'

const VISIBLE_DEGREES = 200
const TICK_INTERVAL_DEGREES = 5
const LABEL_INTERVAL_DEGREES = 45

/** The multiples of `interval` that are at most `radius` from `center`. */
function getMultiples(
    interval: number,
    center: number,
    radius: number,
): number[] {
    const firstIndex = Math.ceil((center - radius) / interval)
    const lastIndex = Math.floor((center + radius) / interval)
    return Array.from(
        { length: lastIndex - firstIndex + 1 },
        (_, index) => (firstIndex + index) * interval,
    )
}

/** A scale across the photo with the bearing at its center. Like a map, it is never mirrored. */
export function CompassTape(): ReactNode {
    const { content, palette, snapshot, t, unit, width } = useStamp()

    if (content.bearing === null || snapshot.bearing === null) {
        return null
    }
    const center = snapshot.bearing.degrees
    const pointsPerDegree = width / VISIBLE_DEGREES
    const labelWidth = LABEL_INTERVAL_DEGREES * pointsPerDegree
    const tapeHeight = 3 * unit

    function getX(degrees: number): number {
        return width / 2 + (degrees - center) * pointsPerDegree
    }

    const tickPath = getMultiples(
        TICK_INTERVAL_DEGREES,
        center,
        VISIBLE_DEGREES / 2,
    )
        .map((degrees) => {
            const length = degrees % LABEL_INTERVAL_DEGREES === 0 ? 2.6 : 1.2
            return `M${getX(degrees)} ${tapeHeight}v${-length * unit}`
        })
        .join('')
    const labelAngles = getMultiples(
        LABEL_INTERVAL_DEGREES,
        center,
        (VISIBLE_DEGREES - LABEL_INTERVAL_DEGREES) / 2,
    )

    return (
        <View
            testID="compass-tape"
            style={{ direction: 'ltr', paddingTop: 1.2 * unit }}
        >
            <View style={styles.labels}>
                <View
                    style={{
                        width: getX(Math.min(...labelAngles)) - labelWidth / 2,
                    }}
                />
                {labelAngles.map((degrees) => (
                    <View key={degrees} style={{ width: labelWidth }}>
                        <TextColumn alignment="center">
                            <StampText variant="caption">
                                {formatCompassPoint(degrees, t)}
                            </StampText>
                        </TextColumn>
                    </View>
                ))}
            </View>
            <Svg width={width} height={tapeHeight}>
                <Path
                    d={tickPath}
                    stroke={palette.muted}
                    strokeWidth={0.22 * unit}
                />
                <Path
                    d={`M${width / 2} 0v${tapeHeight}`}
                    stroke={palette.accent}
                    strokeWidth={0.8 * unit}
                />
            </Svg>
        </View>
    )
}

const styles = StyleSheet.create({
    labels: { flexDirection: 'row', alignItems: 'flex-end' },
})
