/** The reflected polynomial of ZIP's CRC-32. */
const POLYNOMIAL = 0xedb88320

/** The state that results from shifting out one byte, or the low or high half of a 32-bit word. */
interface CrcTables {
    readonly byteTable: Int32Array
    readonly lowHalfTable: Int32Array
    readonly highHalfTable: Int32Array
}

/** 512 KB, so it is built on first use. */
let tables: CrcTables | undefined

function createTable(
    length: number,
    getEntry: (index: number) => number,
): Int32Array {
    return new Int32Array(length).map((_, index) => getEntry(index))
}

function createTables(): CrcTables {
    const byteTable = createTable(0x100, (byte) => {
        let state = byte
        for (let bitIndex = 0; bitIndex < 8; bitIndex += 1) {
            state = (state >>> 1) ^ (state & 1 ? POLYNOMIAL : 0)
        }
        return state
    })
    const shiftByte = (state: number): number =>
        (byteTable[state & 0xff] ?? 0) ^ (state >>> 8)
    const shiftTwoBytes = (state: number): number => shiftByte(shiftByte(state))
    const highHalfTable = createTable(0x10000, shiftTwoBytes)
    return {
        byteTable,
        highHalfTable,
        lowHalfTable: highHalfTable.map(shiftTwoBytes),
    }
}

/**
 * The checksum dominates the time of a ZIP export, and without a JIT its cost is the number of operations.
 * This takes two table lookups per four bytes; fflate and the crc-32 package take one per byte.
 * Requires a little-endian CPU, which all Android and iOS devices have.
 */
export function computeCrc32(bytes: Uint8Array): number {
    tables ??= createTables()
    const { byteTable, lowHalfTable, highHalfTable } = tables
    const { buffer, byteOffset } =
        bytes.byteOffset % 4 === 0 ? bytes : new Uint8Array(bytes)
    const wordCount = Math.floor(bytes.length / 4)
    const words = new Int32Array(buffer, byteOffset, wordCount)

    let state = -1
    for (let index = 0; index < wordCount; index += 1) {
        state ^= words[index] ?? 0
        state =
            (lowHalfTable[state & 0xffff] ?? 0) ^
            (highHalfTable[state >>> 16] ?? 0)
    }
    for (const byte of bytes.subarray(wordCount * 4)) {
        state = (byteTable[(state ^ byte) & 0xff] ?? 0) ^ (state >>> 8)
    }
    return ~state >>> 0
}
