import { Image } from 'expo-image'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { GestureDetector } from 'react-native-gesture-handler'
import type { MarkupShape, Point, TextShape } from '../../domain/markup'
import {
    createDraggedShape,
    createTappedShape,
    createTextShape,
    findShapeIndex,
    type Drag,
} from '../../domain/markupDrawing'
import { translateShape } from '../../domain/markupTransforms'
import type { PixelSize } from '../../domain/photo'
import { MarkupLayer } from '../../stamp/MarkupLayer'
import { useCanvasGesture } from './useCanvasGesture'
import { replaceShape, type MarkupEditorState } from './useMarkupEditor'

interface ShapeChange {
    readonly index: number
    readonly shape: MarkupShape
}

/** A drawing tool adds a shape. The other tools move the shape at the start of the drag, if there is one. */
function getDragChange(
    { shapes, tool, color }: MarkupEditorState,
    drag: Drag,
    size: PixelSize,
): ShapeChange | null {
    if (tool !== 'select' && tool !== 'text') {
        const shape = createDraggedShape({ type: tool, color }, drag)
        return { index: shapes.length, shape }
    }
    const index = findShapeIndex(shapes, drag.start, size) ?? -1
    const shape = shapes[index]
    const offset = {
        x: drag.end.x - drag.start.x,
        y: drag.end.y - drag.start.y,
    }
    return shape ? { index, shape: translateShape(shape, offset, size) } : null
}

interface MarkupCanvasProps {
    readonly editor: MarkupEditorState
    readonly imageUri: string
    readonly size: PixelSize
    readonly onEditText: (index: number, shape: TextShape) => void
    /** Drawn above the markup, without receiving touches. */
    readonly children: ReactNode
}

export function MarkupCanvas({
    editor,
    imageUri,
    size,
    onEditText,
    children,
}: MarkupCanvasProps): ReactNode {
    const { t } = useTranslation()
    const { shapes, tool, color } = editor

    function handleTap(point: Point): void {
        if (tool === 'select') {
            editor.selectShape(findShapeIndex(shapes, point, size))
        } else if (tool === 'text') {
            onEditText(shapes.length, createTextShape(color, point))
        } else {
            const shape = createTappedShape({ type: tool, color }, point, size)
            editor.putShape(shapes.length, shape)
        }
    }

    function commitDrag(drag: Drag): void {
        const change = getDragChange(editor, drag, size)
        if (change) {
            editor.putShape(change.index, change.shape)
        }
        if (tool === 'select') {
            editor.selectShape(change ? change.index : null)
        }
    }

    const { gesture, activeDrag } = useCanvasGesture(size, {
        onTap: handleTap,
        onDragEnd: commitDrag,
    })
    const pendingChange = activeDrag && getDragChange(editor, activeDrag, size)
    const visibleShapes = pendingChange
        ? replaceShape(shapes, pendingChange.index, pendingChange.shape)
        : shapes

    return (
        <GestureDetector gesture={gesture}>
            <View
                accessible
                role="button"
                aria-label={t('markup.canvas')}
                aria-valuetext={t('markup.shapeCount', {
                    count: shapes.length,
                })}
                accessibilityActions={[{ name: 'activate' }]}
                style={size}
                onAccessibilityAction={() => {
                    handleTap({ x: 0.5, y: 0.5 })
                }}
            >
                <View style={styles.layers}>
                    <Image
                        source={{ uri: imageUri }}
                        cachePolicy="none"
                        accessibilityLabel=""
                        style={StyleSheet.absoluteFill}
                    />
                    <MarkupLayer
                        {...size}
                        markup={{ shapes: visibleShapes }}
                        selectedIndex={
                            pendingChange ? null : editor.selectedIndex
                        }
                    />
                    {children}
                </View>
            </View>
        </GestureDetector>
    )
}

const styles = StyleSheet.create({
    layers: { flex: 1, pointerEvents: 'none' },
})
