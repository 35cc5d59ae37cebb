import type { ReactNode } from 'react'
import { MovablePanel } from '../containers/MovablePanel'
import { PanelSurface } from '../containers/Surface'
import { TopCorners } from '../containers/TopCorners'
import { Row, TextColumn } from '../primitives/flexContainers'
import { hasSlotExcept } from '../slotPresence'
import { AddressHeadingSlot } from '../slots/AddressSlot'
import { DateTimeSlot } from '../slots/dateTimeSlots'
import { ImageColumn } from '../slots/ImageColumn'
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
            <MovablePanel maxWidth={95}>
                <Row isSpread verticalAlignment="flex-end">
                    {isAtEnd && <ImageColumn alignment="flex-start" />}
                    {hasSlotExcept(stamp, 'logo') && (
                        <TextColumn
                            alignment={isAtEnd ? 'flex-end' : 'flex-start'}
                        >
                            <PanelSurface>
                                <DateTimeSlot variant="strong" />
                                <PositionSlot isHeading />
                                <AltitudeAndBearingRow variant="strong" />
                                <AddressHeadingSlot variant="strong" />
                                <InlineWeatherSlot variant="strong" />
                                <NotesSlot colorRole="accent" />
                            </PanelSurface>
                        </TextColumn>
                    )}
                    {!isAtEnd && <ImageColumn />}
                </Row>
            </MovablePanel>
        </>
    )
}
