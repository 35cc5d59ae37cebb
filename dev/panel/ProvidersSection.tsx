import type { ReactNode } from 'react'
import { useStore, type StoreApi } from 'zustand'
import { Section } from '../../src/components/Section'
import type { FakeProviderState } from '../fakes/fakeProviders'
import { ChoiceField } from './ChoiceField'
import type { SectionProps } from './sectionProps'

type ProviderBehavior = Pick<FakeProviderState, 'latencyMs' | 'errorCode'>

const PROVIDER_BEHAVIORS: Record<string, ProviderBehavior> = {
    Works: { latencyMs: 0, errorCode: null },
    'Takes 2 s': { latencyMs: 2000, errorCode: null },
    'Takes 60 s': { latencyMs: 60_000, errorCode: null },
    Fails: { latencyMs: 0, errorCode: 'failed' },
    'Bad token': { latencyMs: 0, errorCode: 'unauthorized' },
    'Rate limited': { latencyMs: 0, errorCode: 'rate_limited' },
}

interface ProviderFieldProps {
    readonly label: string
    readonly stateStore: StoreApi<FakeProviderState>
}

function ProviderField({ label, stateStore }: ProviderFieldProps): ReactNode {
    const state = useStore(stateStore)
    const currentBehavior = Object.values(PROVIDER_BEHAVIORS).find(
        ({ latencyMs, errorCode }) =>
            latencyMs === state.latencyMs && errorCode === state.errorCode,
    )

    return (
        <ChoiceField
            label={label}
            options={PROVIDER_BEHAVIORS}
            value={currentBehavior ?? state}
            onChange={(behavior) => {
                stateStore.setState(behavior)
            }}
        />
    )
}

export function ProvidersSection({ controls }: SectionProps): ReactNode {
    const { network, providers, map, address, weather, billing } =
        controls.simulator
    const networkState = useStore(network.stateStore)
    const providerState = useStore(providers.stateStore)
    const billingState = useStore(billing.stateStore)

    return (
        <Section title="Network and providers" isPadded>
            <ChoiceField
                label="Network"
                options={{ Online: true, Offline: false }}
                value={networkState.isOnline}
                onChange={(isOnline) => {
                    network.stateStore.setState({ isOnline })
                }}
            />
            <ChoiceField
                label="Providers (reloads the app)"
                options={{ All: 'all', 'Map only': 'map_only', None: 'none' }}
                value={providerState.configured}
                onChange={(configured) => {
                    providers.stateStore.setState({ configured })
                    void controls.dependencies.layoutDirectionManager.reloadApp()
                }}
            />
            <ProviderField label="Map" stateStore={map.stateStore} />
            <ProviderField label="Address" stateStore={address.stateStore} />
            <ProviderField label="Weather" stateStore={weather.stateStore} />
            <ChoiceField
                label="Purchase"
                options={{
                    Purchased: 'purchased',
                    Cancelled: 'cancelled',
                    Failed: 'failed',
                }}
                value={billingState.purchaseResult}
                onChange={(purchaseResult) => {
                    billing.stateStore.setState({ purchaseResult })
                }}
            />
            <ChoiceField
                label="Restore purchase"
                options={{
                    Restored: 'restored',
                    'Not purchased': 'not_purchased',
                    Failed: 'failed',
                }}
                value={billingState.restoreResult}
                onChange={(restoreResult) => {
                    billing.stateStore.setState({ restoreResult })
                }}
            />
        </Section>
    )
}
