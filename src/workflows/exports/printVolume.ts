import { partitionItems } from '../../domain/partitionItems'
import type {
    ImageUris,
    ReportContext,
    ReportPage,
    Volume,
} from '../../export/pdf/pageLayout'
import { buildReportHtml, paginateVolume } from '../../export/pdf/reportHtml'
import type { FileSystem } from '../../services/fileSystem'
import type { Dependencies } from '../dependencies'

/** Keeps a print request, including its stylesheet, below 12 MB of HTML. A larger one can exhaust the web view. */
const MAX_CHUNK_BYTES = 11_900_000
const MAX_UTF8_BYTES_PER_CODE_UNIT = 3
const BASE64_SIZE_FACTOR = 4 / 3

interface PrintVolumeRequest {
    readonly context: ReportContext
    readonly volume: Volume
    readonly outputPath: string
    readonly signal: AbortSignal
    /** Receives the fraction of the volume's pages that are prepared. */
    readonly onProgress: (fraction: number) => void
}

function estimatePageBytes(fileSystem: FileSystem, page: ReportPage): number {
    return page.imagePaths.reduce(
        (sum, path) => sum + fileSystem.getFileSize(path) * BASE64_SIZE_FACTOR,
        page.buildHtml(new Map()).length * MAX_UTF8_BYTES_PER_CODE_UNIT,
    )
}

async function readImageUris(
    fileSystem: FileSystem,
    paths: readonly string[],
): Promise<ImageUris> {
    const entries = paths.map(async (path) => {
        const mimeType = path.endsWith('.png') ? 'image/png' : 'image/jpeg'
        const base64 = await fileSystem.readBase64(path)
        return [path, `data:${mimeType};base64,${base64}`] as const
    })
    return new Map(await Promise.all(entries))
}

async function joinPdfs(
    fileSystem: FileSystem,
    chunkPaths: readonly string[],
    { context, outputPath, signal }: PrintVolumeRequest,
): Promise<void> {
    // Most reports are one chunk, and evaluating pdf-lib is slow.
    const { PDFDocument } = await import('pdf-lib')
    const document = await PDFDocument.create({ updateMetadata: false })
    document.setTitle(context.options.title)
    document.setLanguage(context.language)
    for (const chunkPath of chunkPaths) {
        signal.throwIfAborted()
        const chunk = await PDFDocument.load(
            await fileSystem.readBytes(chunkPath),
        )
        for (const page of await document.copyPages(
            chunk,
            chunk.getPageIndices(),
        )) {
            document.addPage(page)
        }
        fileSystem.deleteFile(chunkPath)
    }
    await fileSystem.writeFile(
        outputPath,
        await document.save({ useObjectStreams: false }),
    )
}

/** Prints `volume` in chunks, with one chunk's images in memory at a time, and joins them at `outputPath`. */
export async function printVolume(
    { fileSystem, pdfPrinter }: Dependencies,
    request: PrintVolumeRequest,
): Promise<void> {
    const { context, volume, outputPath, signal, onProgress } = request
    const pages = paginateVolume(context, volume)
    const chunks = partitionItems(pages, {
        maxSize: MAX_CHUNK_BYTES,
        getSize: (page) => estimatePageBytes(fileSystem, page),
    })

    const chunkPaths: string[] = []
    for (const [chunkIndex, chunk] of chunks.entries()) {
        const pageElements: string[] = []
        for (const page of chunk) {
            const imageUris = await readImageUris(fileSystem, page.imagePaths)
            signal.throwIfAborted()
            onProgress(pages.indexOf(page) / pages.length)
            pageElements.push(page.buildHtml(imageUris))
        }
        const uri = await pdfPrinter.printToFile({
            html: buildReportHtml(context, pageElements),
            width: context.layout.width,
            height: context.layout.height,
        })
        const chunkPath =
            chunks.length === 1 ? outputPath : `${outputPath}.${chunkIndex}`
        await fileSystem.moveExternalFile(uri, chunkPath)
        chunkPaths.push(chunkPath)
    }
    if (chunks.length > 1) {
        await joinPdfs(fileSystem, chunkPaths, request)
    }
}
