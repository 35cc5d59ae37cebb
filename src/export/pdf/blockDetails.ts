import { partitionItems } from '../../domain/partitionItems'
import type { PhotoCaption } from '../photoCaption'
import {
    createColumn,
    createRow,
    createText,
    type Box,
    type TextStyle,
} from './boxes'
import { estimateTextWidth, normalizeLineBreaks, wrapText } from './textMetrics'

const COLUMN_GAP = 24
const INLINE_GAP = 6
const LABEL_PADDING = 5
/** A note with more lines than this is printed as one paragraph. */
const MAX_NOTE_LINE_COUNT = 10
/** A note that wraps to more lines than this is printed as body text. */
const MAX_HEADLINE_LINE_COUNT = 3

interface DetailsStyle {
    readonly width: number
    readonly fontSize: number
    /** Above and below each field. */
    readonly fieldPadding: number
    /** With 2, the notes are beside the fields. */
    readonly columnCount: 1 | 2
}

function createTitle(
    { number, fileName }: PhotoCaption,
    { width, fontSize }: DetailsStyle,
): Box {
    const font = { fontSize, isBold: true }
    const paddingX = fontSize * 0.6
    const badge = createRow([createText(String(number), width, font)], {
        className: 'number',
        paddingX,
        paddingY: fontSize * 0.3,
    })
    const badgeWidth = estimateTextWidth(String(number), font) + 2 * paddingX
    const name = createText(fileName, width - badgeWidth - INLINE_GAP, {
        fontSize,
        className: 'muted',
    })
    return createRow([badge, name], { className: 'centered', gap: INLINE_GAP })
}

function createNote(note: string, width: number, style: TextStyle): Box | null {
    const text = normalizeLineBreaks(note)
    const isMultiline = text.split('\n').length <= MAX_NOTE_LINE_COUNT
    return createText(text, width, { ...style, isMultiline })
}

function createNotes(
    { dynamicNote, permanentNote }: PhotoCaption,
    { width, fontSize }: DetailsStyle,
): Box | null {
    const headlineFont = { fontSize: fontSize * 1.375, isBold: true }
    const isHeadline =
        wrapText(dynamicNote, width, headlineFont).length <=
        MAX_HEADLINE_LINE_COUNT
    const notes = [
        createNote(
            dynamicNote,
            width,
            isHeadline ? headlineFont : { fontSize, isBold: true },
        ),
        createNote(permanentNote, width, { fontSize }),
    ]
    return notes.some(Boolean) ? createColumn(notes, { gap: 3 }) : null
}

function createLabelRows(
    { labels }: PhotoCaption,
    { width, fontSize }: DetailsStyle,
): Box[] {
    const font = { fontSize: Math.min(fontSize, 8) }
    const rows = partitionItems(labels, {
        maxSize: width + INLINE_GAP,
        getSize: ({ text }) =>
            estimateTextWidth(text, font) + 2 * LABEL_PADDING + INLINE_GAP,
    })
    return rows.map((rowLabels) =>
        createRow(
            rowLabels.map(({ text, isWarning }) =>
                createRow([createText(text, width - 2 * LABEL_PADDING, font)], {
                    className: isWarning ? 'label warning' : 'label',
                    paddingX: LABEL_PADDING,
                    paddingY: 2,
                }),
            ),
            { gap: INLINE_GAP },
        ),
    )
}

function createFields(
    { fields }: PhotoCaption,
    { width, fontSize, fieldPadding }: DetailsStyle,
): Box {
    const nameWidth = Math.min(
        width * 0.4,
        Math.max(
            fontSize * 5.5,
            ...fields.map(({ name }) => estimateTextWidth(name, { fontSize })),
        ),
    )
    const valueWidth = width - nameWidth - INLINE_GAP
    const rows = fields.map(({ name, value }) =>
        createRow(
            [
                createColumn(
                    [
                        createText(name, nameWidth, {
                            fontSize,
                            className: 'muted',
                        }),
                    ],
                    { width: nameWidth },
                ),
                createText(value, valueWidth, { fontSize }),
            ],
            { className: 'field', gap: INLINE_GAP, paddingY: fieldPadding },
        ),
    )
    return createColumn(rows, { width })
}

/** The text of a photo block: number, file name, notes, labels and fields. */
export function createBlockDetails(
    caption: PhotoCaption,
    style: DetailsStyle,
): Box {
    const width = (style.width + COLUMN_GAP) / style.columnCount - COLUMN_GAP
    const columnStyle = { ...style, width }
    const gap = style.fieldPadding + 3
    const description = createColumn(
        [
            createTitle(caption, columnStyle),
            createNotes(caption, columnStyle),
            ...createLabelRows(caption, columnStyle),
        ],
        { width, gap },
    )
    const columns = [description, createFields(caption, columnStyle)]
    return style.columnCount === 2
        ? createRow(columns, { className: 'stretched spread' })
        : createColumn(columns, { gap })
}
