import * as v from 'valibot'
import {
    CalendarDateSchema,
    IdSchema,
    TimestampSchema,
} from './schemaPrimitives'

const PhotoIdsSchema = v.array(v.string())

const ReportFilterSchema = v.variant('type', [
    v.object({ type: v.picklist(['today', 'last1', 'last7', 'last30']) }),
    v.object({
        type: v.literal('range'),
        from: CalendarDateSchema,
        to: CalendarDateSchema,
    }),
    v.object({ type: v.literal('manual'), photoIds: PhotoIdsSchema }),
])

export type ReportFilter = v.InferOutput<typeof ReportFilterSchema>

export const BLOCKS_PER_PAGE_OPTIONS = [1, 2, 4] as const
export const PAPER_SIZES = ['a4', 'letter'] as const

const ReportOptionsSchema = v.object({
    title: v.string(),
    projectName: v.string(),
    summary: v.string(),
    blocksPerPage: v.picklist(BLOCKS_PER_PAGE_OPTIONS),
    paperSize: v.picklist(PAPER_SIZES),
    showSignatureLine: v.boolean(),
})

/** The text and page layout of a PDF. */
export type ReportOptions = v.InferOutput<typeof ReportOptionsSchema>
export type PaperSize = ReportOptions['paperSize']

const ReportDraftSchema = v.object({
    ...ReportOptionsSchema.entries,
    /** Also the name of the directory that holds the PDFs. */
    id: IdSchema,
    filter: ReportFilterSchema,
    /** Restricts `filter` to one project, unless it is manual. */
    projectFilter: v.nullable(v.string()),
    /** Imports appear regardless of `filter`. */
    importedPhotoIds: PhotoIdsSchema,
    /** Photos whose date was assigned in this draft. They appear until the filter changes. */
    pinnedPhotoIds: v.optional(PhotoIdsSchema, []),
    excludedPhotoIds: PhotoIdsSchema,
})

export type ReportDraft = v.InferOutput<typeof ReportDraftSchema>

export const ReportDraftStateSchema = v.object({
    draft: v.nullish(ReportDraftSchema, null),
    /** True if the user changed `draft` after it was opened or last exported. */
    hasChanges: v.optional(v.boolean(), false),
    /** Still true at start-up if Android destroyed the activity while photos were being picked for `draft`. */
    isPickerOpen: v.optional(v.boolean(), false),
})

export type ReportDraftState = v.InferOutput<typeof ReportDraftStateSchema>

export const ReportSchema = v.object({
    ...ReportDraftSchema.entries,
    createdAt: TimestampSchema,
    /** The photos that the filter resolved to at export. */
    photoIds: PhotoIdsSchema,
    /** One path per volume; empty for an archived draft. */
    pdfPaths: v.array(v.string()),
})

export type Report = v.InferOutput<typeof ReportSchema>

export function isExported(report: Report): boolean {
    return report.pdfPaths.length > 0
}

/** The PDF of a report that has exactly one volume, otherwise `null`. */
export function getSinglePdfPath({ pdfPaths }: Report): string | null {
    return pdfPaths.length === 1 ? (pdfPaths[0] ?? null) : null
}

/** An exported report reopens with the photos of its PDF, because a filter such as Today resolves differently later. */
export function convertToDraft(report: Report): ReportDraft {
    const draft = v.parse(ReportDraftSchema, report)
    return isExported(report)
        ? { ...draft, filter: { type: 'manual', photoIds: report.photoIds } }
        : draft
}
