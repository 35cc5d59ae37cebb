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

/** Inspection Tag: the notes, or else the time, as a heading, with the measurements under a dashed line. */
export function TagLayout(): ReactNode {
    const stamp = useStamp()
    const hasNotes = hasSlot(stamp, 'notes')
    const headingSlots = [
        hasNotes ? 'notes' : 'dateTime',
        'address',
        'logo',
    ] as const
    const hasBothSections =
        hasSlot(stamp, ...headingSlots) && hasSlotExcept(stamp, ...headingSlots)

    return (
        <>
            <TopCorners />
            <MovablePanel maxWidth={hasSlot(stamp, 'map') ? 78 : 64}>
                <PanelSurface>
                    <LogoRow>
                        {hasNotes ? (
                            <NotesSlot variant="headline" />
                        ) : (
                            <DateTimeSlot variant="title" />
                        )}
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
                            {hasNotes && <DateTimeSlot />}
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
