import type { PixelSize } from '../../src/domain/photo'

/** `content` is text that substitutes for pixels, so that a test can tell images apart. */
export interface FakeImage extends PixelSize {
    readonly content: string
}

const START_OF_IMAGE = 0xffd8
const START_OF_FRAME = 0xffc0
const START_OF_PROGRESSIVE_FRAME = 0xffc2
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
        ...encodeSegment(START_OF_SCAN, [1, 1, 0, 0, 63, 0]),
        ...Buffer.from(content),
        ...encodeUint16(END_OF_IMAGE),
    ])
}

/** Throws if `bytes` is not a JPEG. Ignores the EXIF orientation. */
export function decodeFakeJpeg(bytes: Uint8Array): FakeImage {
    const buffer = Buffer.from(bytes)
    if (buffer.readUInt16BE(0) !== START_OF_IMAGE) {
        throw new Error('bytes must start with the JPEG SOI marker')
    }

    let size = { width: 0, height: 0 }
    let offset = 2
    let marker = 0
    while (marker !== START_OF_SCAN) {
        marker = buffer.readUInt16BE(offset)
        if (
            marker === START_OF_FRAME ||
            marker === START_OF_PROGRESSIVE_FRAME
        ) {
            size = {
                height: buffer.readUInt16BE(offset + 5),
                width: buffer.readUInt16BE(offset + 7),
            }
        }
        offset += 2 + buffer.readUInt16BE(offset + 2)
    }
    return { ...size, content: buffer.subarray(offset, -2).toString() }
}
