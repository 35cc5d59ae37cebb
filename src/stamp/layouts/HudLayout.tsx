import type { ReactNode } from 'react'
import { MovablePanel } from '../containers/MovablePanel'
import { PanelSurface, Surface } from '../containers/Surface'
import { TopCorners } from '../containers/TopCorners'
import { Reticle } from '../primitives/Reticle'
import { hasAnySlot, hasSlot } from '../slotPresence'
import { AddressSlot } from '../slots/AddressSlot'
import { StackedDateTimeSlot } from '../slots/dateTimeSlots'
import { LogoRow } from '../slots/LogoSlot'
import { MapRow } from '../slots/MapRow'
import { AltitudeAndBearingRow } from '../slots/measurementSlots'
import { NotesSlot } from '../slots/NotesSlot'
import { PositionSlot } from '../slots/PositionSlot'
import { InlineWeatherSlot } from '../slots/WeatherSlot'
import { StampContext, useStamp } from '../StampContext'

/** Clears the reticle's corner brackets. In percent of the photo's short side. */
const MARGIN = 4

/** Sci-Fi HUD: a reticle, a clock in the top corner and a data panel. */
export function HudLayout(): ReactNode {
    const stamp = useStamp()
    const clock = hasSlot(stamp, 'dateTime') && (
        <Surface padding="compact">
            <StackedDateTimeSlot
                hasSeconds
                variant="headline"
                colorRole="accent"
            />
        </Surface>
    )

    return (
        <StampContext value={{ ...stamp, margin: MARGIN * stamp.photoUnit }}>
            {hasAnySlot(stamp) && <Reticle />}
            <TopCorners start={clock} />
            <MovablePanel
                maxWidth={95}
                isStretched={hasSlot(stamp, 'map')}
                externalSlots={['dateTime']}
            >
                <PanelSurface>
                    <MapRow>
                        <LogoRow>
                            <PositionSlot isHeading colorRole="accent" />
                            <AltitudeAndBearingRow colorRole="muted" />
                        </LogoRow>
                        <AddressSlot />
                        <InlineWeatherSlot colorRole="muted" />
                        <NotesSlot colorRole="accent" />
                    </MapRow>
                </PanelSurface>
            </MovablePanel>
        </StampContext>
    )
}
