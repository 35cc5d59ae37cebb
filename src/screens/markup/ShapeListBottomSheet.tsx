import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { AppBottomSheet } from '../../components/AppBottomSheet'
import { HeaderAction } from '../../components/HeaderAction'
import { ListRow } from '../../components/ListRow'
import { TOOL_ICONS } from './ToolPicker'
import type { MarkupEditorState } from './useMarkupEditor'

interface ShapeListBottomSheetProps {
    readonly editor: MarkupEditorState
    readonly onClose: () => void
}

/** Selects or removes a shape without touching the photo. */
export function ShapeListBottomSheet({
    editor,
    onClose,
}: ShapeListBottomSheetProps): ReactNode {
    const { t } = useTranslation()

    return (
        <AppBottomSheet title={t('markup.shapeList')} onDismiss={onClose}>
            {editor.shapes.map((shape, index) => (
                <ListRow
                    key={index}
                    icon={TOOL_ICONS[shape.type]}
                    title={
                        shape.type === 'text'
                            ? shape.text
                            : t(`markup.tools.${shape.type}`)
                    }
                    description={t(`markup.colors.${shape.color}`)}
                    action={
                        <HeaderAction
                            icon="trash-can-outline"
                            label={t('markup.removeNumbered', {
                                number: index + 1,
                            })}
                            onPress={() => {
                                editor.removeShape(index)
                                onClose()
                            }}
                        />
                    }
                    onPress={() => {
                        editor.selectShape(index)
                        onClose()
                    }}
                />
            ))}
        </AppBottomSheet>
    )
}
