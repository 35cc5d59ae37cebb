import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useStamp } from '../StampContext'

/** Outlines its parent while the user moves or resizes the stamp. */
export function PanelOutline(): ReactNode {
    const { isPanelOutlined } = useStamp()

    return isPanelOutlined ? <View style={styles.outline} /> : null
}

const styles = StyleSheet.create({
    outline: {
        position: 'absolute',
        inset: -4,
        borderWidth: 2,
        borderRadius: 10,
        borderStyle: 'dashed',
        borderColor: '#FFFFFF',
    },
})
