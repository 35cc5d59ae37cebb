import { getVisibleLocation } from '../../domain/photo'
import type { Vector2 } from '../../domain/vectors'
import { PALETTES, WARNING_COLORS } from '../../theme/palette'
import { escapeText } from '../escapeText'
import type { ExportPhoto } from '../exportPhoto'
import { createColumn, createText, type Box } from './boxes'
import type { ReportContext } from './pageLayout'
import { chooseScaleBar, createProjection } from './plotGeometry'
import {
    clusterPoints,
    MARKER_FONT,
    MARKER_HEIGHT,
    type Marker,
} from './plotMarkers'

/** Keeps the widest marker inside the frame and every marker clear of the scale bar. */
const INSET_X = 84
const INSET_Y = 50
const MAX_SCALE_BAR_WIDTH = 130
/** Above this scale the projection's distortion is noticeable, so the scale bar is marked as approximate. */
const MAX_EXACT_METERS_PER_POINT = 1000

const colors = PALETTES.light

function drawText(text: string, { x, y }: Vector2, color: string): string {
    return `<text x="${x}" y="${y}" fill="${color}">${escapeText(text)}</text>`
}

function drawLines(path: string, color: string): string {
    return `<path d="${path}" fill="none" stroke="${color}" stroke-width="0.75"/>`
}

function drawGrid(width: number, height: number, spacing: number): string {
    const listOffsets = (length: number): number[] =>
        Array.from(
            { length: Math.ceil((length - 28) / spacing) },
            (_, index) => 20 + index * spacing,
        )
    const path = [
        ...listOffsets(width).map((x) => `M${x} 0V${height}`),
        ...listOffsets(height).map((y) => `M0 ${height - y}H${width}`),
    ].join('')
    const frame = `<rect x="0.5" y="0.5" width="${width - 1}" height="${height - 1}" rx="6" fill="${colors.surface}" stroke="${colors.surfaceVariant}"/>`
    return frame + drawLines(path, colors.surfaceVariant)
}

function drawScaleBar(label: string, width: number, y: number): string {
    return (
        drawLines(`M20 ${y - 5}v5h${width}v-5`, colors.onSurface) +
        drawText(label, { x: 20 + width / 2, y: y - 7 }, colors.onSurface)
    )
}

function drawNorthArrow(label: string, x: number): string {
    return (
        drawLines(`M${x} 44v-21m-5 9l5-9l5 9`, colors.onSurface) +
        drawText(label, { x, y: 17 }, colors.onSurface)
    )
}

function hasMockedPoint({ points }: Marker): boolean {
    return points.some(({ isMocked }) => isMocked)
}

function drawMarker(marker: Marker): string {
    const { x, y, width, label } = marker
    const [fill, textColor] = hasMockedPoint(marker)
        ? [WARNING_COLORS.warningContainer, WARNING_COLORS.onWarningContainer]
        : [colors.primary, colors.onPrimary]
    const radius = MARKER_HEIGHT / 2
    const baseline = y + MARKER_FONT.fontSize * 0.36
    return (
        `<rect x="${x - width / 2}" y="${y - radius}" width="${width}" height="${MARKER_HEIGHT}" rx="${radius}" fill="${fill}"/>` +
        drawText(label, { x, y: baseline }, textColor)
    )
}

/** An SVG of `height` points with its legend; `null` if no photo has a visible position. */
export function createPositionPlot(
    { layout: { contentWidth: width }, units, t }: ReportContext,
    photos: readonly ExportPhoto[],
    height: number,
): Box | null {
    const positions = photos.flatMap(({ photo, number }) => {
        const location = getVisibleLocation(photo)
        return location ? [{ ...location, number }] : []
    })
    if (positions.length === 0) {
        return null
    }
    const { metersPerPoint, projectPosition } = createProjection(
        positions,
        width - 2 * INSET_X,
        height - 2 * INSET_Y,
    )
    const markers = clusterPoints(
        positions.map((position) => ({
            ...projectPosition(position),
            number: position.number,
            isMocked: position.isMocked,
        })),
    )
    const scaleBar = chooseScaleBar(metersPerPoint, MAX_SCALE_BAR_WIDTH, units)
    const scaleLabel =
        (metersPerPoint > MAX_EXACT_METERS_PER_POINT ? '≈ ' : '') +
        t(`pdf.scale.${scaleBar.unit}`, { length: scaleBar.length })
    const html = [
        `<svg viewBox="0 0 ${width} ${height}" style="width:${width}pt;height:${height}pt" direction="ltr" text-anchor="middle" font-size="${MARKER_FONT.fontSize}">`,
        drawGrid(width, height, scaleBar.width / 2),
        drawScaleBar(scaleLabel, scaleBar.width, height - 20),
        drawNorthArrow(t('values.compassPoints.n'), width - 26),
        `<g transform="translate(${width / 2} ${height / 2})" font-weight="700">`,
        ...markers.map(drawMarker),
        '</g></svg>',
    ].join('')

    const unplottedCount = photos.length - positions.length
    const legend = [
        markers.some(({ label }) => label.includes('+')) &&
            t('pdf.clusterLegend'),
        markers.some(hasMockedPoint) && t('pdf.mockedLegend'),
        unplottedCount > 0 && t('pdf.unplotted', { count: unplottedCount }),
    ]
    return createColumn(
        [
            { html, height },
            createText(legend.filter(Boolean).join(' '), width, {
                fontSize: 8,
                className: 'muted',
            }),
        ],
        { gap: 5 },
    )
}
