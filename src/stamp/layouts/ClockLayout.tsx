import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { MovablePanel } from '../containers/MovablePanel'
import {
    createSolidPalette,
    PanelSurface,
    Surface,
} from '../containers/Surface'
import { TopCorners } from '../containers/TopCorners'
import { Row, TextColumn } from '../primitives/flexContainers'
import { hasSlot } from '../slotPresence'
import { AddressHeadingSlot } from '../slots/AddressSlot'
import { ClockSlot } from '../slots/dateTimeSlots'
import { ImageColumn } from '../slots/ImageColumn'
import { AltitudeAndBearingRow } from '../slots/measurementSlots'
import { NotesSlot } from '../slots/NotesSlot'
import { PositionSlot } from '../slots/PositionSlot'
import { InlineWeatherSlot } from '../slots/WeatherSlot'
import { useStamp } from '../StampContext'

/** Big Clock: the time in large digits, with the notes on a label. */
export function ClockLayout(): ReactNode {
    const stamp = useStamp()
    const { palette, unit } = stamp

    return (
        <>
            <TopCorners />
            <MovablePanel
                scrimTopInset={stamp.content.time ? 3 : 0}
                maxWidth={95}
                isStretched={hasSlot(stamp, 'map')}
            >
                <PanelSurface>
                    <Row isSpread verticalAlignment="flex-end">
                        <TextColumn>
                            <ClockSlot />
                            <AddressHeadingSlot variant="strong" />
                            <PositionSlot />
                            <AltitudeAndBearingRow />
                            <InlineWeatherSlot />
                            {hasSlot(stamp, 'notes') && (
                                <Surface
                                    padding="label"
                                    palette={createSolidPalette(palette)}
                                    style={[styles.notes, { marginTop: unit }]}
                                >
                                    <NotesSlot />
                                </Surface>
                            )}
                        </TextColumn>
                        <ImageColumn />
                    </Row>
                </PanelSurface>
            </MovablePanel>
        </>
    )
}

const styles = StyleSheet.create({
    notes: { alignSelf: 'flex-start' },
})
