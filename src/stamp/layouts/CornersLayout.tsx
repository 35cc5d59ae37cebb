import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Spacer } from '../containers/Spacer'
import { Surface } from '../containers/Surface'
import { TopCorners } from '../containers/TopCorners'
import { hasSlot } from '../slotPresence'
import { AddressHeadingSlot } from '../slots/AddressSlot'
import { StackedDateTimeSlot } from '../slots/dateTimeSlots'
import { ImageColumn } from '../slots/ImageColumn'
import { AltitudeAndBearingRow } from '../slots/measurementSlots'
import { NotesSlot } from '../slots/NotesSlot'
import { PositionSlot } from '../slots/PositionSlot'
import { InlineWeatherSlot } from '../slots/WeatherSlot'
import { useStamp } from '../StampContext'

/** Split Corners: time, position, description and images, each in its own corner. */
export function CornersLayout(): ReactNode {
    const stamp = useStamp()
    const gap = 1.2 * stamp.unit
    const clock = hasSlot(stamp, 'dateTime') && (
        <Surface padding="compact" ornamentEdge="top">
            <StackedDateTimeSlot variant="headline" colorRole="accent" />
        </Surface>
    )
    const measurements = hasSlot(stamp, 'position', 'altitude', 'bearing') && (
        <Surface padding="compact">
            <PositionSlot />
            <AltitudeAndBearingRow />
        </Surface>
    )

    return (
        <>
            <TopCorners start={clock} end={measurements} />
            <Spacer />
            <View style={[styles.bottomRow, { padding: stamp.margin, gap }]}>
                <View style={styles.description}>
                    {hasSlot(stamp, 'notes', 'address', 'inlineWeather') && (
                        <Surface padding="compact" ornamentEdge="top">
                            <NotesSlot colorRole="accent" />
                            <AddressHeadingSlot variant="body" />
                            <InlineWeatherSlot />
                        </Surface>
                    )}
                </View>
                <ImageColumn />
            </View>
        </>
    )
}

const styles = StyleSheet.create({
    bottomRow: { flexDirection: 'row', alignItems: 'flex-end' },
    description: { flex: 1, alignItems: 'flex-start' },
})
