import type { PdfPrinter, PrintRequest } from '../../src/services/pdfPrinter'
import { rasterizeElement } from './rasterizeElement'

const RASTER_SCALE = 2

function loadPrintFrame({
    html,
    width,
    height,
}: PrintRequest): Promise<Window> {
    return new Promise((resolve) => {
        const frame = document.createElement('iframe')
        frame.style.cssText = `position: fixed; right: 100%; width: ${width}pt; height: ${height}pt`
        frame.srcdoc = html
        frame.onload = () => {
            if (frame.contentWindow) {
                resolve(frame.contentWindow)
            }
        }
        document.body.append(frame)
    })
}

/** Builds a PDF with one image per child of `body`. */
async function rasterizePages(
    body: HTMLElement,
    { width, height }: PrintRequest,
): Promise<string> {
    const { PDFDocument } = await import('pdf-lib')
    const pdf = await PDFDocument.create()
    for (const page of body.querySelectorAll<HTMLElement>(':scope > *')) {
        const jpeg = await rasterizeElement(page, RASTER_SCALE)
        const image = await pdf.embedJpg(await jpeg.arrayBuffer())
        pdf.addPage([width, height]).drawImage(image, { width, height })
    }
    return pdf.saveAsBase64()
}

/** A page cannot read the output of the print dialog, so the app receives a rasterized copy. */
async function printWithDialog(request: PrintRequest): Promise<string> {
    const frameWindow = await loadPrintFrame(request)
    const base64 = await rasterizePages(frameWindow.document.body, request)
    frameWindow.onafterprint = () => frameWindow.frameElement?.remove()
    frameWindow.print()
    return base64
}

export function createBrowserPdfPrinter(): PdfPrinter {
    return {
        printToFile: async (request) => {
            const printPdf = window.trigpointPrintPdf ?? printWithDialog
            return `data:application/pdf;base64,${await printPdf(request)}`
        },
    }
}
