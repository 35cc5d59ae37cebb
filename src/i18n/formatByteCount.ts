import type { TFunction } from 'i18next'

/** Decimal units, as in the storage settings of Android and iOS. */
export function formatByteCount(byteCount: number, t: TFunction): string {
    if (byteCount >= 1e9) {
        return t('common.gigabytes', { size: Math.round(byteCount / 1e8) / 10 })
    }
    if (byteCount >= 1e6) {
        return t('common.megabytes', { size: Math.round(byteCount / 1e5) / 10 })
    }
    return t('common.kilobytes', { size: Math.ceil(byteCount / 1e3) })
}
