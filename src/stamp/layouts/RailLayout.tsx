import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { PanelOutline } from '../containers/PanelOutline'
import { createSolidPalette, Surface } from '../containers/Surface'
import { TopCorners } from '../containers/TopCorners'
import { WeatherWidget } from '../containers/WeatherWidget'
import { Row, TextColumn } from '../primitives/flexContainers'
import { StampIcon } from '../primitives/StampIcon'
import { getWeatherCorner, hasAnySlot, hasSlot } from '../slotPresence'
import { StackedDateTimeSlot } from '../slots/dateTimeSlots'
import { getLabeledFields } from '../slots/labeledFields'
import { LogoSlot } from '../slots/LogoSlot'
import { MapSlot } from '../slots/MapSlot'
import { InlineWeatherSlot } from '../slots/WeatherSlot'
import { useStamp } from '../StampContext'
import { isLastFit } from '../stampFit'
import { CardLayout } from './CardLayout'

const FIELD_NAMES = [
    'position',
    'altitude',
    'bearing',
    'address',
    'notes',
] as const

// Sizes are in stamp units.
const RAIL_WIDTH = 34
const MAP_SIZE = 29.2

/** Added for each overflow, in stamp units. Gradual widening covers no more of the photo than necessary. */
const WIDTH_INCREMENT = 8
const MAX_WIDTH_FRACTION = 0.62

function RailContent(): ReactNode {
    const stamp = useStamp()
    const gap = 1.8 * stamp.unit
    const fields = getLabeledFields(stamp, FIELD_NAMES, 'body')

    return (
        <View style={{ gap }}>
            {hasSlot(stamp, 'map', 'logo') && (
                <View style={[styles.images, { gap }]}>
                    <MapSlot size={MAP_SIZE} />
                    <LogoSlot />
                </View>
            )}
            {hasSlot(stamp, 'dateTime') && (
                <View>
                    <StackedDateTimeSlot variant="headline" />
                </View>
            )}
            {fields.map(({ iconName, value }) => (
                <Row key={iconName} gap={1} verticalAlignment="flex-start">
                    <View style={{ paddingTop: 0.4 * stamp.unit }}>
                        <StampIcon name={iconName} colorRole="accent" />
                    </View>
                    <TextColumn>{value}</TextColumn>
                </Row>
            ))}
            <InlineWeatherSlot />
        </View>
    )
}

/** Side Rail: a column of icons and values along the start edge. */
export function RailLayout(): ReactNode {
    const stamp = useStamp()
    const { fit, unit } = stamp

    // The card draws nothing without slots, and has the whole width for notes that overflow the widest rail.
    if (!hasAnySlot(stamp) || isLastFit(fit)) {
        return <CardLayout />
    }
    const width = Math.min(
        (RAIL_WIDTH + fit.overflowCount * WIDTH_INCREMENT) * unit,
        MAX_WIDTH_FRACTION * stamp.width,
    )
    const isWeatherOnRail = getWeatherCorner(stamp) === 'flex-start'

    return (
        <View style={[styles.row, styles.photoArea]}>
            <View
                style={[
                    styles.row,
                    !hasSlot(stamp, 'address') && styles.shortRail,
                ]}
            >
                <Surface
                    isFullBleed
                    ornamentEdge="top"
                    header={
                        isWeatherOnRail && (
                            <WeatherWidget
                                isFullBleed
                                palette={createSolidPalette(stamp.palette)}
                            />
                        )
                    }
                    style={{ width }}
                >
                    <RailContent />
                </Surface>
                <PanelOutline />
            </View>
            <View style={styles.corners}>
                {!isWeatherOnRail && <TopCorners />}
            </View>
        </View>
    )
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row' },
    photoArea: { flexGrow: 1 },
    shortRail: { alignSelf: 'flex-start' },
    images: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'flex-start',
    },
    corners: { flex: 1 },
})
