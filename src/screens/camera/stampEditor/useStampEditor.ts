import { useState } from 'react'
import { useLanguage } from '../../../context/useLanguage'
import { useSettings, useSettingsUpdater } from '../../../context/useSettings'
import type { PixelSize } from '../../../domain/photo'
import type { StampGeometry } from '../../../domain/stampGeometry'
import type { TemplateLayout } from '../../../domain/stampSettings'
import { getTemplate, resolveTemplateLayout } from '../../../domain/templates'
import type { PreviewRotation } from '../../../services/cameraPreview'

export interface StampEditor {
    readonly isEditing: boolean
    readonly isMovable: boolean
    /** The stored layout, which a photo taken now would get. */
    readonly layout: TemplateLayout
    readonly geometry: StampGeometry
    readonly setIsEditing: (isEditing: boolean) => void
    readonly setPanelSize: (panelSize: PixelSize) => void
    readonly setRotation: (rotation: PreviewRotation) => void
    readonly clampLayout: (layout: TemplateLayout) => TemplateLayout
    /** Clamps and stores `layout`. `null` restores the template's default. */
    readonly saveLayout: (layout: TemplateLayout | null) => void
}

export function useStampEditor(previewSize: PixelSize): StampEditor {
    const { templateId, templateLayout } = useSettings()
    const updateSettings = useSettingsUpdater()
    const language = useLanguage()
    const [isEditing, setIsEditing] = useState(false)
    const [panelSize, setPanelSize] = useState<PixelSize>({
        width: 0,
        height: 0,
    })
    const [rotation, setRotation] = useState<PreviewRotation>(0)
    const template = getTemplate(templateId)

    function clampLayout(layout: TemplateLayout | null): TemplateLayout {
        return resolveTemplateLayout(template, layout, language)
    }

    return {
        isEditing,
        isMovable: template.isMovable,
        layout: clampLayout(templateLayout),
        geometry: { previewSize, panelSize, rotation },
        setIsEditing,
        setPanelSize,
        setRotation,
        clampLayout,
        saveLayout: (layout) => {
            updateSettings({ templateLayout: layout && clampLayout(layout) })
        },
    }
}
