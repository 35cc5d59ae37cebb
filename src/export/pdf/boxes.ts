import { escapeText } from '../escapeText'
import { getLineHeight, wrapText, type Font } from './textMetrics'

/** An HTML element with a high estimate of its height. All lengths are in points. */
export interface Box {
    readonly html: string
    readonly height: number
}

export interface TextStyle extends Font {
    readonly className?: string
    /** Keeps the `\n` characters of a text that passed through `normalizeLineBreaks`. */
    readonly isMultiline?: boolean
}

interface ContainerStyle {
    readonly className?: string
    readonly width?: number
    readonly gap?: number
    readonly paddingX?: number
    readonly paddingY?: number
}

/** `null` for blank text, which containers omit. `maxWidth` is the least width that the parent provides. */
export function createText(
    text: string,
    maxWidth: number,
    style: TextStyle,
): Box | null {
    const { fontSize, isBold, isMultiline, className = '' } = style
    const content = (
        isMultiline ? text : text.replace(/(?:(?!\u00A0)\s)+/g, ' ')
    ).trim()
    if (content === '') {
        return null
    }
    const lineHeight = getLineHeight(content, style)
    const css = `font-size:${fontSize}pt;line-height:${lineHeight}pt;font-weight:${isBold ? 700 : 400}`
    return {
        html: `<p class="${className}" style="${css}">${escapeText(content)}</p>`,
        height: wrapText(content, maxWidth, style).length * lineHeight,
    }
}

function createContainer(
    direction: 'row' | 'column',
    children: readonly (Box | null)[],
    style: ContainerStyle,
): Box {
    const { className = '', width, gap = 0, paddingX = 0, paddingY = 0 } = style
    const boxes = children.filter((child) => child !== null)
    const heights = boxes.map(({ height }) => height)
    const contentHeight =
        direction === 'row'
            ? Math.max(...heights)
            : heights.reduce((sum, height) => sum + gap + height, -gap)
    const widthCss = width === undefined ? '' : `;flex:none;width:${width}pt`
    const css = `gap:${gap}pt;padding:${paddingY}pt ${paddingX}pt${widthCss}`
    const content = boxes.map(({ html }) => html).join('')
    return {
        html: `<div class="${direction} ${className}" style="${css}">${content}</div>`,
        height: Math.max(contentHeight, 0) + 2 * paddingY,
    }
}

export function createRow(
    children: readonly (Box | null)[],
    style: ContainerStyle = {},
): Box {
    return createContainer('row', children, style)
}

export function createColumn(
    children: readonly (Box | null)[],
    style: ContainerStyle = {},
): Box {
    return createContainer('column', children, style)
}
