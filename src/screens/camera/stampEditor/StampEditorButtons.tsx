import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { HeaderAction } from '../../../components/HeaderAction'
import { translateLayout } from '../../../domain/stampGeometry'
import { cameraStyles } from '../cameraStyles'
import type { StampEditor } from './useStampEditor'

const MOVE_STEP = 40
const SCALE_STEP = 0.1

const MOVE_ACTIONS = [
    { direction: 'left', translation: { x: -MOVE_STEP, y: 0 } },
    { direction: 'up', translation: { x: 0, y: -MOVE_STEP } },
    { direction: 'down', translation: { x: 0, y: MOVE_STEP } },
    { direction: 'right', translation: { x: MOVE_STEP, y: 0 } },
] as const

const SCALE_ACTIONS = [
    { name: 'smaller', icon: 'arrow-collapse', delta: -SCALE_STEP },
    { name: 'larger', icon: 'arrow-expand', delta: SCALE_STEP },
] as const

interface StampEditorButtonsProps {
    readonly editor: StampEditor
}

/** The alternatives to dragging and pinching the stamp. */
export function StampEditorButtons({
    editor,
}: StampEditorButtonsProps): ReactNode {
    const { t } = useTranslation()
    const { layout, geometry, isMovable, saveLayout } = editor

    return (
        <View style={[cameraStyles.toolbar, styles.buttons]}>
            {isMovable &&
                MOVE_ACTIONS.map(({ direction, translation }) => (
                    <HeaderAction
                        key={direction}
                        icon={`arrow-${direction}`}
                        label={t(`stampLayout.${direction}`)}
                        onPress={() => {
                            saveLayout(
                                translateLayout(layout, translation, geometry),
                            )
                        }}
                    />
                ))}
            {SCALE_ACTIONS.map(({ name, icon, delta }) => (
                <HeaderAction
                    key={name}
                    icon={icon}
                    label={t(`stampLayout.${name}`)}
                    onPress={() => {
                        saveLayout({ ...layout, scale: layout.scale + delta })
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
