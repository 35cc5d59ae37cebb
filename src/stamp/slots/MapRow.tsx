import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Row } from '../primitives/flexContainers'
import { useStamp } from '../StampContext'
import { MapSlot } from './MapSlot'

interface MapRowProps {
    readonly children: ReactNode
}

/** The map beside a column of slots that fills the rest of a stretched panel. */
export function MapRow({ children }: MapRowProps): ReactNode {
    const { content } = useStamp()

    if (content.mapImagePath === null) {
        return <View>{children}</View>
    }
    return (
        <Row>
            <MapSlot size={24} />
            <View style={styles.column}>{children}</View>
        </Row>
    )
}

const styles = StyleSheet.create({
    column: { flex: 1 },
})
