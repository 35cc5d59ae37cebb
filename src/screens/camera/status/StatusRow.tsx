import type { ReactNode } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'
import { cameraStyles } from '../cameraStyles'
import { LocationBadge } from './LocationBadge'
import { OfflineBadge } from './OfflineBadge'
import { StorageBadge } from './StorageBadge'

interface StatusRowProps {
    /** Pinned after the badges, which scroll when they overflow. */
    readonly children: ReactNode
}

export function StatusRow({ children }: StatusRowProps): ReactNode {
    return (
        <View style={[cameraStyles.toolbar, styles.row]}>
            <ScrollView
                horizontal
                showsHorizontalScrollIndicator={false}
                alwaysBounceHorizontal={false}
            >
                <StorageBadge />
                <LocationBadge />
                <OfflineBadge />
            </ScrollView>
            {children}
        </View>
    )
}

const styles = StyleSheet.create({
    row: { paddingHorizontal: 12 },
})
