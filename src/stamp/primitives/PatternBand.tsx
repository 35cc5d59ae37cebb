import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import Svg, { Path } from 'react-native-svg'
import type { Ornament } from '../../domain/templateCatalog'
import { useStamp } from '../StampContext'

type PatternName = Exclude<Ornament, 'none'> | 'dashes'

/** Sizes are in stamp units. */
interface Pattern {
    readonly tileWidth: number
    readonly height: number
    /** Relative path commands, starting at the tile's top left corner. */
    readonly tilePath: string
}

const PATTERNS: Record<PatternName, Pattern> = {
    bar: { tileWidth: 10, height: 1, tilePath: 'h11v1h-11z' },
    rules: {
        tileWidth: 10,
        height: 1.9,
        tilePath: 'm0 .8h11v.5h-11zm0 .9h11v.2h-11z',
    },
    ruler: {
        tileWidth: 6,
        height: 1.5,
        tilePath: `h.25v1.5h-.25z${'m1.5 0h.2v.8h-.2z'.repeat(3)}`,
    },
    checker: { tileWidth: 8, height: 1.6, tilePath: 'h4v.8h-4zm4 .8h4v.8h-4z' },
    stripes: { tileWidth: 4.4, height: 2, tilePath: 'm2 0h2.2l-2 2h-2.2z' },
    dots: {
        tileWidth: 2.4,
        height: 1.9,
        tilePath: 'm.8 1.4a.4 .4 0 1 0 .8 0a.4 .4 0 1 0 -.8 0z',
    },
    dashes: { tileWidth: 1.6, height: 0.25, tilePath: 'h1v.25h-1z' },
}

interface PatternBandProps {
    readonly name: PatternName | 'none'
}

/** A repeating pattern in the accent color, as wide as its parent. */
export function PatternBand({ name }: PatternBandProps): ReactNode {
    const { palette, unit, width } = useStamp()

    if (name === 'none') {
        return null
    }
    const { tileWidth, height, tilePath } = PATTERNS[name]
    const path = Array.from(
        { length: Math.ceil(width / unit / tileWidth) },
        (_, index) => `M${index * tileWidth} 0${tilePath}`,
    ).join('')

    return (
        <View style={[styles.band, { height: height * unit }]}>
            <View style={styles.pattern}>
                <Svg
                    width={width}
                    height={height * unit}
                    viewBox={`0 0 ${width / unit} ${height}`}
                    preserveAspectRatio="none"
                >
                    <Path d={path} fill={palette.accent} />
                </Svg>
            </View>
        </View>
    )
}

const styles = StyleSheet.create({
    band: { alignSelf: 'stretch', overflow: 'hidden' },
    pattern: { position: 'absolute' },
})
