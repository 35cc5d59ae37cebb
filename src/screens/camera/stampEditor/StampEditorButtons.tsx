import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { shallow } from 'zustand/vanilla/shallow'
import { HeaderAction } from '../../../components/HeaderAction'
import { translateLayout } from '../../../domain/stampGeometry'
import { cameraStyles } from '../cameraStyles'
import type { StampEditor } from './useStampEditor'

const MOVE_STEP = 40
const SCALE_STEP = 0.1

const MOVE_ACTIONS = [
    { name: 'left', icon: 'arrow-left', x: -MOVE_STEP, y: 0 },
    { name: 'up', icon: 'arrow-up', x: 0, y: -MOVE_STEP },
    { name: 'down', icon: 'arrow-down', x: 0, y: MOVE_STEP },
    { name: 'right', icon: 'arrow-right', x: MOVE_STEP, y: 0 },
] as const

const SCALE_ACTIONS = [
    { name: 'smaller', icon: 'arrow-collapse', delta: -SCALE_STEP },
    { name: 'larger', icon: 'arrow-expand', delta: SCALE_STEP },
] as const

interface StampEditorButtonsProps {
    readonly editor: StampEditor
}

/** The alternatives to dragging and pinching the stamp. Each is disabled at its limit. */
export function StampEditorButtons({
    editor,
}: StampEditorButtonsProps): ReactNode {
    const { t } = useTranslation()
    const { layout, geometry, isMovable, clampLayout, saveLayout } = editor
    const moveButtons = MOVE_ACTIONS.map((action) => ({
        ...action,
        nextLayout: translateLayout(layout, action, geometry),
    }))
    const scaleButtons = SCALE_ACTIONS.map((action) => ({
        ...action,
        nextLayout: { ...layout, scale: layout.scale + action.delta },
    }))
    const buttons = isMovable ? [...moveButtons, ...scaleButtons] : scaleButtons

    return (
        <View style={[cameraStyles.toolbar, styles.buttons]}>
            {buttons.map(({ name, icon, nextLayout }) => (
                <HeaderAction
                    key={name}
                    icon={icon}
                    label={t(`stampLayout.${name}`)}
                    disabled={shallow(clampLayout(nextLayout), layout)}
                    onPress={() => {
                        saveLayout(nextLayout)
                    }}
                />
            ))}
        </View>
    )
}

const styles = StyleSheet.create({
    // The arrows are physical directions, so their order is not mirrored.
    buttons: { justifyContent: 'space-evenly', direction: 'ltr' },
})
