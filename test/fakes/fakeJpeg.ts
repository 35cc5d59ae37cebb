import { readJpegSize } from '../../src/domain/jpeg'
import type { PixelSize } from '../../src/domain/photo'

/** `content` is text that substitutes for pixels, so that a test can tell images apart. */
export interface FakeImage extends PixelSize {
    readonly content: string
}

const START_OF_IMAGE = 0xffd8
const START_OF_FRAME = 0xffc0
const START_OF_SCAN = 0xffda
const END_OF_IMAGE = 0xffd9

function encodeUint16(value: number) {
    return [value >> 8, value & 0xff]
}

function encodeSegment(marker: number, payload: number[]) {
    return [
        ...encodeUint16(marker),
        ...encodeUint16(payload.length + 2),
        ...payload,
    ]
}

const SCAN_HEADER = Buffer.from(
    encodeSegment(START_OF_SCAN, [1, 1, 0, 0, 63, 0]),
)

/** Encodes a JPEG with a valid segment structure whose scan data is `content`. */
export function encodeFakeJpeg({
    width,
    height,
    content,
}: FakeImage): Uint8Array {
    return new Uint8Array([
        ...encodeUint16(START_OF_IMAGE),
        ...encodeSegment(START_OF_FRAME, [
            8,
            ...encodeUint16(height),
            ...encodeUint16(width),
            1,
            1,
            0x11,
            0,
        ]),
        ...SCAN_HEADER,
        ...Buffer.from(content),
        ...encodeUint16(END_OF_IMAGE),
    ])
}

/** Throws if `bytes` is not a JPEG. Ignores the EXIF orientation. The `content` of a real JPEG is empty. */
export function decodeFakeJpeg(bytes: Uint8Array): FakeImage {
    const buffer = Buffer.from(bytes)
    const headerOffset = buffer.indexOf(SCAN_HEADER)
    const content =
        headerOffset < 0
            ? ''
            : buffer.subarray(headerOffset + SCAN_HEADER.length, -2).toString()
    return { ...readJpegSize(bytes), content }
}
