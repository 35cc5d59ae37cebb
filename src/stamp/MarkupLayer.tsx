import { Fragment, type ReactNode } from 'react'
import { StyleSheet, Text, View, type ViewStyle } from 'react-native'
import Svg, { Polyline } from 'react-native-svg'
import {
    LABEL_METRICS,
    MARKUP_STROKE_WIDTH,
    type Markup,
    type StrokeShape,
    type TextShape,
} from '../domain/markup'
import {
    getBounds,
    getShortSide,
    splitPolyline,
    traceShape,
} from '../domain/markupGeometry'
import type { PixelSize } from '../domain/photo'
import { MARKUP_PALETTE } from '../theme/markupColors'

/** A fraction of the short side. Each `Svg` allocates a bitmap of its own size: 48 MB for a whole 12 MP photo. */
const MAX_PART_LENGTH = 0.15

interface ShapeProps<Shape> extends PixelSize {
    readonly shape: Shape
}

/** Unlike `left`, a translation is not swapped in a right-to-left layout. */
function getPositionStyle(translateX: number, translateY: number): ViewStyle {
    return { position: 'absolute', transform: [{ translateX }, { translateY }] }
}

function Stroke({ shape, width, height }: ShapeProps<StrokeShape>): ReactNode {
    const shortSide = getShortSide({ width, height })
    const strokeWidth = MARKUP_STROKE_WIDTH * shortSide
    const parts = splitPolyline(
        traceShape(shape, { width, height }),
        MAX_PART_LENGTH * shortSide,
    )

    return parts.map((points, index) => {
        const bounds = getBounds(points)
        const left = Math.floor(bounds.left - strokeWidth)
        const top = Math.floor(bounds.top - strokeWidth)
        return (
            <View key={index} style={getPositionStyle(left, top)}>
                <Svg
                    width={Math.ceil(bounds.width + 2 * strokeWidth) + 1}
                    height={Math.ceil(bounds.height + 2 * strokeWidth) + 1}
                >
                    <Polyline
                        points={points
                            .map(({ x, y }) => `${x - left},${y - top}`)
                            .join(' ')}
                        fill="none"
                        stroke={MARKUP_PALETTE[shape.color].color}
                        strokeWidth={strokeWidth}
                        strokeLinecap="round"
                        strokeLinejoin="round"
                    />
                </Svg>
            </View>
        )
    })
}

function StrokeSelectionFrame({
    shape,
    ...size
}: ShapeProps<StrokeShape>): ReactNode {
    const { left, top, width, height } = getBounds(traceShape(shape, size))

    return (
        <View style={[getPositionStyle(left, top), { width, height }]}>
            <View style={styles.selectionFrame} />
        </View>
    )
}

interface LabelProps extends ShapeProps<TextShape> {
    readonly isSelected: boolean
}

function Label({ shape, width, height, isSelected }: LabelProps): ReactNode {
    const { x, y } = shape.position
    const { color, onColor } = MARKUP_PALETTE[shape.color]
    const fontSize = shape.fontSize * getShortSide({ width, height })
    const surfaceStyle = {
        backgroundColor: color,
        borderRadius: fontSize * 0.3,
        paddingHorizontal: fontSize * LABEL_METRICS.paddingX,
        paddingVertical: fontSize * LABEL_METRICS.paddingY,
    }
    const textStyle = {
        color: onColor,
        fontSize,
        lineHeight: fontSize * LABEL_METRICS.lineHeight,
    }

    return (
        <View style={StyleSheet.absoluteFill}>
            <View style={{ flexGrow: y }} />
            <View style={styles.labelRow}>
                <View style={{ flexGrow: x }} />
                <View style={[styles.label, surfaceStyle]}>
                    <Text
                        allowFontScaling={false}
                        style={[styles.labelText, textStyle]}
                    >
                        {shape.text}
                    </Text>
                    {isSelected && <View style={styles.selectionFrame} />}
                </View>
                <View style={{ flexGrow: 1 - x }} />
            </View>
            <View style={{ flexGrow: 1 - y }} />
        </View>
    )
}

interface MarkupLayerProps extends PixelSize {
    readonly markup: Markup
    /** Frames one shape, in the editor. */
    readonly selectedIndex?: number | null
}

/** Fills a parent of `width` by `height`. It is never mirrored, because its positions refer to the photo. */
export function MarkupLayer({
    markup,
    width,
    height,
    selectedIndex,
}: MarkupLayerProps): ReactNode {
    const size = { width, height }

    return (
        <View style={[StyleSheet.absoluteFill, styles.layer]}>
            {markup.shapes.map((shape, index) =>
                shape.type === 'text' ? (
                    <Label
                        key={index}
                        shape={shape}
                        isSelected={index === selectedIndex}
                        {...size}
                    />
                ) : (
                    <Fragment key={index}>
                        <Stroke shape={shape} {...size} />
                        {index === selectedIndex && (
                            <StrokeSelectionFrame shape={shape} {...size} />
                        )}
                    </Fragment>
                ),
            )}
        </View>
    )
}

const styles = StyleSheet.create({
    layer: { direction: 'ltr', overflow: 'hidden', pointerEvents: 'none' },
    selectionFrame: {
        position: 'absolute',
        inset: -8,
        borderRadius: 6,
        borderWidth: 2,
        borderStyle: 'dashed',
        borderColor: MARKUP_PALETTE.white.color,
        outlineWidth: 1,
        outlineStyle: 'solid',
        outlineColor: MARKUP_PALETTE.black.color,
    },
    labelRow: { flexDirection: 'row' },
    label: { flexShrink: 1 },
    // The system font covers every script that a label can contain.
    labelText: { fontWeight: '700', textAlign: 'center' },
})
