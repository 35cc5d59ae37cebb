import {
    createColumn,
    createRow,
    createText,
    type Box,
    type TextStyle,
} from './boxes'
import { createCoverHeader } from './coverHeader'
import type { ReportContext, ReportPage, Volume } from './pageLayout'
import { createPositionPlot } from './positionPlot'
import { getLineHeight, normalizeLineBreaks, wrapText } from './textMetrics'

const SECTION_GAP = 20
const TITLE_GAP = 6
const SIGNATURE_GAP = 40
const SIGNATURE_SPACE_HEIGHT = 36
const PLOT_HEIGHTS = [340, 290, 250, 200]
const MIN_SUMMARY_LINE_COUNT = 3
const SUMMARY_STYLE: TextStyle = {
    fontSize: 11,
    className: 'summary',
    isMultiline: true,
}

/** The boxes of each page. The header precedes those of the first page. */
interface CoverFlow {
    readonly pages: readonly (readonly Box[])[]
    readonly getRemainingHeight: () => number
    /** Starts a new page if `box` does not fit on the current one. */
    readonly appendBox: (box: Box) => void
}

function createCoverFlow(pageHeight: number, headerHeight: number): CoverFlow {
    const pages: Box[][] = [[]]
    let remainingHeight = pageHeight - headerHeight - SECTION_GAP
    return {
        pages,
        getRemainingHeight: () => remainingHeight,
        appendBox: (box) => {
            if (box.height > remainingHeight) {
                pages.push([])
                remainingHeight = pageHeight
            }
            pages.at(-1)?.push(box)
            remainingHeight -= box.height + SECTION_GAP
        },
    }
}

function createSection(title: string, width: number, content: Box | null): Box {
    return createColumn(
        [createText(title, width, { fontSize: 12, isBold: true }), content],
        { gap: TITLE_GAP },
    )
}

function appendSummary(
    { options, layout, t }: ReportContext,
    flow: CoverFlow,
): void {
    const width = layout.contentWidth
    const summary = normalizeLineBreaks(options.summary)
    const lines = wrapText(summary, width, SUMMARY_STYLE)
    const lineHeight = getLineHeight(summary, SUMMARY_STYLE)
    const title = t('pdf.summary')
    const titleHeight = createSection(title, width, null).height + TITLE_GAP
    const countFittingLines = (height: number): number =>
        Math.floor((height - titleHeight) / lineHeight)

    while (lines.length > 0) {
        const lineCount = countFittingLines(flow.getRemainingHeight())
        const needsNewPage =
            lineCount < Math.min(MIN_SUMMARY_LINE_COUNT, lines.length)
        const pageLines = lines.splice(
            0,
            needsNewPage ? countFittingLines(layout.contentHeight) : lineCount,
        )
        const text = createText(pageLines.join(''), width, SUMMARY_STYLE)
        flow.appendBox({
            html: createSection(title, width, text).html,
            height: titleHeight + pageLines.length * lineHeight,
        })
    }
}

function createSignatures({ layout, t }: ReportContext): Box {
    const width = (layout.contentWidth - SIGNATURE_GAP) / 2
    const lines = [t('pdf.signature'), t('pdf.signatureDate')].map((label) =>
        createColumn(
            [createText(label, width, { fontSize: 9.5, className: 'muted' })],
            { className: 'signature', width, paddingY: 5 },
        ),
    )
    return createRow(lines, {
        className: 'signatures spread',
        paddingY: SIGNATURE_SPACE_HEIGHT,
    })
}

/** The tallest plot within `maxHeight`. If none fits, the tallest one, for the next page. */
function createPlotSection(
    context: ReportContext,
    volume: Volume,
    maxHeight: number,
): Box | null {
    const { layout, t } = context
    const sections = PLOT_HEIGHTS.map((height) =>
        createPositionPlot(context, volume.photos, height),
    )
        .filter((plot) => plot !== null)
        .map((plot) =>
            createSection(t('pdf.positions'), layout.contentWidth, plot),
        )
    return (
        sections.find(({ height }) => height <= maxHeight) ??
        sections[0] ??
        null
    )
}

/** The cover, followed by further pages if the summary needs them. Only the first volume has the summary. */
export function paginateCover(
    context: ReportContext,
    volume: Volume,
): ReportPage[] {
    const flow = createCoverFlow(
        context.layout.contentHeight,
        createCoverHeader(context, volume).height,
    )
    if (volume.volumeNumber === 1) {
        appendSummary(context, flow)
    }
    const signatures = context.options.showSignatureLine
        ? createSignatures(context)
        : null
    const plot = createPlotSection(
        context,
        volume,
        flow.getRemainingHeight() -
            (signatures ? signatures.height + SECTION_GAP : 0),
    )
    if (plot ?? signatures) {
        flow.appendBox(
            createColumn([plot, signatures], {
                className: 'grow',
                gap: SECTION_GAP,
            }),
        )
    }

    const { logoPath } = volume.company
    return flow.pages.map((boxes, pageIndex) => ({
        imagePaths: pageIndex === 0 && logoPath ? [logoPath] : [],
        buildHtml: (imageUris) => {
            const header =
                pageIndex === 0
                    ? createCoverHeader(
                          context,
                          volume,
                          imageUris.get(logoPath ?? ''),
                      )
                    : null
            return createColumn([header, ...boxes], {
                className: 'grow',
                gap: SECTION_GAP,
            }).html
        },
    }))
}
