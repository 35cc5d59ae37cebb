import type { ReportDraft } from '../../domain/report'
import type { Dependencies } from '../dependencies'

export function getActiveDraft({
    reportDraftStore,
}: Dependencies): ReportDraft {
    const { draft } = reportDraftStore.getState()
    if (!draft) {
        throw new Error('draft is null: call startReportDraft first')
    }
    return draft
}

export async function updateReportDraft(
    dependencies: Dependencies,
    changes: Partial<ReportDraft>,
): Promise<void> {
    await dependencies.reportDraftStore.updateState({
        draft: { ...getActiveDraft(dependencies), ...changes },
        hasChanges: true,
    })
}

export async function addDraftPhotoIds(
    dependencies: Dependencies,
    listName: 'importedPhotoIds' | 'pinnedPhotoIds' | 'excludedPhotoIds',
    photoIds: readonly string[],
): Promise<void> {
    const currentIds = getActiveDraft(dependencies)[listName]
    await updateReportDraft(dependencies, {
        [listName]: [...new Set([...currentIds, ...photoIds])],
    })
}

/**
 * Regroups photos of the active draft. They stay in it even if the new date is outside its filter.
 * @param assignedDate `YYYY-MM-DD`, or `null` to clear the assignment.
 */
export async function assignPhotoDate(
    dependencies: Dependencies,
    photoIds: readonly string[],
    assignedDate: string | null,
): Promise<void> {
    await addDraftPhotoIds(dependencies, 'pinnedPhotoIds', photoIds)
    await dependencies.photoStore.updatePhotos(photoIds, (photo) => ({
        ...photo,
        assignedDate,
    }))
}

export async function discardReportDraft({
    reportDraftStore,
}: Dependencies): Promise<void> {
    await reportDraftStore.updateState({
        draft: null,
        hasChanges: false,
        isPickerOpen: false,
    })
}
