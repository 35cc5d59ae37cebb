import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { HeaderAction } from '../../components/HeaderAction'
import { ScreenHeader } from '../../components/ScreenHeader'
import { useDisclosure } from '../../components/useDisclosure'
import { ShapeListBottomSheet } from './ShapeListBottomSheet'
import type { MarkupEditorState } from './useMarkupEditor'

interface MarkupHeaderProps {
    readonly editor: MarkupEditorState
}

export function MarkupHeader({ editor }: MarkupHeaderProps): ReactNode {
    const { t } = useTranslation()
    const shapeList = useDisclosure()
    const { selectedIndex } = editor

    return (
        <ScreenHeader title={t('markup.title')}>
            {selectedIndex !== null && (
                <HeaderAction
                    icon="trash-can-outline"
                    label={t('markup.remove')}
                    onPress={() => {
                        editor.removeShape(selectedIndex)
                    }}
                />
            )}
            <HeaderAction
                icon="layers-outline"
                label={t('markup.shapeList')}
                disabled={editor.shapes.length === 0}
                onPress={shapeList.onOpen}
            />
            <HeaderAction
                icon="undo"
                label={t('common.undo')}
                isDirectional
                disabled={!editor.hasChanges}
                onPress={editor.undoChange}
            />
            {shapeList.isOpen && (
                <ShapeListBottomSheet
                    editor={editor}
                    onClose={shapeList.onClose}
                />
            )}
        </ScreenHeader>
    )
}
