import type { Photo } from './photo'

/** Adds all of `photos` to `selectedIds`, or removes them if all are already selected. */
export function togglePhotoIds(
    selectedIds: ReadonlySet<string> | null,
    photos: readonly Photo[],
): Set<string> {
    const nextIds = new Set(selectedIds)
    const areAllSelected = photos.every(({ id }) => nextIds.has(id))
    for (const { id } of photos) {
        if (areAllSelected) {
            nextIds.delete(id)
        } else {
            nextIds.add(id)
        }
    }
    return nextIds
}
