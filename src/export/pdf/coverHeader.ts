import type { Company } from '../../domain/company'
import { formatDate } from '../../domain/dateTime'
import {
    createColumn,
    createRow,
    createText,
    type Box,
    type TextStyle,
} from './boxes'
import type { ReportContext, Volume } from './pageLayout'
import { formatNumberRanges } from './plotMarkers'
import { wrapText } from './textMetrics'

const LOGO_HEIGHT = 48
const COMPANY_WIDTH = 340
const MAX_NAME_LINE_COUNT = 3
const NAME_SCALES = [1, 0.8]
const MIN_NAME_SCALE = 0.63
const STATISTIC_GAP = 10
const STATISTIC_PADDING = 14

function listDates({ reportPhotos }: Volume): string[] {
    const dates = new Set(reportPhotos.map(({ date }) => date))
    return [...dates].filter((date) => date !== null)
}

/** Reduces the font size of a title or name that would exceed `MAX_NAME_LINE_COUNT` lines. */
function createName(text: string, width: number, style: TextStyle): Box | null {
    const scaleStyle = (scale: number): TextStyle => ({
        ...style,
        fontSize: style.fontSize * scale,
    })
    const fittingScale = NAME_SCALES.find(
        (scale) =>
            wrapText(text, width, scaleStyle(scale)).length <=
            MAX_NAME_LINE_COUNT,
    )
    return createText(text, width, scaleStyle(fittingScale ?? MIN_NAME_SCALE))
}

function createLetterhead(
    { t }: ReportContext,
    { companyName, authorName }: Company,
    logoUri: string | undefined,
): Box {
    const logo = {
        html: logoUri
            ? `<img class="logo" style="max-height:${LOGO_HEIGHT}pt" src="${logoUri}">`
            : `<div style="height:${LOGO_HEIGHT}pt"></div>`,
        height: LOGO_HEIGHT,
    }
    const author =
        authorName.trim() && t('pdf.preparedBy', { name: authorName })
    const names = createColumn(
        [
            createName(companyName, COMPANY_WIDTH, {
                fontSize: 12,
                isBold: true,
            }),
            createName(author, COMPANY_WIDTH, { fontSize: 10 }),
        ],
        { className: 'end', width: COMPANY_WIDTH, gap: 2 },
    )
    return createRow([logo, names], { className: 'centered spread' })
}

function createTitle(context: ReportContext, volume: Volume): Box {
    const { options, language, t } = context
    const width = context.layout.contentWidth
    const dateRange = listDates(volume)
        .filter((_, index, dates) => index === 0 || index === dates.length - 1)
        .map((date) => formatDate(date, language, 'long'))
        .join(' – ')
    const volumeLabel = t('pdf.volume', {
        volume: volume.volumeNumber,
        total: volume.volumeCount,
        range: formatNumberRanges(volume.photos.map(({ number }) => number)),
    })
    const accentStyle = { fontSize: 13, isBold: true, className: 'accent' }

    return createColumn(
        [
            createName(options.projectName, width, accentStyle),
            createName(options.title, width, { fontSize: 30, isBold: true }),
            createText(dateRange, width, { fontSize: 13, className: 'muted' }),
            volume.volumeCount > 1
                ? createText(volumeLabel, width, accentStyle)
                : null,
        ],
        { gap: 4 },
    )
}

function createStatistics(
    { layout, language, t }: ReportContext,
    volume: Volume,
): Box {
    const dayCount = listDates(volume).length
    const statistics = [
        { label: t('pdf.photos'), value: String(volume.reportPhotos.length) },
        ...(dayCount > 0
            ? [{ label: t('pdf.days'), value: String(dayCount) }]
            : []),
        {
            label: t('pdf.created'),
            value: formatDate(volume.createdDate, language, 'medium'),
        },
    ]
    const width =
        (layout.contentWidth + STATISTIC_GAP) / statistics.length -
        STATISTIC_GAP
    const textWidth = width - 2 * STATISTIC_PADDING
    const cards = statistics.map(({ label, value }) =>
        createColumn(
            [
                createText(label, textWidth, {
                    fontSize: 9.5,
                    className: 'muted',
                }),
                createText(value, textWidth, { fontSize: 17, isBold: true }),
            ],
            {
                className: 'statistic',
                width,
                gap: 3,
                paddingX: STATISTIC_PADDING,
                paddingY: 11,
            },
        ),
    )
    return createRow(cards, { className: 'stretched spread' })
}

/** Letterhead, title and counts. The height does not depend on `logoUri`. */
export function createCoverHeader(
    context: ReportContext,
    volume: Volume,
    logoUri?: string,
): Box {
    const overview = createColumn(
        [createTitle(context, volume), createStatistics(context, volume)],
        { gap: 22 },
    )
    return createColumn(
        [createLetterhead(context, volume.company, logoUri), overview],
        { gap: 44 },
    )
}
