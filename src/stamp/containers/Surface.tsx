import type { ReactNode } from 'react'
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native'
import type { SurfaceType } from '../../domain/templateCatalog'
import type { TemplatePalette } from '../../domain/templatePalettes'
import { PatternBand } from '../primitives/PatternBand'
import { StampContext, useStamp, type Stamp } from '../StampContext'

/** In stamp units. */
const CORNER_RADII: Record<SurfaceType, number> = {
    rounded: 2.2,
    scrim: 1.2,
    outlined: 0.4,
    square: 0,
    highlight: 0,
}

/** Horizontal and vertical padding in stamp units. */
const PADDINGS = {
    none: [0, 0],
    label: [1.5, 0.4],
    compact: [2, 1.1],
    regular: [2.4, 2],
} as const

/** A palette for content on a solid `surface`, with `text` as its only foreground color. */
export function createSolidPalette(
    palette: TemplatePalette,
    surface = palette.accent,
    text = palette.onAccent,
): TemplatePalette {
    return {
        ...palette,
        surface,
        text,
        muted: text,
        accent: text,
        onAccent: surface,
    }
}

export function hasFilledPanels({ surfaceType }: Stamp): boolean {
    return surfaceType !== 'scrim' && surfaceType !== 'highlight'
}

export interface SurfaceProps {
    /** Replaces the template's palette for the surface and its children. */
    readonly palette?: TemplatePalette
    readonly padding?: keyof typeof PADDINGS
    /** The edge that carries the template's ornament. */
    readonly ornamentEdge?: 'top' | 'bottom'
    /** Removes the corner radius and outline of a surface that reaches the edges of its parent. */
    readonly isFullBleed?: boolean
    /** Drawn above the padded content, from edge to edge. */
    readonly header?: ReactNode
    readonly style?: StyleProp<ViewStyle>
    readonly testID?: string
    readonly children: ReactNode
}

/** A filled box in the template's style. */
export function Surface({
    palette: customPalette,
    padding = 'regular',
    ornamentEdge,
    isFullBleed,
    header,
    style,
    testID,
    children,
}: SurfaceProps): ReactNode {
    const stamp = useStamp()
    const { ornament, surfaceType, unit } = stamp
    const palette = customPalette ?? stamp.palette
    const [horizontalPadding, verticalPadding] = PADDINGS[padding]
    const shapeStyle = {
        borderRadius: CORNER_RADII[surfaceType] * unit,
        borderWidth: surfaceType === 'outlined' ? 0.25 * unit : 0,
        borderColor: customPalette?.surface ?? palette.accent,
    }
    const paddingStyle = {
        paddingHorizontal: horizontalPadding * unit,
        paddingVertical: verticalPadding * unit,
    }
    const childStamp: Stamp = {
        ...stamp,
        palette,
        surfaceType: hasFilledPanels(stamp) ? surfaceType : 'square',
    }

    return (
        <View
            testID={testID}
            style={[
                styles.surface,
                { backgroundColor: palette.surface },
                isFullBleed ? styles.fullBleed : shapeStyle,
                style,
            ]}
        >
            <StampContext value={childStamp}>
                {header}
                {ornamentEdge === 'top' && <PatternBand name={ornament} />}
                <View style={paddingStyle}>{children}</View>
                {ornamentEdge === 'bottom' && <PatternBand name={ornament} />}
            </StampContext>
        </View>
    )
}

interface PanelSurfaceProps {
    readonly children: ReactNode
}

/** The ornamented surface of a main panel. It has no fill on a scrim or with highlighted text. */
export function PanelSurface({ children }: PanelSurfaceProps): ReactNode {
    const stamp = useStamp()

    if (hasFilledPanels(stamp)) {
        return <Surface ornamentEdge="top">{children}</Surface>
    }
    return (
        <View
            style={[
                styles.unfilled,
                stamp.surfaceType === 'highlight' && {
                    alignItems: stamp.alignment,
                },
            ]}
        >
            {children}
            <PatternBand name={stamp.ornament} />
        </View>
    )
}

const styles = StyleSheet.create({
    surface: { flexShrink: 1, maxWidth: '100%', overflow: 'hidden' },
    fullBleed: { alignSelf: 'stretch' },
    unfilled: { maxWidth: '100%' },
})
