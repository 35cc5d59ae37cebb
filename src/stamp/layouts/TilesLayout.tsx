import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { MovablePanel } from '../containers/MovablePanel'
import { createSolidPalette, Surface } from '../containers/Surface'
import { TopCorners } from '../containers/TopCorners'
import { StampText } from '../primitives/StampText'
import { hasSlot } from '../slotPresence'
import { AddressSlot } from '../slots/AddressSlot'
import { getLabeledFields } from '../slots/labeledFields'
import { LogoRow } from '../slots/LogoSlot'
import { MapSlot } from '../slots/MapSlot'
import { NotesSlot } from '../slots/NotesSlot'
import { InlineWeatherSlot } from '../slots/WeatherSlot'
import { useStamp } from '../StampContext'

const FIELD_NAMES = ['position', 'altitude', 'dateTime', 'bearing'] as const

/** Field Tiles: one tile per measurement, above a banner with the descriptive slots. */
export function TilesLayout(): ReactNode {
    const stamp = useStamp()
    const fields = getLabeledFields(stamp, FIELD_NAMES, 'body')
    const gap = stamp.unit

    return (
        <>
            <TopCorners />
            <MovablePanel maxWidth={95} isStretched={fields.length > 0}>
                <View style={{ gap }}>
                    {fields.length > 0 && (
                        <View style={[styles.row, { gap }]}>
                            {hasSlot(stamp, 'map') && (
                                <View style={styles.map}>
                                    <MapSlot size={19.6} />
                                </View>
                            )}
                            <View style={[styles.tiles, { gap }]}>
                                {fields.map(({ iconName, label, value }) => (
                                    <Surface
                                        key={iconName}
                                        padding="compact"
                                        style={styles.tile}
                                    >
                                        <StampText
                                            variant="strong"
                                            colorRole="accent"
                                        >
                                            {label}
                                        </StampText>
                                        {value}
                                    </Surface>
                                ))}
                            </View>
                        </View>
                    )}
                    {hasSlot(
                        stamp,
                        'notes',
                        'address',
                        'inlineWeather',
                        'logo',
                    ) && (
                        <Surface
                            padding="compact"
                            ornamentEdge="top"
                            palette={createSolidPalette(stamp.palette)}
                        >
                            <LogoRow>
                                <NotesSlot />
                                <AddressSlot />
                                <InlineWeatherSlot />
                            </LogoRow>
                        </Surface>
                    )}
                </View>
            </MovablePanel>
        </>
    )
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row' },
    map: { justifyContent: 'flex-end' },
    tiles: {
        flexDirection: 'row',
        flexGrow: 1,
        flexShrink: 1,
        flexWrap: 'wrap',
        alignContent: 'stretch',
    },
    tile: { flexGrow: 1, justifyContent: 'center' },
})
