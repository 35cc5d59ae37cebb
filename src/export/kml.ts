import { joinParts } from '../domain/text'
import { escapeText } from './escapeText'
import type { ExportPhoto } from './exportPhoto'
import { buildExportRow, getRowPosition, type ExportRow } from './exportRow'
import {
    buildPhotoCaption,
    type ExportLocale,
    type PhotoCaption,
} from './photoCaption'

const BALLOON_IMAGE_WIDTH_PX = 400

/** Relative to the root of the KMZ; `null` without a thumbnail. */
export function getKmzImagePath({
    number,
    thumbnailByteCount,
}: ExportPhoto): string | null {
    return thumbnailByteCount > 0 ? `images/${number}.jpg` : null
}

function buildBalloonHtml(
    { dynamicNote, permanentNote, labels, fields }: PhotoCaption,
    imagePath: string | null,
): string {
    const image =
        imagePath &&
        `<img src="${imagePath}" width="${BALLOON_IMAGE_WIDTH_PX}">`
    const paragraphs = [
        dynamicNote,
        permanentNote,
        joinParts(labels.map(({ text }) => text)),
    ]
        .filter(Boolean)
        .map((text) => `<p dir="auto">${escapeText(text)}</p>`)
    const fieldLines = fields.map(
        ({ name, value }) =>
            `<div dir="auto"><b>${escapeText(name)}</b> <bdi>${escapeText(value)}</bdi></div>`,
    )
    return [image, ...paragraphs, ...fieldLines].join('')
}

function buildExtendedData(row: ExportRow): string {
    const elements = Object.entries(row)
        .filter(([, value]) => value !== null && value !== '')
        .map(
            ([name, value]) =>
                `<Data name="${name}"><value>${escapeText(String(value))}</value></Data>`,
        )
    return `<ExtendedData>${elements.join('')}</ExtendedData>`
}

function buildPlacemark(photo: ExportPhoto, locale: ExportLocale): string {
    const row = buildExportRow(photo)
    const position = getRowPosition(row)
    const caption = buildPhotoCaption(photo, locale)
    const name = joinParts([String(caption.number), caption.fileName])
    const balloonHtml = buildBalloonHtml(caption, getKmzImagePath(photo))
    return [
        `<Placemark><name>${escapeText(name)}</name>`,
        // The balloon is HTML inside XML, so its text is escaped twice.
        `<description>${escapeText(balloonHtml)}</description>`,
        buildExtendedData(row),
        position &&
            `<Point><coordinates>${position.join(',')}</coordinates></Point>`,
        '</Placemark>',
    ].join('')
}

/** KML 2.2. A photo without a visible position is a placemark without a geometry. */
export function buildKml(
    documentName: string,
    photos: readonly ExportPhoto[],
    locale: ExportLocale,
): string {
    return [
        '<?xml version="1.0" encoding="UTF-8"?>',
        '<kml xmlns="http://www.opengis.net/kml/2.2">',
        `<Document><name>${escapeText(documentName)}</name>`,
        ...photos.map((photo) => buildPlacemark(photo, locale)),
        '</Document></kml>\n',
    ].join('\n')
}
