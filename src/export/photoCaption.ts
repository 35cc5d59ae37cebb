import type { TFunction } from 'i18next'
import {
    formatShortHash,
    getCurrentSha256,
    hasEditedNote,
} from '../domain/integrity'
import { buildStampContent, type StampContent } from '../domain/stampContent'
import type { StampSettings } from '../domain/stampSettings'
import { formatCaptureTime, formatWeather } from '../domain/valueFormats'
import type { ExportPhoto } from './exportPhoto'

/** The interface language and formats at the time of the export. */
export interface ExportLocale extends Pick<
    StampSettings,
    'language' | 'hourCycle' | 'units'
> {
    readonly t: TFunction
}

interface CaptionLabel {
    readonly text: string
    readonly isWarning: boolean
}

interface CaptionField {
    readonly name: string
    readonly value: string
}

/** The text that accompanies an image in a PDF block and in a KMZ balloon. */
export interface PhotoCaption {
    readonly number: number
    readonly fileName: string
    readonly dynamicNote: string
    readonly permanentNote: string
    readonly labels: readonly CaptionLabel[]
    readonly fields: readonly CaptionField[]
}

function listLabels(
    { photo, fileStatus }: ExportPhoto,
    content: StampContent,
    t: TFunction,
): CaptionLabel[] {
    const createLabel = (
        text: string | false,
        isWarning = false,
    ): CaptionLabel[] => (text ? [{ text, isWarning }] : [])

    return [
        createLabel(
            content.isLocationMocked && t('stamp.mockedLocation'),
            true,
        ),
        createLabel(
            fileStatus !== 'present' && t(`pdf.labels.${fileStatus}`),
            true,
        ),
        createLabel(photo.source === 'imported' && t('common.imported')),
        createLabel(
            photo.assignedDate !== null && t('pdf.labels.dateAssigned'),
        ),
        createLabel(hasEditedNote(photo) && t('pdf.labels.noteEdited')),
        createLabel(photo.hasMarkup && t('pdf.labels.markup')),
    ].flat()
}

function createField(name: string, value: string | null): CaptionField[] {
    return value ? [{ name, value }] : []
}

function listLocationFields(
    { photo: { source, weather, stampSettings } }: ExportPhoto,
    content: StampContent,
    t: TFunction,
): CaptionField[] {
    if (content.coordinates === null) {
        return content.isLocationUnavailable && source === 'camera'
            ? createField(t('fields.position'), t('stamp.locationUnavailable'))
            : []
    }
    return [
        createField(t('fields.position'), content.coordinates),
        createField(t('fields.accuracy'), content.accuracy),
        createField(t('fields.altitude'), content.altitude),
        createField(t('fields.address'), content.address),
        createField(
            t('fields.weather'),
            content.weather &&
                weather &&
                formatWeather(weather, stampSettings.units, t),
        ),
    ].flat()
}

/**
 * Values keep the coordinate format and units of the photo's stamp, in the language of `locale`.
 * The project is omitted if it equals `reportProjectName`.
 */
export function buildPhotoCaption(
    exportPhoto: ExportPhoto,
    locale: ExportLocale,
    reportProjectName: string | null = null,
): PhotoCaption {
    const { photo, number } = exportPhoto
    const { language, t } = locale
    const content = buildStampContent(
        { ...photo, stampSettings: { ...photo.stampSettings, language } },
        t,
    )
    const projectName =
        photo.projectName === reportProjectName ? null : photo.projectName
    const sha256 = getCurrentSha256(photo)

    return {
        number,
        fileName: `${photo.fileName}.jpg`,
        dynamicNote: photo.dynamicNote,
        permanentNote: photo.permanentNote,
        labels: listLabels(exportPhoto, content, t),
        fields: [
            createField(
                t('pdf.taken'),
                formatCaptureTime(photo, locale, 'seconds'),
            ),
            listLocationFields(exportPhoto, content, t),
            createField(t('fields.bearing'), content.bearing),
            createField(t('fields.project'), projectName),
            createField('SHA-256', sha256 && formatShortHash(sha256)),
        ].flat(),
    }
}
