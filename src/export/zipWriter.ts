import { buf as computeCrc32 } from 'crc-32'
import { strToU8, Zip, type ZipInputFile } from 'fflate'

export interface ZipWriter {
    /** Resolves once the entry is written, so only one entry is in memory at a time. */
    readonly addEntry: (
        path: string,
        content: string | Uint8Array,
    ) => Promise<void>
    readonly finishArchive: () => Promise<void>
}

const COMPRESSION_METHOD_STORED = 0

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
            // Without a JIT, crc-32 is faster than the CRC in fflate's ZipPassThrough.
            const entry: ZipInputFile = {
                filename: path,
                size: bytes.length,
                crc: computeCrc32(bytes) >>> 0,
                compression: COMPRESSION_METHOD_STORED,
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
