import type { ReactNode } from 'react'
import { View } from 'react-native'
import { MovablePanel } from '../containers/MovablePanel'
import { PanelSurface } from '../containers/Surface'
import { TopCorners } from '../containers/TopCorners'
import { Row, TextColumn } from '../primitives/flexContainers'
import { PatternBand } from '../primitives/PatternBand'
import { hasSlot, hasSlotExcept } from '../slotPresence'
import { AddressSlot } from '../slots/AddressSlot'
import { DateTimeSlot } from '../slots/dateTimeSlots'
import { LogoRow } from '../slots/LogoSlot'
import { MapSlot } from '../slots/MapSlot'
import { AltitudeAndBearingRow } from '../slots/measurementSlots'
import { NotesSlot } from '../slots/NotesSlot'
import { PositionSlot } from '../slots/PositionSlot'
import { InlineWeatherSlot } from '../slots/WeatherSlot'
import { useStamp } from '../StampContext'

/** Inspection Tag: the notes as a heading, with the measurements under a dashed line. */
export function TagLayout(): ReactNode {
    const stamp = useStamp()
    const hasBothSections =
        hasSlot(stamp, 'notes', 'address', 'logo') &&
        hasSlotExcept(stamp, 'notes', 'address', 'logo')

    return (
        <>
            <TopCorners />
            <MovablePanel maxWidth={hasSlot(stamp, 'map') ? 78 : 64}>
                <PanelSurface>
                    <LogoRow>
                        <NotesSlot variant="headline" />
                        <AddressSlot colorRole="muted" />
                    </LogoRow>
                    {hasBothSections && (
                        <View style={{ paddingVertical: 1.3 * stamp.unit }}>
                            <PatternBand name="dashes" />
                        </View>
                    )}
                    <Row isSpread>
                        <TextColumn>
                            <PositionSlot />
                            <DateTimeSlot />
                            <AltitudeAndBearingRow />
                            <InlineWeatherSlot />
                        </TextColumn>
                        <MapSlot size={18} />
                    </Row>
                </PanelSurface>
            </MovablePanel>
        </>
    )
}
