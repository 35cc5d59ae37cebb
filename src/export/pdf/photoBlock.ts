import { getThumbnailPath } from '../../domain/storagePaths'
import { escapeText } from '../escapeText'
import type { ExportPhoto } from '../exportPhoto'
import { buildPhotoCaption } from '../photoCaption'
import { createBlockDetails } from './blockDetails'
import type { Box } from './boxes'
import type { ImageUris, ReportContext } from './pageLayout'

const COLUMN_GAP = 20

/** The share of a page. A `half` block has its image beside the text; the others have it above. */
type BlockSize = 'quarter' | 'half' | 'full'

const BLOCK_SIZES = {
    quarter: { blocksPerPage: 4, imageGap: 8, minImageHeight: 100 },
    half: { blocksPerPage: 2, imageGap: COLUMN_GAP, minImageHeight: 0 },
    full: { blocksPerPage: 1, imageGap: 16, minImageHeight: 200 },
}

interface BlockStyle {
    readonly size: BlockSize
    readonly fontSize: number
    readonly fieldPadding: number
    /** The width of a landscape image, if it exceeds one column. */
    readonly landscapeWidth?: number
}

const SMALLEST_TEXT_STYLE: BlockStyle = {
    size: 'full',
    fontSize: 7,
    fieldPadding: 2,
}

/** In order of preference. A block takes the first style that holds its text. */
const BLOCK_STYLES: readonly BlockStyle[] = [
    { size: 'quarter', fontSize: 8, fieldPadding: 1.5 },
    { size: 'quarter', fontSize: 7, fieldPadding: 1 },
    { size: 'half', fontSize: 9.5, fieldPadding: 5.5, landscapeWidth: 290 },
    { size: 'half', fontSize: 9.5, fieldPadding: 3, landscapeWidth: 290 },
    { size: 'half', fontSize: 9.5, fieldPadding: 3 },
    { size: 'half', fontSize: 8.5, fieldPadding: 2.5 },
    { size: 'half', fontSize: 7, fieldPadding: 1 },
    { size: 'full', fontSize: 10, fieldPadding: 4 },
    { size: 'full', fontSize: 8.5, fieldPadding: 3 },
]

export interface PhotoBlock {
    readonly size: BlockSize
    readonly number: number
    readonly date: string | null
    /** `null` without a thumbnail. */
    readonly imagePath: string | null
    readonly imageWidth: number
    readonly maxImageHeight: number
    readonly details: Box
}

function createBlock(
    context: ReportContext,
    exportPhoto: ExportPhoto,
    { size, fontSize, fieldPadding, landscapeWidth }: BlockStyle,
): PhotoBlock {
    const { layout, options } = context
    const { photo, number, date, thumbnailByteCount } = exportPhoto
    const imagePath = thumbnailByteCount > 0 ? getThumbnailPath(photo) : null
    const columnWidth =
        size === 'full'
            ? layout.contentWidth
            : (layout.contentWidth - COLUMN_GAP) / 2
    const imageWidth =
        photo.width > photo.height
            ? (landscapeWidth ?? columnWidth)
            : columnWidth
    // Quarter blocks share one frame shape, so that the text of neighbors lines up.
    const aspectRatio =
        size === 'quarter' || imagePath === null
            ? 4 / 3
            : photo.width / photo.height
    const caption = buildPhotoCaption(exportPhoto, context, options.projectName)

    return {
        size,
        number,
        date,
        imagePath,
        imageWidth,
        maxImageHeight: imageWidth / aspectRatio,
        details: createBlockDetails(caption, {
            width:
                size === 'half'
                    ? layout.contentWidth - COLUMN_GAP - imageWidth
                    : columnWidth,
            fontSize,
            fieldPadding,
            columnCount: size === 'full' ? 2 : 1,
        }),
    }
}

/** Shrinks the text, then enlarges the block beyond `options.blocksPerPage`, until the text fits. */
export function fitPhotoBlock(
    context: ReportContext,
    exportPhoto: ExportPhoto,
    blockHeights: Readonly<Record<BlockSize, number>>,
): PhotoBlock {
    for (const style of BLOCK_STYLES) {
        const { blocksPerPage, minImageHeight } = BLOCK_SIZES[style.size]
        if (blocksPerPage <= context.options.blocksPerPage) {
            const block = createBlock(context, exportPhoto, style)
            if (
                block.details.height + minImageHeight <=
                blockHeights[style.size]
            ) {
                return block
            }
        }
    }
    return createBlock(context, exportPhoto, SMALLEST_TEXT_STYLE)
}

/** The frame takes the height that the text leaves, and the image is scaled to fit inside it. */
export function buildBlockHtml(
    { t }: ReportContext,
    { size, imagePath, imageWidth, maxImageHeight, details }: PhotoBlock,
    imageUris: ImageUris,
): string {
    const imageUri = imageUris.get(imagePath ?? '')
    const frameCss = `width:${imageWidth}pt;max-height:${maxImageHeight}pt`
    const frame = imageUri
        ? `<div class="frame" style="${frameCss}"><img src="${imageUri}"></div>`
        : `<div class="frame absent muted" style="${frameCss}"><p>${escapeText(t('pdf.noPicture'))}</p></div>`
    return `<div class="block ${size}" style="gap:${BLOCK_SIZES[size].imageGap}pt">${frame}${details.html}</div>`
}
