import type { ReactNode } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'
import { useDependencies } from '../../../context/DependenciesContext'
import { useLiveSnapshot } from '../../../context/useLiveSnapshot'
import { cameraStyles } from '../cameraStyles'
import { LocationBadge } from './LocationBadge'
import { OfflineBadge } from './OfflineBadge'
import { StorageBadge } from './StorageBadge'
import { useStorageWarning } from './useStorageWarning'

/** The row has the width for the accuracy and one warning label, so only the first warning shows its label. */
function StatusBadges(): ReactNode {
    const storageWarning = useStorageWarning()
    const { location } = useLiveSnapshot()
    const availability = useStore(
        useDependencies().liveReadingsStore,
        (readings) => readings.locationAvailability,
    )
    const hasLocationWarning = location === null || availability !== 'precise'

    return (
        <>
            <LocationBadge />
            {storageWarning && (
                <StorageBadge
                    warning={storageWarning}
                    isCompact={hasLocationWarning}
                />
            )}
            <OfflineBadge
                isCompact={hasLocationWarning || storageWarning !== undefined}
            />
        </>
    )
}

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
                <StatusBadges />
            </ScrollView>
            {children}
        </View>
    )
}

const styles = StyleSheet.create({
    row: { paddingHorizontal: 12 },
})
