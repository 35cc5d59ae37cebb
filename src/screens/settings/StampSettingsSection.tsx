import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'
import { ListRow } from '../../components/ListRow'
import { MonospaceText } from '../../components/MonospaceText'
import { Section } from '../../components/Section'
import { SegmentedControl } from '../../components/SegmentedControl'
import { SwitchRow } from '../../components/SwitchRow'
import { useDependencies } from '../../context/DependenciesContext'
import {
    useSettings,
    useSettingsUpdater,
    useStampSettings,
} from '../../context/useSettings'
import { formatCoordinates } from '../../domain/coordinates'
import {
    ALTITUDE_MODES,
    COORDINATE_FORMATS,
    UNIT_SYSTEMS,
} from '../../domain/stampSettings'
import { joinParts } from '../../domain/text'
import { formatAccuracy, formatAltitude } from '../../domain/valueFormats'
import { ChoiceRow } from './ChoiceRow'

/** Illustrates the formats. The coordinates are replaced by the latest fix when there is one. */
const EXAMPLE_LOCATION = {
    lat: 51.5007,
    lon: -0.1246,
    accuracyM: 4,
    altitudeMsl: 12,
    altitudeHae: 58,
}

export function StampSettingsSection(): ReactNode {
    const { t } = useTranslation()
    const { dynamicNoteOn } = useSettings()
    const { coordFormat, altitudeMode, units } = useStampSettings()
    const updateSettings = useSettingsUpdater()
    const fix = useStore(
        useDependencies().liveReadingsStore,
        (readings) => readings.fix,
    )

    return (
        <Section title={t('settings.stampSection')}>
            <ListRow
                icon="crosshairs-gps"
                title={t('settings.coordinateFormat')}
                description={
                    <MonospaceText>
                        {formatCoordinates(
                            fix ?? EXAMPLE_LOCATION,
                            coordFormat,
                        )}
                    </MonospaceText>
                }
            />
            <View style={styles.formats}>
                <SegmentedControl
                    accessibilityLabel={t('settings.coordinateFormat')}
                    values={COORDINATE_FORMATS}
                    selectedValue={coordFormat}
                    getLabel={(format) =>
                        format === 'decimal'
                            ? t('settings.decimal')
                            : format.toUpperCase()
                    }
                    onSelect={(format) => {
                        updateSettings({ coordFormat: format })
                    }}
                />
            </View>
            <ChoiceRow
                icon="image-filter-hdr"
                title={t('fields.altitude')}
                selectedValue={altitudeMode}
                choices={ALTITUDE_MODES.map((mode) => ({
                    value: mode,
                    title: t(`settings.altitudeModes.${mode}`),
                    description: formatAltitude(
                        EXAMPLE_LOCATION,
                        { altitudeMode: mode, units },
                        t,
                    ),
                }))}
                onSelect={(mode) => {
                    updateSettings(
                        mode === 'off'
                            ? { altitudeMode: mode }
                            : {
                                  altitudeMode: mode,
                                  preferredAltitudeDatum: mode,
                              },
                    )
                }}
            />
            <ChoiceRow
                icon="ruler"
                title={t('settings.units')}
                selectedValue={units}
                choices={UNIT_SYSTEMS.map((unitSystem) => ({
                    value: unitSystem,
                    title: t(`settings.unitSystems.${unitSystem}`),
                    description: joinParts([
                        formatAccuracy(
                            EXAMPLE_LOCATION.accuracyM,
                            unitSystem,
                            t,
                        ),
                        formatAltitude(
                            EXAMPLE_LOCATION,
                            { altitudeMode, units: unitSystem },
                            t,
                        ),
                    ]),
                }))}
                onSelect={(unitSystem) => {
                    updateSettings({ units: unitSystem })
                }}
            />
            <SwitchRow
                icon="note-plus-outline"
                title={t('settings.askForNote')}
                value={dynamicNoteOn}
                onValueChange={(isOn) => {
                    updateSettings({ dynamicNoteOn: isOn })
                }}
            />
        </Section>
    )
}

const styles = StyleSheet.create({
    formats: { paddingHorizontal: 16, paddingBottom: 4 },
})
