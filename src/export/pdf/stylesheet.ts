import {
    DATE_SECTION_COLORS,
    PALETTES,
    WARNING_COLORS,
} from '../../theme/palette'
import { FOOTER_HEIGHT, PAGE_MARGIN, type PageLayout } from './pageLayout'

/** Print engines round the paper height. A page element of the full height would add a blank sheet. */
const ROUNDING_ALLOWANCE = 3

const colors = PALETTES.light
const headingColor = DATE_SECTION_COLORS.light[0]?.container ?? colors.surface

/**
 * Chromium prints a CSS point as a PDF point. WebKit lays out 1.25 px per point and then shrinks a wider
 * document to the paper, so the explicit body width gives both the same scale. A page has a minimum height
 * and never clips: text that exceeds its estimate continues on another sheet.
 */
export function buildStylesheet(layout: PageLayout): string {
    return `
@page { size: ${layout.width}pt ${layout.height}pt; margin: 0 }
* { box-sizing: border-box; margin: 0; min-width: 0 }
html { -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: none }
body { width: ${layout.width}pt; color: ${colors.onSurface}; font-family: "Helvetica Neue", Roboto, sans-serif }
p { white-space: pre-line; overflow-wrap: anywhere; unicode-bidi: plaintext }
p, [dir=rtl] .end p { text-align: left }
[dir=rtl] p, .end p { text-align: right }
svg text { unicode-bidi: plaintext }
p.summary { text-align: start }
.row, .column, .page, footer, .blocks, .block { display: flex }
.column, .page, .block.quarter, .block.full { flex-direction: column }
.row { align-items: baseline }
.row.centered { align-items: center }
.row.stretched { align-items: stretch }
.spread, .blocks, footer { justify-content: space-between }
.muted, footer { color: ${colors.onSurfaceVariant} }
.accent { color: ${colors.primary} }

.page { min-height: ${layout.height - ROUNDING_ALLOWANCE}pt; padding: ${PAGE_MARGIN}pt ${PAGE_MARGIN}pt 0 }
.page + .page { page-break-before: always }
.grow { flex: 1 0 auto }
footer { gap: 24pt; height: ${FOOTER_HEIGHT - ROUNDING_ALLOWANCE - 12}pt; margin-top: 12pt; padding-top: 4pt; font-size: 8pt; line-height: 2 }
footer p { white-space: nowrap; overflow: hidden; text-overflow: ellipsis }
footer p:last-child { flex: none }
footer, hr { border: 0; border-top: 0.5pt solid ${colors.outlineVariant} }

.logo { flex: none; max-width: 150pt }
.statistic { border-radius: 8pt; background: ${colors.surfaceContainerLow} }
.signatures { margin-top: auto }
.signature { border-top: 0.75pt solid ${colors.onSurfaceVariant} }

.heading { border-radius: 6pt; background: ${headingColor} }
.blocks { flex: 1 0 0px }
.frame { position: relative; flex: 1 0 0px; border-radius: 4pt }
.half .frame { flex: none }
.frame img { position: absolute; top: 0; right: 0; bottom: 0; left: 0; max-width: 100%; max-height: 100%; margin: auto; border-radius: 4pt }
.half .frame img { margin: 0 }
.quarter .frame, .full .frame, .frame.absent { background: ${colors.surfaceContainerLow} }
.frame.absent { display: flex; align-items: center; justify-content: center; font-size: 9pt }
.number { flex: none; border-radius: 4pt; background: ${colors.primary}; color: ${colors.onPrimary} }
.label { border-radius: 4pt; background: ${colors.surfaceContainerHigh} }
.label.warning { background: ${WARNING_COLORS.warningContainer}; color: ${WARNING_COLORS.onWarningContainer} }
.field { position: relative }
.field::before { content: ""; position: absolute; top: 0; right: 0; left: 0; border-top: 0.5pt solid ${colors.surfaceContainerHigh} }
`
}
