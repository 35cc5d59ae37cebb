import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { PanelOutline } from '../containers/PanelOutline'
import { Spacer } from '../containers/Spacer'
import { Surface } from '../containers/Surface'
import { TopCorners } from '../containers/TopCorners'
import { Row, TextColumn, WrappingRow } from '../primitives/flexContainers'
import { hasSlot, hasSlotExcept } from '../slotPresence'
import { AddressSlot } from '../slots/AddressSlot'
import { CompassTape } from '../slots/CompassTape'
import { StackedDateTimeSlot } from '../slots/dateTimeSlots'
import { LogoSlot } from '../slots/LogoSlot'
import { MapSlot } from '../slots/MapSlot'
import { AltitudeSlot, BearingSlot } from '../slots/measurementSlots'
import { NotesSlot } from '../slots/NotesSlot'
import { PositionSlot } from '../slots/PositionSlot'
import { InlineWeatherSlot } from '../slots/WeatherSlot'
import { useStamp } from '../StampContext'

/** Survey Strip: the compass tape and position along the top edge, the rest along the bottom edge. */
export function StripLayout(): ReactNode {
    const stamp = useStamp()
    const hasDescription = hasSlot(stamp, 'notes', 'address', 'inlineWeather')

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
            {hasSlotExcept(stamp, 'bearing', 'position', 'altitude') && (
                <View>
                    <Surface isFullBleed ornamentEdge="top">
                        <Row>
                            <MapSlot size={18} />
                            {hasDescription && (
                                <View style={styles.description}>
                                    <NotesSlot />
                                    <AddressSlot />
                                    <InlineWeatherSlot />
                                </View>
                            )}
                            <View style={!hasDescription && styles.description}>
                                <TextColumn alignment="flex-end">
                                    <LogoSlot />
                                    <StackedDateTimeSlot variant="strong" />
                                </TextColumn>
                            </View>
                        </Row>
                    </Surface>
                    <PanelOutline />
                </View>
            )}
        </>
    )
}

const styles = StyleSheet.create({
    description: { flex: 1 },
})
