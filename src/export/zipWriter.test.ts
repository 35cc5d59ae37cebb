import { strFromU8, unzipSync } from 'fflate'
import { createZipWriter } from './zipWriter'

function createMemoryZipWriter() {
    const chunks: Uint8Array[] = []
    const writer = createZipWriter((bytes) => {
        chunks.push(bytes)
        return Promise.resolve()
    })
    return { ...writer, getOutput: () => Buffer.concat(chunks) }
}

describe('createZipWriter', () => {
    it('writes an entry and its CRC-32 before the archive is finished', async () => {
        const { addEntry, getOutput } = createMemoryZipWriter()

        await addEntry('check.txt', '123456789')

        // The data descriptor ends with the CRC and two sizes.
        expect(getOutput().readUInt32LE(getOutput().length - 12)).toBe(
            0xcbf43926,
        )
    })

    it('preserves a name outside ASCII', async () => {
        const { addEntry, finishArchive, getOutput } = createMemoryZipWriter()

        await addEntry('विहीर/جسر.jpg', 'content')
        await finishArchive()

        const entries = Object.entries(unzipSync(getOutput()))
        expect(
            entries.map(([path, bytes]) => [path, strFromU8(bytes)]),
        ).toEqual([['विहीर/جسر.jpg', 'content']])
    })

    it('rejects when a write fails', async () => {
        const { addEntry } = createZipWriter(() =>
            Promise.reject(new Error('ENOSPC')),
        )

        await expect(addEntry('a.txt', 'content')).rejects.toThrow('ENOSPC')
    })
})
