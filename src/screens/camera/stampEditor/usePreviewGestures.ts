import { useRef, useState } from 'react'
import {
    useCompetingGestures,
    usePanGesture,
    usePinchGesture,
    type ComposedGesture,
    type PanGestureActiveEvent,
    type PinchGestureActiveEvent,
} from 'react-native-gesture-handler'
import { isPointOnPanel, translateLayout } from '../../../domain/stampGeometry'
import type { TemplateLayout } from '../../../domain/stampSettings'
import type { Vector2 } from '../../../domain/vectors'
import type { StampEditor } from './useStampEditor'

/** The change of `zoom` when the distance between the pointers doubles. */
const ZOOM_PER_DOUBLING = 0.15

interface PreviewGestures {
    readonly gesture: ComposedGesture
    /** The layout during a gesture, otherwise `null`. It is stored when the gesture ends. */
    readonly draftLayout: TemplateLayout | null
}

/** A gesture edits the stamp if it starts on it or the editor is open. Any other pinch zooms the camera. */
export function usePreviewGestures(
    editor: StampEditor,
    onZoomDelta: (delta: number) => void,
): PreviewGestures {
    const { layout, geometry } = editor
    const [draftLayout, setDraftLayout] = useState<TemplateLayout | null>(null)
    const isStampTargetRef = useRef(false)

    function startGesture(point: Vector2): void {
        isStampTargetRef.current =
            editor.isEditing || isPointOnPanel(point, layout, geometry)
        editor.setIsEditing(isStampTargetRef.current)
    }

    function updateDraft(nextLayout: TemplateLayout): void {
        if (isStampTargetRef.current) {
            setDraftLayout(editor.clampLayout(nextLayout))
        }
    }

    function endGesture(finalLayout: TemplateLayout): void {
        if (isStampTargetRef.current) {
            editor.saveLayout(finalLayout)
            setDraftLayout(null)
        }
    }

    function getDraggedLayout(event: PanGestureActiveEvent): TemplateLayout {
        return translateLayout(
            layout,
            { x: event.translationX, y: event.translationY },
            geometry,
        )
    }

    function getPinchedLayout(event: PinchGestureActiveEvent): TemplateLayout {
        return { ...layout, scale: layout.scale * event.scale }
    }

    // Both run on the JavaScript thread, because a new scale lays the stamp's text out again.
    const pan = usePanGesture({
        disableReanimated: true,
        maxPointers: 1,
        onActivate: ({ x, y, translationX, translationY }) => {
            startGesture({ x: x - translationX, y: y - translationY })
        },
        onUpdate: (event) => {
            updateDraft(getDraggedLayout(event))
        },
        onDeactivate: (event) => {
            endGesture(getDraggedLayout(event))
        },
    })
    const pinch = usePinchGesture({
        disableReanimated: true,
        onActivate: ({ focalX, focalY }) => {
            startGesture({ x: focalX, y: focalY })
        },
        onUpdate: (event) => {
            updateDraft(getPinchedLayout(event))
            if (!isStampTargetRef.current) {
                onZoomDelta(Math.log2(event.scaleChange) * ZOOM_PER_DOUBLING)
            }
        },
        onDeactivate: (event) => {
            endGesture(getPinchedLayout(event))
        },
    })

    return { gesture: useCompetingGestures(pinch, pan), draftLayout }
}
