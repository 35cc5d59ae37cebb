import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { HeaderAction } from '../../components/HeaderAction'
import type { IconName } from '../../components/iconName'
import type { MarkupShape, TextShape } from '../../domain/markup'
import {
    isRotatable,
    rotateShape,
    scaleShape,
    translateShape,
} from '../../domain/markupTransforms'
import type { PixelSize } from '../../domain/photo'
import type { MarkupEditorState } from './useMarkupEditor'

/** A fraction of the photo's width or height. */
const MOVE_STEP = 0.03
const SCALE_STEP = 1.2
const ROTATION_STEP_RADIANS = Math.PI / 4

const MOVE_CONTROLS = [
    { name: 'moveLeft', icon: 'arrow-left', offset: { x: -MOVE_STEP, y: 0 } },
    { name: 'moveUp', icon: 'arrow-up', offset: { x: 0, y: -MOVE_STEP } },
    { name: 'moveDown', icon: 'arrow-down', offset: { x: 0, y: MOVE_STEP } },
    { name: 'moveRight', icon: 'arrow-right', offset: { x: MOVE_STEP, y: 0 } },
] as const

const SCALE_CONTROLS = [
    { name: 'shrink', icon: 'minus', factor: 1 / SCALE_STEP },
    { name: 'enlarge', icon: 'plus', factor: SCALE_STEP },
] as const

interface ShapeControlsProps {
    readonly editor: MarkupEditorState
    readonly photoSize: PixelSize
    readonly onEditText: (index: number, shape: TextShape) => void
}

/** Buttons that move, scale and rotate the selected shape without dragging. */
export function ShapeControls({
    editor,
    photoSize,
    onEditText,
}: ShapeControlsProps): ReactNode {
    const { t } = useTranslation()
    const index = editor.selectedIndex ?? -1
    const shape = editor.shapes[index]

    /** Disabled unless `nextShape` differs from the selected shape. */
    function renderControl(
        label: string,
        icon: IconName,
        nextShape: MarkupShape | undefined,
    ): ReactNode {
        return (
            <HeaderAction
                key={icon}
                icon={icon}
                label={label}
                disabled={nextShape === shape}
                onPress={() => {
                    if (nextShape) {
                        editor.putShape(index, nextShape)
                    }
                }}
            />
        )
    }

    const rotatedShape =
        shape && isRotatable(shape)
            ? rotateShape(shape, ROTATION_STEP_RADIANS, photoSize)
            : shape

    return (
        <View style={styles.row}>
            {MOVE_CONTROLS.map(({ name, icon, offset }) =>
                renderControl(
                    t(`markup.${name}`),
                    icon,
                    shape && translateShape(shape, offset, photoSize),
                ),
            )}
            {SCALE_CONTROLS.map(({ name, icon, factor }) =>
                renderControl(
                    t(`markup.${name}`),
                    icon,
                    shape && scaleShape(shape, factor),
                ),
            )}
            {shape?.type === 'text' ? (
                <HeaderAction
                    icon="pencil-outline"
                    label={t('markup.editText')}
                    onPress={() => {
                        onEditText(index, shape)
                    }}
                />
            ) : (
                renderControl(t('markup.rotate'), 'rotate-right', rotatedShape)
            )}
        </View>
    )
}

const styles = StyleSheet.create({
    // The arrows are physical directions, so their order is not mirrored.
    row: { direction: 'ltr', flexDirection: 'row', justifyContent: 'center' },
})
