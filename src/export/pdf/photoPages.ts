import { formatDate } from '../../domain/dateTime'
import { partitionItems } from '../../domain/partitionItems'
import { createRow, createText } from './boxes'
import type { ReportContext, ReportPage, Volume } from './pageLayout'
import { buildBlockHtml, fitPhotoBlock, type PhotoBlock } from './photoBlock'

const ROW_GAP = 12
const HEADING_HEIGHT = 32

/** One `half` or `full` block, or up to two `quarter` blocks of one date. */
type BlockRow = [PhotoBlock, ...PhotoBlock[]]

function arrangeRows(blocks: readonly PhotoBlock[]): BlockRow[] {
    const rows: BlockRow[] = []
    for (const block of blocks) {
        const row = rows.at(-1)
        if (
            row?.length === 1 &&
            row[0].date === block.date &&
            row[0].size === 'quarter' &&
            block.size === 'quarter'
        ) {
            row.push(block)
        } else {
            rows.push([block])
        }
    }
    return rows
}

function buildHeadingHtml(
    { layout, language, t }: ReportContext,
    { reportPhotos }: Volume,
    { date, number }: PhotoBlock,
): string {
    const datePhotos = reportPhotos.filter((photo) => photo.date === date)
    const dateText =
        date === null
            ? t('common.undated')
            : formatDate(date, language, 'longWithWeekday')
    const title =
        datePhotos[0]?.number === number
            ? dateText
            : t('pdf.continued', { date: dateText })
    const count = t('common.photoCount', { count: datePhotos.length })
    return createRow(
        [
            createText(title, layout.contentWidth, {
                fontSize: 11.5,
                isBold: true,
            }),
            createText(count, layout.contentWidth, { fontSize: 9.5 }),
        ],
        {
            className: 'heading centered spread',
            gap: 12,
            paddingX: 12,
            paddingY: 7,
        },
    ).html
}

/** Each page starts with a date heading, and a new date within a page gets another. */
export function paginatePhotos(
    context: ReportContext,
    volume: Volume,
): ReportPage[] {
    const full = context.layout.contentHeight - HEADING_HEIGHT - ROW_GAP
    const half = (full - HEADING_HEIGHT - 2 * ROW_GAP) / 2
    const blocks = volume.photos.map((photo) =>
        fitPhotoBlock(context, photo, { full, half, quarter: half }),
    )
    const pages = partitionItems(arrangeRows(blocks), {
        maxSize: 2,
        getSize: ([block]) => (block.size === 'full' ? 2 : 1),
    })

    return pages.map((rows) => ({
        imagePaths: rows.flat().flatMap(({ imagePath }) => imagePath ?? []),
        buildHtml: (imageUris) => {
            const content = rows.map((row, rowIndex) => {
                const separator =
                    rows[rowIndex - 1]?.[0].date === row[0].date
                        ? '<hr>'
                        : buildHeadingHtml(context, volume, row[0])
                const rowBlocks = row.map((block) =>
                    buildBlockHtml(context, block, imageUris),
                )
                return `${separator}<div class="blocks">${rowBlocks.join('')}</div>`
            })
            return `<div class="column grow" style="gap:${ROW_GAP}pt">${content.join('')}</div>`
        },
    }))
}
