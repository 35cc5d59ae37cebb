import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useStamp } from '../StampContext'

interface DividerProps {
    /** In stamp units. */
    readonly thickness: number
}

/** A vertical line in the accent color, as tall as its row. */
export function Divider({ thickness }: DividerProps): ReactNode {
    const { palette, unit } = useStamp()
    const lineStyle = {
        width: thickness * unit,
        backgroundColor: palette.accent,
    }

    return <View style={[styles.divider, lineStyle]} />
}

const styles = StyleSheet.create({
    divider: { alignSelf: 'stretch' },
})
