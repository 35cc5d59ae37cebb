import { getTextDirection } from '../../domain/languages'
import { joinParts } from '../../domain/text'
import { escapeText } from '../escapeText'
import { paginateCover } from './coverPages'
import type { ReportContext, ReportPage, Volume } from './pageLayout'
import { paginatePhotos } from './photoPages'
import { buildStylesheet } from './stylesheet'

/** Every page of a volume, with its footer. Any consecutive range of them can be printed separately. */
export function paginateVolume(
    context: ReportContext,
    volume: Volume,
): ReportPage[] {
    const { options, t } = context
    const pages = [
        ...paginateCover(context, volume),
        ...paginatePhotos(context, volume),
    ]
    const title = joinParts([options.title, options.projectName])

    return pages.map(({ imagePaths, buildHtml }, pageIndex) => {
        const pageLabel = joinParts([
            volume.volumeCount > 1 &&
                t('pdf.volumeShort', { volume: volume.volumeNumber }),
            t('pdf.page', { page: pageIndex + 1, total: pages.length }),
        ])
        const footer = `<footer><p>${escapeText(title)}</p><p>${escapeText(pageLabel)}</p></footer>`
        return {
            imagePaths,
            buildHtml: (imageUris) =>
                `<section class="page">${buildHtml(imageUris)}${footer}</section>`,
        }
    })
}

export function buildReportHtml(
    { options, layout, language }: ReportContext,
    pageElements: readonly string[],
): string {
    return [
        `<!DOCTYPE html><html lang="${language}" dir="${getTextDirection(language)}">`,
        `<head><meta charset="utf-8"><title>${escapeText(options.title)}</title>`,
        `<style>${buildStylesheet(layout)}</style></head><body>`,
        ...pageElements,
        '</body></html>',
    ].join('')
}
