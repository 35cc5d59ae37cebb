import type { ReactNode } from 'react'
import { View } from 'react-native'
import { MovablePanel } from '../containers/MovablePanel'
import { PanelSurface } from '../containers/Surface'
import { TopCorners } from '../containers/TopCorners'
import { Row, TextColumn, WrappingRow } from '../primitives/flexContainers'
import { hasSlot } from '../slotPresence'
import { AddressHeadingSlot } from '../slots/AddressSlot'
import { DateTimeSlot } from '../slots/dateTimeSlots'
import { LogoSlot } from '../slots/LogoSlot'
import { RoundMapAttribution, RoundMapSlot } from '../slots/MapSlot'
import { AltitudeSlot, BearingSlot } from '../slots/measurementSlots'
import { NotesSlot } from '../slots/NotesSlot'
import { PositionSlot } from '../slots/PositionSlot'
import { InlineWeatherSlot } from '../slots/WeatherSlot'
import { useStamp } from '../StampContext'

/** Elegant Circle: centered text under a round map. */
export function CircleLayout(): ReactNode {
    const stamp = useStamp()
    const { palette, unit } = stamp
    const hasAddress = hasSlot(stamp, 'address')
    const ruleStyle = {
        width: 12 * unit,
        height: 0.25 * unit,
        marginVertical: unit,
        backgroundColor: palette.accent,
    }

    return (
        <>
            <TopCorners />
            <MovablePanel maxWidth={88}>
                <PanelSurface>
                    <TextColumn alignment="center">
                        {hasSlot(stamp, 'map', 'logo') && (
                            <View style={{ paddingVertical: 0.6 * unit }}>
                                <Row>
                                    <RoundMapSlot />
                                    <LogoSlot />
                                </Row>
                            </View>
                        )}
                        {hasAddress ? (
                            <AddressHeadingSlot variant="headline" />
                        ) : (
                            <DateTimeSlot variant="title" />
                        )}
                        {hasSlot(stamp, 'address', 'dateTime') && (
                            <View style={ruleStyle} />
                        )}
                        <WrappingRow>
                            <PositionSlot />
                            <AltitudeSlot />
                        </WrappingRow>
                        <WrappingRow>
                            {hasAddress && <DateTimeSlot />}
                            <BearingSlot />
                        </WrappingRow>
                        <InlineWeatherSlot />
                        <NotesSlot colorRole="accent" />
                        <RoundMapAttribution />
                    </TextColumn>
                </PanelSurface>
            </MovablePanel>
        </>
    )
}
