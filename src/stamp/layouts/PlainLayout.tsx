import type { ReactNode } from 'react'
import { View } from 'react-native'
import { MovablePanel } from '../containers/MovablePanel'
import { PanelSurface } from '../containers/Surface'
import { TopCorners } from '../containers/TopCorners'
import { Row, TextColumn } from '../primitives/flexContainers'
import { hasSlot } from '../slotPresence'
import { AddressHeadingSlot } from '../slots/AddressSlot'
import { DateTimeSlot } from '../slots/dateTimeSlots'
import { LogoSlot } from '../slots/LogoSlot'
import { MapSlot } from '../slots/MapSlot'
import { AltitudeAndBearingRow } from '../slots/measurementSlots'
import { NotesSlot } from '../slots/NotesSlot'
import { PositionSlot } from '../slots/PositionSlot'
import { InlineWeatherSlot } from '../slots/WeatherSlot'
import { useStamp } from '../StampContext'

/** Plain Text: one value per line, aligned to the nearer side of the photo. */
export function PlainLayout(): ReactNode {
    const stamp = useStamp()
    const isOnRight = stamp.layout.x >= 0.5
    const isAtEnd = isOnRight === (stamp.direction === 'ltr')

    return (
        <>
            <TopCorners />
            <MovablePanel maxWidth={78}>
                <PanelSurface>
                    <TextColumn alignment={isAtEnd ? 'flex-end' : 'flex-start'}>
                        {hasSlot(stamp, 'map', 'logo') && (
                            <View style={{ paddingBottom: stamp.unit }}>
                                <Row gap={1.2} verticalAlignment="flex-end">
                                    <LogoSlot />
                                    <MapSlot size={16} />
                                </Row>
                            </View>
                        )}
                        <DateTimeSlot variant="strong" />
                        <PositionSlot isHeading />
                        <AltitudeAndBearingRow variant="strong" />
                        <AddressHeadingSlot variant="strong" />
                        <InlineWeatherSlot variant="strong" />
                        <NotesSlot colorRole="accent" />
                    </TextColumn>
                </PanelSurface>
            </MovablePanel>
        </>
    )
}
