import { useState, useTransition, type ReactNode } from 'react'
import { useStore } from 'zustand'
import { ActionButton } from '../../src/components/ActionButton'
import { Section } from '../../src/components/Section'
import { ChoiceField } from './ChoiceField'
import { FieldRow, NumberField } from './NumberField'
import type { SectionProps } from './sectionProps'

const MAX_SAMPLE_COUNT = 200_000

export function StorageSection({ controls }: SectionProps): ReactNode {
    const { stateStore } = controls.simulator.storage
    const { logError } = controls.dependencies.logger
    const storage = useStore(stateStore)
    const [photoCount, setPhotoCount] = useState(12)
    const [isLoading, startLoading] = useTransition()

    return (
        <Section title="Library and storage" isPadded>
            <FieldRow>
                <NumberField
                    label="Sample photos"
                    initialValue={photoCount}
                    range={[1, MAX_SAMPLE_COUNT]}
                    onChange={(value) => {
                        setPhotoCount(Math.round(value))
                    }}
                />
            </FieldRow>
            <ActionButton
                mode="tonal"
                icon="image-multiple-outline"
                label="Load sample library"
                isBusy={isLoading}
                onPress={() => {
                    startLoading(() =>
                        controls
                            .loadSampleLibrary({ photoCount })
                            .catch(logError),
                    )
                }}
            />
            <ChoiceField
                label="Free storage"
                options={{ '24 GB': 24_000, '300 MB': 300, '20 MB': 20 }}
                value={storage.availableMegabytes}
                onChange={(availableMegabytes) => {
                    stateStore.setState({ availableMegabytes })
                }}
            />
            <ChoiceField
                label="Saving"
                options={{ Works: false, Fails: true }}
                value={storage.isWriteFailing}
                onChange={(isWriteFailing) => {
                    stateStore.setState({ isWriteFailing })
                }}
            />
            <ActionButton
                mode="outlined"
                icon="delete-outline"
                label="Reset to a fresh install"
                onPress={() => {
                    controls.eraseData().catch(logError)
                }}
            />
        </Section>
    )
}
