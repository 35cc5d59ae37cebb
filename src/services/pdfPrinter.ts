export interface PrintRequest {
    /** A self-contained document: images must be data URIs. */
    readonly html: string
    /** Page size in points. Margins are zero. */
    readonly width: number
    readonly height: number
}

export interface PdfPrinter {
    /** Resolves with the URI of a temporary PDF. */
    readonly printToFile: (request: PrintRequest) => Promise<string>
}
