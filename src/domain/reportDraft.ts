import {
    MAX_NAME_GRAPHEMES,
    MAX_REPORT_PHOTO_COUNT,
    MAX_SUMMARY_GRAPHEMES,
} from './limits'
import type { Photo } from './photo'
import type { ReportDraft } from './report'
import { hasInvalidRange, type ReportCriteria } from './reportFilter'
import { exceedsGraphemeLimit } from './text'

export type DraftError =
    | 'invalidRange'
    | 'tooManyPhotos'
    | 'missingTitle'
    | 'titleTooLong'
    | 'projectNameTooLong'
    | 'summaryTooLong'
    | 'noPhotos'

/** The reasons why `draft` cannot be exported; empty if it can. */
export function findDraftErrors(
    draft: ReportDraft,
    photoCount: number,
): DraftError[] {
    const errors: (DraftError | false)[] = [
        hasInvalidRange(draft.filter) && 'invalidRange',
        photoCount > MAX_REPORT_PHOTO_COUNT && 'tooManyPhotos',
        draft.title.trim() === '' && 'missingTitle',
        exceedsGraphemeLimit(draft.title, MAX_NAME_GRAPHEMES) && 'titleTooLong',
        exceedsGraphemeLimit(draft.projectName, MAX_NAME_GRAPHEMES) &&
            'projectNameTooLong',
        exceedsGraphemeLimit(draft.summary, MAX_SUMMARY_GRAPHEMES) &&
            'summaryTooLong',
        photoCount === 0 && !hasInvalidRange(draft.filter) && 'noPhotos',
    ]
    return errors.filter((error) => error !== false)
}

/** The changes that restrict a draft to `projectFilter`. The project field follows unless the user typed in it. */
export function applyProjectFilter(
    draft: ReportDraft,
    projectFilter: string | null,
): Partial<ReportDraft> {
    const isFieldUnedited = draft.projectName === (draft.projectFilter ?? '')
    return {
        projectFilter,
        projectName: isFieldUnedited
            ? (projectFilter ?? '')
            : draft.projectName,
        pinnedPhotoIds: [],
    }
}

/** The first assigned or capture date of `photos`, or `null` if none has either. */
export function suggestAssignedDate(photos: readonly Photo[]): string | null {
    const datedPhoto = photos.find(
        (photo) =>
            photo.assignedDate !== null || photo.captureTimeKind !== 'unknown',
    )
    return datedPhoto ? (datedPhoto.assignedDate ?? datedPhoto.localDate) : null
}

/** The changes after which a draft lists exactly `selectedIds`. */
export function applyManualSelection(
    criteria: ReportCriteria,
    selectedIds: ReadonlySet<string>,
): Partial<ReportCriteria> {
    return {
        filter: { type: 'manual', photoIds: [...selectedIds] },
        importedPhotoIds: criteria.importedPhotoIds.filter((id) =>
            selectedIds.has(id),
        ),
        pinnedPhotoIds: [],
        excludedPhotoIds: [],
    }
}
