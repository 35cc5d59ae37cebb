import { useState } from 'react'
import { useWindowDimensions, type ViewProps } from 'react-native'
import type { PixelSize } from '../../../domain/photo'

const PREVIEW_ASPECT_RATIO = 3 / 4

interface PreviewLayout {
    /** The largest 3:4 rectangle that fits the container. */
    readonly previewSize: PixelSize
    /** For a column child that takes the height of a full-width preview and shrinks on a short window. */
    readonly containerProps: Pick<ViewProps, 'style' | 'onLayout'>
}

export function usePreviewLayout(): PreviewLayout {
    const maxHeight = useWindowDimensions().width / PREVIEW_ASPECT_RATIO
    const [containerHeight, setContainerHeight] = useState(Infinity)
    const height = Math.min(containerHeight, maxHeight)

    return {
        previewSize: { width: height * PREVIEW_ASPECT_RATIO, height },
        containerProps: {
            style: {
                height: maxHeight,
                flexShrink: 1,
                alignItems: 'center',
                overflow: 'hidden',
            },
            onLayout: ({ nativeEvent: { layout } }) => {
                // A hidden tab is laid out with a height of 0.
                if (layout.height > 0) {
                    setContainerHeight(layout.height)
                }
            },
        },
    }
}
