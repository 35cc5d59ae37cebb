import { randomUUID } from 'expo-crypto'
import type { Company } from '../../domain/company'
import { getDeviceDateTime } from '../../domain/dateTime'
import { MAX_REPORT_PHOTO_COUNT } from '../../domain/limits'
import { partitionItems } from '../../domain/partitionItems'
import type { Photo } from '../../domain/photo'
import type { TaskControls } from '../../domain/progress'
import type { ReportOptions } from '../../domain/report'
import { REPORTS_DIRECTORY } from '../../domain/storagePaths'
import { formatExportFileName } from '../../export/exportFileName'
import type { ExportPhoto } from '../../export/exportPhoto'
import { getPageLayout, type ReportContext } from '../../export/pdf/pageLayout'
import type { Dependencies } from '../dependencies'
import { getExportLocale } from './getExportLocale'
import { printVolume } from './printVolume'
import { runExportTask } from './runExportTask'

/** pdf-lib holds a whole file in memory while it joins chunks. */
const MAX_VOLUME_PHOTO_COUNT = 200
const ESTIMATED_BYTES_PER_PHOTO = 160_000
const ESTIMATED_COVER_BYTES = 60_000

interface PdfRequest {
    readonly reportId: string
    readonly options: ReportOptions
    readonly photos: readonly Photo[]
}

interface PrintedVolumes {
    readonly outputDirectory: string
    readonly fileNames: readonly string[]
}

/** The total size of all volumes. */
export function estimatePdfByteCount(photoCount: number): number {
    return ESTIMATED_COVER_BYTES + photoCount * ESTIMATED_BYTES_PER_PHOTO
}

function getPrintableCompany({
    companyStore,
    fileSystem,
}: Dependencies): Company {
    const company = companyStore.getState()
    return company.logoPath && fileSystem.hasFile(company.logoPath)
        ? company
        : { ...company, logoPath: null }
}

async function printVolumes(
    dependencies: Dependencies,
    context: ReportContext,
    reportPhotos: readonly ExportPhoto[],
    outputDirectory: string,
    { signal, onProgress }: TaskControls,
): Promise<PrintedVolumes> {
    const partitions = partitionItems(reportPhotos, {
        maxCount: MAX_VOLUME_PHOTO_COUNT,
    })
    const volumeCount = partitions.length
    const company = getPrintableCompany(dependencies)
    const createdDate = getDeviceDateTime(new Date()).date

    const fileNames: string[] = []
    for (const [index, photos] of partitions.entries()) {
        const volumeNumber = index + 1
        const fileName = formatExportFileName(
            context.options.title,
            'pdf',
            volumeNumber,
            volumeCount,
        )
        await printVolume(dependencies, {
            context,
            volume: {
                volumeNumber,
                volumeCount,
                photos,
                reportPhotos,
                company,
                createdDate,
            },
            outputPath: `${outputDirectory}/${fileName}`,
            signal,
            onProgress: (fraction) => {
                onProgress({
                    completedCount:
                        index * MAX_VOLUME_PHOTO_COUNT +
                        Math.floor(fraction * photos.length),
                    totalCount: reportPhotos.length,
                })
            },
        })
        fileNames.push(fileName)
    }
    return { outputDirectory, fileNames }
}

/** Moves the volumes to a new subdirectory of the report, so that no earlier export is overwritten. */
async function commitVolumes(
    { fileSystem }: Dependencies,
    reportId: string,
    { outputDirectory, fileNames }: PrintedVolumes,
): Promise<string[]> {
    const directory = `${REPORTS_DIRECTORY}/${reportId}/${randomUUID()}`

    for (const fileName of fileNames) {
        await fileSystem.moveFile(
            `${outputDirectory}/${fileName}`,
            `${directory}/${fileName}`,
        )
    }
    return fileNames.map((fileName) => `${directory}/${fileName}`)
}

/** Resolves with one path per volume. The report's earlier exports remain for the caller to delete. */
export async function exportReportPdf(
    dependencies: Dependencies,
    { reportId, options, photos }: PdfRequest,
    controls: TaskControls,
): Promise<string[]> {
    if (photos.length === 0 || photos.length > MAX_REPORT_PHOTO_COUNT) {
        throw new RangeError(
            `photos.length must be in [1, ${MAX_REPORT_PHOTO_COUNT}], received ${photos.length}`,
        )
    }
    const locale = getExportLocale(dependencies)
    const title = options.title.trim() || locale.t('pdf.defaultTitle')
    const context = {
        ...locale,
        options: { ...options, title },
        layout: getPageLayout(options.paperSize),
    }
    const volumes = await runExportTask(
        dependencies,
        photos,
        controls.signal,
        (reportPhotos, outputDirectory) =>
            printVolumes(
                dependencies,
                context,
                reportPhotos,
                outputDirectory,
                controls,
            ),
    )
    controls.onProgress({
        completedCount: photos.length,
        totalCount: photos.length,
    })
    return commitVolumes(dependencies, reportId, volumes)
}
