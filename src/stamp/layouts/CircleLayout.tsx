import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { MovablePanel } from '../containers/MovablePanel'
import { hasFilledPanels, PanelSurface } from '../containers/Surface'
import { TopCorners } from '../containers/TopCorners'
import { TextColumn, WrappingRow } from '../primitives/flexContainers'
import { hasSlot } from '../slotPresence'
import { AddressHeadingSlot } from '../slots/AddressSlot'
import { DateTimeSlot, StackedDateTimeSlot } from '../slots/dateTimeSlots'
import { LogoSlot } from '../slots/LogoSlot'
import { RoundMapAttribution, RoundMapSlot } from '../slots/MapSlot'
import { AltitudeSlot, BearingSlot } from '../slots/measurementSlots'
import { NotesSlot } from '../slots/NotesSlot'
import { PositionSlot } from '../slots/PositionSlot'
import { InlineWeatherSlot } from '../slots/WeatherSlot'
import { useStamp } from '../StampContext'

/** How far the map reaches into a filled panel, in stamp units. */
const MAP_OVERLAP = 7

function CircleText(): ReactNode {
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
        <TextColumn alignment="center">
            {hasAddress ? (
                <AddressHeadingSlot variant="headline" />
            ) : (
                <StackedDateTimeSlot variant="headline" />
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
            {hasSlot(stamp, 'map', 'logo') && (
                <View style={{ paddingTop: 0.8 * unit }}>
                    <WrappingRow>
                        <LogoSlot />
                        <RoundMapAttribution />
                    </WrappingRow>
                </View>
            )}
        </TextColumn>
    )
}

/** Elegant Circle: centered text under a round map. */
export function CircleLayout(): ReactNode {
    const stamp = useStamp()
    const { fit, unit } = stamp
    const mapSize = fit.isMapCompact ? 12 : 20
    const hasMap = hasSlot(stamp, 'map')
    const overlap = hasMap && hasFilledPanels(stamp) ? MAP_OVERLAP * unit : 0

    return (
        <>
            <TopCorners />
            <MovablePanel maxWidth={88} scrimTopInset={hasMap ? mapSize : 0}>
                <View
                    style={[
                        styles.map,
                        { paddingBottom: unit, marginBottom: -overlap },
                    ]}
                >
                    <RoundMapSlot size={mapSize} />
                </View>

                <PanelSurface>
                    <View style={{ height: 0.6 * overlap }} />
                    <CircleText />
                </PanelSurface>
            </MovablePanel>
        </>
    )
}

const styles = StyleSheet.create({
    map: { alignItems: 'center', zIndex: 1 },
})
