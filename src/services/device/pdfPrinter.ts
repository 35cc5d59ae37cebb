import { printToFileAsync } from 'expo-print'
import pTimeout from 'p-timeout'
import type { PdfPrinter, PrintRequest } from '../pdfPrinter'

/** The native call never settles if its web view runs out of memory. */
const PRINT_TIMEOUT_MS = 120_000

async function printToFile(request: PrintRequest): Promise<string> {
    const { uri } = await pTimeout(
        // Without textZoom, Android scales text by the system font size and breaks the pagination.
        printToFileAsync({ ...request, textZoom: 100 }),
        { milliseconds: PRINT_TIMEOUT_MS },
    )
    return uri
}

export function createDevicePdfPrinter(): PdfPrinter {
    return { printToFile }
}
