import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { PanelOutline } from '../containers/PanelOutline'
import { Surface } from '../containers/Surface'
import { TopCorners } from '../containers/TopCorners'
import { Row, TextColumn } from '../primitives/flexContainers'
import { StampIcon } from '../primitives/StampIcon'
import { hasAnySlot, hasSlot } from '../slotPresence'
import { StackedDateTimeSlot } from '../slots/dateTimeSlots'
import { getLabeledFields } from '../slots/labeledFields'
import { LogoSlot } from '../slots/LogoSlot'
import { MapSlot } from '../slots/MapSlot'
import { InlineWeatherSlot } from '../slots/WeatherSlot'
import { useStamp } from '../StampContext'

const FIELD_NAMES = [
    'position',
    'altitude',
    'bearing',
    'address',
    'notes',
] as const

/** In stamp units. */
const RAIL_WIDTH = 34
const MAP_SIZE = 29.2
const WIDENED_RAIL_FRACTION = 0.62

/** Side Rail: a column of icons and values along the start edge. */
export function RailLayout(): ReactNode {
    const stamp = useStamp()
    const { fit, unit } = stamp
    const width = fit.isWidened
        ? WIDENED_RAIL_FRACTION * stamp.width
        : RAIL_WIDTH * unit

    return (
        <View style={styles.row}>
            {hasAnySlot(stamp) && (
                <View style={{ width }}>
                    <Surface isFullBleed ornamentEdge="top" style={styles.rail}>
                        <View style={{ rowGap: 1.8 * unit }}>
                            {hasSlot(stamp, 'map', 'logo') && (
                                <View
                                    style={[styles.images, { gap: 1.8 * unit }]}
                                >
                                    <MapSlot size={MAP_SIZE} />
                                    <LogoSlot />
                                </View>
                            )}
                            {hasSlot(stamp, 'dateTime') && (
                                <View>
                                    <StackedDateTimeSlot variant="headline" />
                                </View>
                            )}
                            {getLabeledFields(stamp, FIELD_NAMES, 'body').map(
                                ({ iconName, value }) => (
                                    <Row
                                        key={iconName}
                                        gap={1}
                                        verticalAlignment="flex-start"
                                    >
                                        <View
                                            style={{ paddingTop: 0.4 * unit }}
                                        >
                                            <StampIcon
                                                name={iconName}
                                                colorRole="accent"
                                            />
                                        </View>
                                        <TextColumn>{value}</TextColumn>
                                    </Row>
                                ),
                            )}
                            <InlineWeatherSlot />
                        </View>
                    </Surface>
                    <PanelOutline />
                </View>
            )}
            <View style={styles.corners}>
                <TopCorners />
            </View>
        </View>
    )
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', flexGrow: 1 },
    rail: { flexGrow: 1 },
    images: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'flex-start',
    },
    corners: { flex: 1 },
})
