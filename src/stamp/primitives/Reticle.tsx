import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import Svg, { Path } from 'react-native-svg'
import { useStamp } from '../StampContext'

const CROSSHAIR_PATH =
    'M8 3a5 5 0 1 0 0 10 5 5 0 0 0 0-10zM8 0v5.5M8 10.5V16M0 8h5.5M10.5 8H16'

interface LineDrawingProps {
    readonly path: string
    /** In percent of the photo's short side, like the coordinates of `path`. */
    readonly size: number
}

function LineDrawing({ path, size }: LineDrawingProps): ReactNode {
    const { palette, photoUnit } = useStamp()

    return (
        <Svg
            width={size * photoUnit}
            height={size * photoUnit}
            viewBox={`0 0 ${size} ${size}`}
        >
            <Path
                d={path}
                fill="none"
                stroke="#000000"
                strokeOpacity={0.35}
                strokeWidth={0.7}
            />
            <Path
                d={path}
                fill="none"
                stroke={palette.accent}
                strokeWidth={0.35}
            />
        </Svg>
    )
}

/** Corner brackets and a crosshair. Each is its own small `Svg`, because each `Svg` allocates a bitmap of its size. */
export function Reticle(): ReactNode {
    return (
        <View
            style={[
                StyleSheet.absoluteFill,
                styles.frame,
                { direction: 'ltr' },
            ]}
        >
            <View style={styles.brackets}>
                <LineDrawing size={9} path="M1.4 9V1.4H9" />
                <LineDrawing size={9} path="M7.6 9V1.4H0" />
            </View>
            <LineDrawing size={16} path={CROSSHAIR_PATH} />
            <View style={styles.brackets}>
                <LineDrawing size={9} path="M1.4 0V7.6H9" />
                <LineDrawing size={9} path="M7.6 0V7.6H0" />
            </View>
        </View>
    )
}

const styles = StyleSheet.create({
    frame: {
        alignItems: 'center',
        justifyContent: 'space-between',
    },
    brackets: {
        flexDirection: 'row',
        alignSelf: 'stretch',
        justifyContent: 'space-between',
    },
})
