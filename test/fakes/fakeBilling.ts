import { createStore } from 'zustand/vanilla'
import type { Controllable } from '../../dev/fakes/watchState'
import type {
    Billing,
    PurchaseResult,
    RestoreResult,
} from '../../src/services/billing'

export interface FakeBillingState {
    readonly purchaseResult: PurchaseResult
    readonly restoreResult: RestoreResult
}

export function createFakeBilling(): Billing & Controllable<FakeBillingState> {
    const stateStore = createStore<FakeBillingState>(() => ({
        purchaseResult: 'purchased',
        restoreResult: 'not_purchased',
    }))

    return {
        stateStore,
        purchaseRemoveAds: () =>
            Promise.resolve(stateStore.getState().purchaseResult),
        restore: () => Promise.resolve(stateStore.getState().restoreResult),
    }
}
