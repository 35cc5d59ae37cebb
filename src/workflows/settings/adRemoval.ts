import type { PurchaseResult, RestoreResult } from '../../services/billing'
import type { Dependencies } from '../dependencies'

export type BillingResult = PurchaseResult | RestoreResult

/** Runs a purchase or a restore and stores the entitlement if it succeeds. */
export async function acquireAdRemovalEntitlement(
    { installationStore }: Dependencies,
    runTransaction: () => Promise<BillingResult>,
): Promise<BillingResult> {
    const result = await runTransaction()
    if (result === 'purchased' || result === 'restored') {
        await installationStore.updateState({ hasAdRemovalEntitlement: true })
    }
    return result
}
