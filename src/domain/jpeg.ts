import type { PixelSize } from './photo'

const START_OF_IMAGE = 0xffd8
const START_OF_SCAN = 0xffda
const APP1 = 0xffe1
/** Baseline, extended sequential and progressive. */
const START_OF_FRAME_MARKERS = [0xffc0, 0xffc1, 0xffc2]
/** The ASCII string `Exif`. */
const EXIF_IDENTIFIER = 0x45786966
const MARKER_BYTES = 2
/** The marker and the length field. */
const SEGMENT_HEADER_BYTES = 4

/** Occupies the bytes [`start`, `end`), including its marker. */
interface Segment {
    readonly marker: number
    readonly start: number
    readonly end: number
}

function createView(bytes: Uint8Array): DataView {
    return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength)
}

/** The segments before the scan data. Throws if they are truncated. */
function listSegments(view: DataView): Segment[] {
    if (view.byteLength < 2 || view.getUint16(0) !== START_OF_IMAGE) {
        throw new Error(
            `jpeg must start with the SOI marker, received ${view.byteLength} other bytes`,
        )
    }
    const segments: Segment[] = []
    let start = MARKER_BYTES
    while (view.getUint16(start) !== START_OF_SCAN) {
        const end = start + MARKER_BYTES + view.getUint16(start + MARKER_BYTES)
        segments.push({ marker: view.getUint16(start), start, end })
        start = end
    }
    return segments
}

/** The encoded size, without applying the EXIF orientation. */
export function readJpegSize(jpeg: Uint8Array): PixelSize {
    const view = createView(jpeg)
    const frame = listSegments(view).find(({ marker }) =>
        START_OF_FRAME_MARKERS.includes(marker),
    )
    if (!frame) {
        throw new Error('jpeg has no SOF segment')
    }
    // One byte of sample precision precedes the dimensions.
    const offset = frame.start + SEGMENT_HEADER_BYTES + 1
    return { height: view.getUint16(offset), width: view.getUint16(offset + 2) }
}

/** Returns a copy of `jpeg` whose only EXIF segment holds `exifPayload`. The scan data is not parsed. */
export function replaceExifSegment(
    jpeg: Uint8Array,
    exifPayload: Uint8Array,
): Uint8Array {
    const view = createView(jpeg)
    const segments = listSegments(view)
    const isExif = ({ marker, start }: Segment): boolean =>
        marker === APP1 &&
        view.getUint32(start + SEGMENT_HEADER_BYTES) === EXIF_IDENTIFIER

    const header = new Uint8Array(SEGMENT_HEADER_BYTES)
    createView(header).setUint16(0, APP1)
    createView(header).setUint16(MARKER_BYTES, exifPayload.length + 2)
    const parts = [
        jpeg.subarray(0, MARKER_BYTES),
        header,
        exifPayload,
        ...segments
            .filter((segment) => !isExif(segment))
            .map(({ start, end }) => jpeg.subarray(start, end)),
        jpeg.subarray(segments.at(-1)?.end ?? MARKER_BYTES),
    ]

    const output = new Uint8Array(
        parts.reduce((byteCount, part) => byteCount + part.length, 0),
    )
    let offset = 0
    for (const part of parts) {
        output.set(part, offset)
        offset += part.length
    }
    return output
}
