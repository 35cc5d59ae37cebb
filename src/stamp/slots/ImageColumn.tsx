import type { ReactNode } from 'react'
import { View } from 'react-native'
import { hasSlot } from '../slotPresence'
import { useStamp, type Alignment } from '../StampContext'
import { LogoSlot } from './LogoSlot'
import { MapSlot } from './MapSlot'

interface ImageColumnProps {
    readonly alignment?: Alignment
    /** In stamp units. */
    readonly mapSize?: number
}

/** The logo above the map. */
export function ImageColumn({
    alignment = 'flex-end',
    mapSize,
}: ImageColumnProps): ReactNode {
    const stamp = useStamp()

    if (!hasSlot(stamp, 'map', 'logo')) {
        return null
    }
    return (
        <View style={{ alignItems: alignment, rowGap: 1.2 * stamp.unit }}>
            <LogoSlot />
            <MapSlot size={mapSize} />
        </View>
    )
}
