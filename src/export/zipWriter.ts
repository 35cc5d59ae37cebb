import { strToU8, Zip, type ZipInputFile } from 'fflate'
import { computeCrc32 } from './crc32'

export interface ZipWriter {
    /** Resolves once the entry is written, so only one entry is in memory at a time. */
    readonly addEntry: (
        path: string,
        content: string | Uint8Array,
    ) => Promise<void>
    readonly finishArchive: () => Promise<void>
}

const COMPRESSION_METHOD_STORED = 0
/** With the default host, MS-DOS, Info-ZIP's unzip ignores the UTF-8 flag and garbles names outside ASCII. */
const HOST_SYSTEM_UNIX = 3
/** The Unix mode of a regular file, in the upper 16 bits. */
const FILE_ATTRIBUTES = 0o100644 * 2 ** 16

/** Streams an archive of stored entries to `writeBytes`. JPEG data does not compress further. */
export function createZipWriter(
    writeBytes: (bytes: Uint8Array) => Promise<void>,
): ZipWriter {
    const pendingChunks: Uint8Array[] = []
    const zip = new Zip((error, chunk) => {
        if (error) {
            throw error
        }
        pendingChunks.push(chunk)
    })

    async function flushChunks(): Promise<void> {
        for (const chunk of pendingChunks.splice(0)) {
            await writeBytes(chunk)
        }
    }

    return {
        addEntry: async (path, content) => {
            const bytes =
                typeof content === 'string' ? strToU8(content) : content
            // Unlike ZipPassThrough, a ZipInputFile accepts a precomputed CRC.
            const entry: ZipInputFile = {
                filename: path,
                size: bytes.length,
                crc: computeCrc32(bytes),
                compression: COMPRESSION_METHOD_STORED,
                os: HOST_SYSTEM_UNIX,
                attrs: FILE_ATTRIBUTES,
            }
            zip.add(entry)
            entry.ondata?.(null, bytes as Uint8Array<ArrayBuffer>, true)
            await flushChunks()
        },
        finishArchive: async () => {
            zip.end()
            await flushChunks()
        },
    }
}
