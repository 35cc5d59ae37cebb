import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { PanelOutline } from '../containers/PanelOutline'
import { Spacer } from '../containers/Spacer'
import { Surface } from '../containers/Surface'
import { TopCorners } from '../containers/TopCorners'
import { Divider } from '../primitives/Divider'
import { Row } from '../primitives/flexContainers'
import { hasAnySlot, hasSlot } from '../slotPresence'
import { AddressSlot } from '../slots/AddressSlot'
import { DateTimeSlot } from '../slots/dateTimeSlots'
import { ImageColumn } from '../slots/ImageColumn'
import { AltitudeAndBearingRow } from '../slots/measurementSlots'
import { NotesSlot } from '../slots/NotesSlot'
import { PositionSlot } from '../slots/PositionSlot'
import { InlineWeatherSlot } from '../slots/WeatherSlot'
import { useStamp } from '../StampContext'

// Widths are in stamp units.
const MIN_TWO_COLUMN_WIDTH = 98
const MAP_SIZE = 19

/** Caption Band: an opaque band along the bottom edge, with the measurements in their own column. */
export function BandLayout(): ReactNode {
    const stamp = useStamp()
    const hasCaption = hasSlot(
        stamp,
        'notes',
        'address',
        'dateTime',
        'inlineWeather',
    )
    const hasMeasurements = hasSlot(stamp, 'position', 'altitude', 'bearing')
    const imageWidth = hasSlot(stamp, 'map', 'logo') ? MAP_SIZE : 0
    const hasTwoColumns =
        hasCaption &&
        hasMeasurements &&
        !stamp.fit.isWidened &&
        stamp.width / stamp.unit >= MIN_TWO_COLUMN_WIDTH + imageWidth
    const measurements = (
        <>
            <PositionSlot />
            <AltitudeAndBearingRow />
        </>
    )

    return (
        <>
            <TopCorners />
            <Spacer />
            {hasAnySlot(stamp) && (
                <View>
                    <Surface isFullBleed ornamentEdge="top">
                        <Row>
                            <View style={styles.caption}>
                                <NotesSlot variant="title" />
                                <AddressSlot colorRole="muted" />
                                <DateTimeSlot
                                    variant={
                                        hasSlot(stamp, 'notes')
                                            ? 'body'
                                            : 'strong'
                                    }
                                />
                                {!hasTwoColumns && measurements}
                                <InlineWeatherSlot />
                            </View>
                            {hasTwoColumns && (
                                <>
                                    <Divider thickness={0.15} />
                                    <View style={{ maxWidth: 44 * stamp.unit }}>
                                        {measurements}
                                    </View>
                                </>
                            )}
                            <ImageColumn
                                alignment="center"
                                mapSize={MAP_SIZE}
                            />
                        </Row>
                    </Surface>
                    <PanelOutline />
                </View>
            )}
        </>
    )
}

const styles = StyleSheet.create({
    caption: { flex: 1 },
})
