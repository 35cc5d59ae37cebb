import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, StyleSheet, View } from 'react-native'
import { GestureDetector } from 'react-native-gesture-handler'
import { useLiveSnapshot } from '../../../context/useLiveSnapshot'
import { getPanelOffset, getUprightSize } from '../../../domain/stampGeometry'
import type { TemplateLayout } from '../../../domain/stampSettings'
import { StampOverlay } from '../../../stamp/StampOverlay'
import { usePreviewGestures } from './usePreviewGestures'
import type { StampEditor } from './useStampEditor'

interface LiveOverlayProps {
    readonly editor: StampEditor
    readonly templateLayout: TemplateLayout
}

/** The only part of the preview that a fix or a clock tick re-renders. */
function LiveOverlay({ editor, templateLayout }: LiveOverlayProps): ReactNode {
    const { t } = useTranslation()
    const snapshot = useLiveSnapshot()

    return (
        <StampOverlay
            {...getUprightSize(editor.geometry)}
            snapshot={{ ...snapshot, templateLayout }}
            t={t}
            isPanelOutlined={editor.isEditing}
            onPanelLayout={editor.setPanelSize}
        />
    )
}

interface LiveStampProps {
    readonly editor: StampEditor
    readonly onZoomDelta: (delta: number) => void
}

/** Covers the preview with the stamp, rotated to be upright in the photo, and receives its gestures. */
export function LiveStamp({ editor, onZoomDelta }: LiveStampProps): ReactNode {
    const { t } = useTranslation()
    const { gesture, draftLayout } = usePreviewGestures(editor, onZoomDelta)
    const { layout, geometry } = editor
    const { panelSize, rotation } = geometry
    const uprightSize = getUprightSize(geometry)
    const panelOffset = getPanelOffset(layout, geometry)
    const panelTransform = [
        { translateX: panelOffset.x },
        { translateY: panelOffset.y },
    ]

    return (
        <GestureDetector gesture={gesture}>
            <View
                collapsable={false}
                style={[StyleSheet.absoluteFill, styles.centered]}
            >
                <View
                    testID="live-stamp"
                    style={[
                        styles.centered,
                        uprightSize,
                        { transform: [{ rotate: `${rotation}deg` }] },
                    ]}
                >
                    <LiveOverlay
                        editor={editor}
                        templateLayout={draftLayout ?? layout}
                    />
                    <Pressable
                        role="button"
                        aria-label={t('stampLayout.adjust')}
                        aria-expanded={editor.isEditing}
                        style={[panelSize, { transform: panelTransform }]}
                        onPress={() => {
                            editor.setIsEditing(true)
                        }}
                    />
                </View>
            </View>
        </GestureDetector>
    )
}

const styles = StyleSheet.create({
    // Offsets from the center are the same in both layout directions.
    centered: { alignItems: 'center', justifyContent: 'center' },
})
