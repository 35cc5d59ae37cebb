export type PurchaseResult = 'purchased' | 'cancelled' | 'failed'
export type RestoreResult = 'restored' | 'not_purchased' | 'failed'

export interface Billing {
    readonly purchaseRemoveAds: () => Promise<PurchaseResult>
    readonly restore: () => Promise<RestoreResult>
}
