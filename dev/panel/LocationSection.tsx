import type { ReactNode } from 'react'
import { useStore } from 'zustand'
import { Section } from '../../src/components/Section'
import { ChoiceField } from './ChoiceField'
import { FieldRow, NumberField } from './NumberField'
import type { SectionProps } from './sectionProps'

export function LocationSection({ controls }: SectionProps): ReactNode {
    const locationStore = controls.simulator.location.stateStore
    const compassStore = controls.simulator.compass.stateStore
    const location = useStore(locationStore)
    const compass = useStore(compassStore)

    return (
        <Section
            title="Position"
            footnote="Leave altitude or bearing empty for no reading."
            isPadded
        >
            <FieldRow>
                <NumberField
                    label="Latitude"
                    initialValue={location.lat}
                    range={[-90, 90]}
                    onChange={(lat) => {
                        locationStore.setState({ lat })
                    }}
                />
                <NumberField
                    label="Longitude"
                    initialValue={location.lon}
                    range={[-180, 180]}
                    onChange={(lon) => {
                        locationStore.setState({ lon })
                    }}
                />
            </FieldRow>
            <FieldRow>
                <NumberField
                    label="Accuracy (m)"
                    initialValue={location.accuracyM}
                    range={[0, 5000]}
                    onChange={(accuracyM) => {
                        locationStore.setState({ accuracyM })
                    }}
                />
                <NumberField
                    label="Altitude (m)"
                    initialValue={location.altitudeM}
                    range={[-500, 9000]}
                    onChange={(altitudeM) => {
                        locationStore.setState({ altitudeM })
                    }}
                    onClear={() => {
                        locationStore.setState({ altitudeM: null })
                    }}
                />
            </FieldRow>
            <FieldRow>
                <NumberField
                    label="Bearing (°)"
                    initialValue={compass.bearingDegrees}
                    range={[0, 360]}
                    onChange={(bearingDegrees) => {
                        compassStore.setState({ bearingDegrees })
                    }}
                    onClear={() => {
                        compassStore.setState({ bearingDegrees: null })
                    }}
                />
            </FieldRow>
            <ChoiceField
                label="Altitude datum"
                options={{
                    'MSL, as on iOS': 'msl',
                    'HAE, as on Android': 'hae',
                }}
                value={location.altitudeDatum}
                onChange={(altitudeDatum) => {
                    locationStore.setState({ altitudeDatum })
                }}
            />
            <ChoiceField
                label="GPS signal"
                options={{ Present: true, Lost: false }}
                value={location.hasSignal}
                onChange={(hasSignal) => {
                    locationStore.setState({ hasSignal })
                }}
            />
            <ChoiceField
                label="Location services"
                options={{
                    Precise: 'precise',
                    Approximate: 'approximate',
                    Off: 'services_off',
                }}
                value={location.availability}
                onChange={(availability) => {
                    locationStore.setState({ availability })
                }}
            />
            <ChoiceField
                label="Position comes from"
                options={{ GPS: false, 'A mock location app': true }}
                value={location.isMocked}
                onChange={(isMocked) => {
                    locationStore.setState({ isMocked })
                }}
            />
        </Section>
    )
}
