import type { TFunction } from 'i18next'
import type { SyncFailure } from '../domain/photo'

export function formatSyncFailure(
    failure: SyncFailure | null,
    t: TFunction,
): string {
    if (failure === null || failure.step === 'render') {
        return t('syncScan.renderFailure')
    }
    return t(`syncScan.${failure.step}Failure.${failure.cause}`)
}
