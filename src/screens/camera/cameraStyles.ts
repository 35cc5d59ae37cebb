import { StyleSheet } from 'react-native'
import { MIN_TOUCH_SIZE } from '../../theme/theme'

/** Larger labels would shrink the preview. Sheets and dialogs have no such limit. */
export const MAX_CONTROL_FONT_SCALE = 1.3

export const cameraStyles = StyleSheet.create({
    /** Rows that replace each other have the same height, so that the preview keeps its size. */
    toolbar: {
        flexDirection: 'row',
        alignItems: 'center',
        height: MIN_TOUCH_SIZE,
        paddingHorizontal: 4,
    },
})
