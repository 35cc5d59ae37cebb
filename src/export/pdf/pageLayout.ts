import type { Company } from '../../domain/company'
import type { PaperSize, ReportOptions } from '../../domain/report'
import type { ExportPhoto } from '../exportPhoto'
import type { ExportLocale } from '../photoCaption'

export const PAGE_MARGIN = 40
/** From the end of the content to the bottom edge of the paper. */
export const FOOTER_HEIGHT = 54

const PAPER_DIMENSIONS = {
    a4: { width: 595, height: 842 },
    letter: { width: 612, height: 792 },
}

/** In points. */
export interface PageLayout {
    readonly width: number
    readonly height: number
    readonly contentWidth: number
    readonly contentHeight: number
}

export interface ReportContext extends ExportLocale {
    readonly options: ReportOptions
    readonly layout: PageLayout
}

/** One PDF file of a report. */
export interface Volume {
    /** Counts from 1. */
    readonly volumeNumber: number
    readonly volumeCount: number
    readonly photos: readonly ExportPhoto[]
    /** The photos of all volumes. */
    readonly reportPhotos: readonly ExportPhoto[]
    readonly company: Company
    /** `YYYY-MM-DD` */
    readonly createdDate: string
}

/** A paginated page whose images are not loaded yet. */
export interface ReportPage {
    readonly imagePaths: readonly string[]
    readonly buildHtml: (imageUris: ImageUris) => string
}

/** Data URIs by `FileSystem` path. */
export type ImageUris = ReadonlyMap<string, string>

export function getPageLayout(paperSize: PaperSize): PageLayout {
    const { width, height } = PAPER_DIMENSIONS[paperSize]
    return {
        width,
        height,
        contentWidth: width - 2 * PAGE_MARGIN,
        contentHeight: height - PAGE_MARGIN - FOOTER_HEIGHT,
    }
}
