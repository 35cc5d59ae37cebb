import { MS_PER_DAY } from './dateTime'
import type { Photo } from './photo'

const RETENTION_DAYS = 30

/** Whole days, rounded up, until a deleted photo is purged. 0 once it has expired. */
export function getDaysRemaining(
    { deletedAt }: Pick<Photo, 'deletedAt'>,
    nowMs: number,
): number {
    const elapsedMs = deletedAt === null ? 0 : nowMs - Date.parse(deletedAt)
    const elapsedDays = Math.floor(Math.max(0, elapsedMs) / MS_PER_DAY)
    return Math.max(0, RETENTION_DAYS - elapsedDays)
}
