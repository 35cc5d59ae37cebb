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
import { DateTimeSlot, StackedDateTimeSlot } from '../slots/dateTimeSlots'
import { LogoSlot } from '../slots/LogoSlot'
import { MapSlot } from '../slots/MapSlot'
import { AltitudeSlot, BearingSlot } from '../slots/measurementSlots'
import { NotesSlot } from '../slots/NotesSlot'
import { PositionSlot } from '../slots/PositionSlot'
import { InlineWeatherSlot } from '../slots/WeatherSlot'
import { useStamp } from '../StampContext'

const TOP_SLOTS = ['bearing', 'position', 'altitude'] as const

function BottomStripContent(): ReactNode {
    const stamp = useStamp()

    if (!hasSlotExcept(stamp, ...TOP_SLOTS, 'dateTime')) {
        return (
            <TextColumn alignment="center">
                <DateTimeSlot variant="strong" />
            </TextColumn>
        )
    }
    return (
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
    )
}

/** Survey Strip: the compass tape and position along the top edge, the rest along the bottom edge. */
export function StripLayout(): ReactNode {
    const stamp = useStamp()

    return (
        <>
            {hasSlot(stamp, ...TOP_SLOTS) && (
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
            {hasSlotExcept(stamp, ...TOP_SLOTS) && (
                <View>
                    <Surface isFullBleed ornamentEdge="top">
                        <BottomStripContent />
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
