import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { PanelOutline } from '../containers/PanelOutline'
import { Spacer } from '../containers/Spacer'
import { Surface } from '../containers/Surface'
import { TopCorners } from '../containers/TopCorners'
import { Row, TextColumn, WrappingRow } from '../primitives/flexContainers'
import { hasSlot } from '../slotPresence'
import { AddressSlot } from '../slots/AddressSlot'
import { CompassTape } from '../slots/CompassTape'
import { DateTimeSlot, StackedDateTimeSlot } from '../slots/dateTimeSlots'
import { ImageColumn } from '../slots/ImageColumn'
import { LogoSlot } from '../slots/LogoSlot'
import { MapSlot } from '../slots/MapSlot'
import { AltitudeSlot, BearingSlot } from '../slots/measurementSlots'
import { NotesSlot } from '../slots/NotesSlot'
import { PositionSlot } from '../slots/PositionSlot'
import { InlineWeatherSlot } from '../slots/WeatherSlot'
import { useStamp } from '../StampContext'

function BottomStrip(): ReactNode {
    const stamp = useStamp()

    // Without a description, a strip as tall as the map would be mostly empty.
    if (!hasSlot(stamp, 'notes', 'address', 'inlineWeather')) {
        return (
            <>
                <View style={{ padding: stamp.margin }}>
                    <ImageColumn alignment="flex-start" />
                </View>
                {hasSlot(stamp, 'dateTime') && (
                    <Surface isFullBleed padding="compact" ornamentEdge="top">
                        <TextColumn alignment="center">
                            <DateTimeSlot variant="strong" />
                        </TextColumn>
                    </Surface>
                )}
            </>
        )
    }
    return (
        <Surface isFullBleed ornamentEdge="top">
            <Row>
                <MapSlot size={18} />
                <View style={styles.description}>
                    <NotesSlot />
                    <AddressSlot />
                    <InlineWeatherSlot />
                </View>
                <TextColumn alignment="flex-end">
                    <LogoSlot />
                    <StackedDateTimeSlot variant="strong" />
                </TextColumn>
            </Row>
        </Surface>
    )
}

/** Survey Strip: the compass tape and position along the top edge, the rest along the bottom edge. */
export function StripLayout(): ReactNode {
    const stamp = useStamp()

    return (
        <>
            {hasSlot(stamp, 'bearing', 'position', 'altitude') && (
                <Surface
                    isFullBleed
                    padding="compact"
                    ornamentEdge="bottom"
                    header={<CompassTape />}
                >
                    <TextColumn alignment="center">
                        <WrappingRow>
                            <BearingSlot variant="strong" colorRole="accent" />
                            <PositionSlot />
                            <AltitudeSlot />
                        </WrappingRow>
                    </TextColumn>
                </Surface>
            )}
            <TopCorners />
            <Spacer />
            <View>
                <BottomStrip />
                <PanelOutline />
            </View>
        </>
    )
}

const styles = StyleSheet.create({
    description: { flex: 1 },
})
