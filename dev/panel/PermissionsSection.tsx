import type { ReactNode } from 'react'
import { useStore } from 'zustand'
import { Section } from '../../src/components/Section'
import {
    PERMISSION_NAMES,
    type PermissionName,
} from '../../src/domain/permissions'
import { ChoiceField } from './ChoiceField'
import type { SectionProps } from './sectionProps'

const PERMISSION_LABELS: Record<PermissionName, string> = {
    camera: 'Camera permission',
    location: 'Location permission',
    notifications: 'Notification permission',
    mediaLibrary: 'Phone gallery permission',
}

const PROMPT_RESULTS = {
    Granted: 'granted',
    Denied: 'denied',
    Blocked: 'blocked',
} as const

export function PermissionsSection({ controls }: SectionProps): ReactNode {
    const { stateStore } = controls.simulator.permissions
    const state = useStore(stateStore)

    return (
        <Section title="Permissions" isPadded>
            {PERMISSION_NAMES.map((name) => (
                <ChoiceField
                    key={name}
                    label={PERMISSION_LABELS[name]}
                    options={{ Ask: 'undetermined', ...PROMPT_RESULTS }}
                    value={state[name]}
                    onChange={(status) => {
                        stateStore.setState({ [name]: status })
                    }}
                />
            ))}
            <ChoiceField
                label="Answer to a system prompt"
                options={PROMPT_RESULTS}
                value={state.promptResult}
                onChange={(promptResult) => {
                    stateStore.setState({ promptResult })
                }}
            />
        </Section>
    )
}
