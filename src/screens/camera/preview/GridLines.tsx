import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

const THIRD = '33.33%'

export function GridLines(): ReactNode {
    return (
        <View testID="grid-lines" style={StyleSheet.absoluteFill}>
            <View style={[styles.lines, styles.vertical]} />
            <View style={[styles.lines, styles.horizontal]} />
        </View>
    )
}

const styles = StyleSheet.create({
    lines: { position: 'absolute', borderColor: 'rgba(255, 255, 255, 0.6)' },
    vertical: {
        height: '100%',
        start: THIRD,
        end: THIRD,
        borderStartWidth: 1,
        borderEndWidth: 1,
    },
    horizontal: {
        width: '100%',
        top: THIRD,
        bottom: THIRD,
        borderTopWidth: 1,
        borderBottomWidth: 1,
    },
})
