import type { ReactNode } from 'react'
import { MovablePanel } from '../containers/MovablePanel'
import { PanelSurface } from '../containers/Surface'
import { TopCorners } from '../containers/TopCorners'
import { AddressHeadingSlot } from '../slots/AddressSlot'
import { DateTimeSlot } from '../slots/dateTimeSlots'
import { LogoRow } from '../slots/LogoSlot'
import { MapRow } from '../slots/MapRow'
import { AltitudeAndBearingRow } from '../slots/measurementSlots'
import { NotesSlot } from '../slots/NotesSlot'
import { PositionSlot } from '../slots/PositionSlot'
import { InlineWeatherSlot } from '../slots/WeatherSlot'
import { useStamp } from '../StampContext'

/** Default Pro: one card with the map beside the text. */
export function CardLayout(): ReactNode {
    const { content } = useStamp()

    return (
        <>
            <TopCorners />
            <MovablePanel
                maxWidth={95}
                isStretched={content.coordinates !== null}
            >
                <PanelSurface>
                    <MapRow>
                        <LogoRow>
                            <AddressHeadingSlot />
                            <PositionSlot
                                isHeading={content.address === null}
                            />
                            <DateTimeSlot />
                        </LogoRow>
                        <AltitudeAndBearingRow />
                        <InlineWeatherSlot />
                        <NotesSlot colorRole="accent" />
                    </MapRow>
                </PanelSurface>
            </MovablePanel>
        </>
    )
}
