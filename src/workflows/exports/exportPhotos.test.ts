import { strFromU8, unzipSync } from 'fflate'
import { createHash } from 'node:crypto'
import { basename } from 'node:path/posix'
import { buildPhoto } from '../../../test/builders/photos'
import { createTaskControls } from '../../../test/harness/createTaskControls'
import { createTestDependencies } from '../../../test/harness/createTestDependencies'
import { InsufficientStorageError } from '../storage/freeSpace'
import { yieldToEventLoop } from '../timers'
import { exportPhotos, type ExportFormat } from './exportPhotos'

const FIRST_PATH = 'Photos/Bridge/Bridge_1.jpg'
const SECOND_PATH = 'Photos/Dam/Dam_1.jpg'

async function setUpExport() {
    const photos = [
        buildPhoto({ directoryName: 'Bridge', fileName: 'Bridge_1' }),
        buildPhoto({ directoryName: 'Dam', fileName: 'Dam_1' }),
    ]
    const { dependencies, services } = await createTestDependencies({ photos })
    const { fileSystem } = services
    const controls = createTaskControls()
    return {
        controls,
        fileSystem,
        runExport: (format: ExportFormat) =>
            exportPhotos(
                dependencies,
                { format, name: 'Week 2', photos },
                controls,
            ),
        readArchive: async (path = '') =>
            unzipSync(await fileSystem.readBytes(path)),
    }
}

function decodeEntry(bytes: Uint8Array = new Uint8Array()) {
    return strFromU8(bytes)
}

describe('exportPhotos', () => {
    it.each(['zip', 'csv', 'kmz', 'geojson'] as const)(
        'writes one temporary %s file',
        async (format) => {
            const { fileSystem, runExport } = await setUpExport()

            const { paths } = await runExport(format)

            expect(paths.map((path) => basename(path))).toEqual([
                `Week 2.${format}`,
            ])
            expect(
                fileSystem
                    .listAllPaths()
                    .filter((path) => path.startsWith('.internal/temporary/')),
            ).toEqual(paths)
        },
    )

    it('writes doc.kml first in a KMZ, followed by the images that it refers to', async () => {
        const { readArchive, runExport } = await setUpExport()

        const entries = await readArchive((await runExport('kmz')).paths[0])

        expect(Object.keys(entries)).toEqual([
            'doc.kml',
            'images/1.jpg',
            'images/2.jpg',
        ])
        expect(decodeEntry(entries['doc.kml'])).toMatch(
            /images\/1\.jpg.*\n.*images\/2\.jpg/,
        )
    })
})

describe('a ZIP export', () => {
    it('holds the stamped files in their directories', async () => {
        const { fileSystem, readArchive, runExport } = await setUpExport()

        const entries = await readArchive((await runExport('zip')).paths[0])

        expect(Object.keys(entries)).toEqual([
            FIRST_PATH,
            SECOND_PATH,
            'index.csv',
            'SHA256SUMS',
        ])
        expect(entries[FIRST_PATH]).toEqual(
            await fileSystem.readBytes(FIRST_PATH),
        )
    })

    it('lists the hash of every other entry in SHA256SUMS', async () => {
        const { readArchive, runExport } = await setUpExport()

        const { SHA256SUMS, ...entries } = await readArchive(
            (await runExport('zip')).paths[0],
        )

        const expectedLines = Object.entries(entries).map(
            ([path, bytes]) =>
                `${createHash('sha256').update(bytes).digest('hex')}  ${path}\n`,
        )
        expect(decodeEntry(SHA256SUMS)).toBe(expectedLines.join(''))
    })

    it('keeps the recorded hash of a changed file and reports the file', async () => {
        const { fileSystem, readArchive, runExport } = await setUpExport()
        const recordedSha256 = await fileSystem.hashFile(FIRST_PATH)
        await fileSystem.writeFile(FIRST_PATH, 'changed')

        const { paths, changedPhotos } = await runExport('zip')

        const entries = await readArchive(paths[0])
        expect(changedPhotos).toMatchObject([{ fileName: 'Bridge_1' }])
        expect(decodeEntry(entries.SHA256SUMS)).toContain(
            `${recordedSha256}  ${FIRST_PATH}`,
        )
        expect(decodeEntry(entries['index.csv'])).toMatch(
            /Bridge_1\.jpg.*,changed\r\n/,
        )
    })

    it('lists a missing file in the index only and reports it', async () => {
        const { fileSystem, readArchive, runExport } = await setUpExport()
        fileSystem.deleteFile(FIRST_PATH)

        const { paths, missingPhotos } = await runExport('zip')

        const entries = await readArchive(paths[0])
        expect(missingPhotos).toMatchObject([{ fileName: 'Bridge_1' }])
        expect(decodeEntry(entries.SHA256SUMS)).not.toContain(FIRST_PATH)
        expect(decodeEntry(entries['index.csv'])).toMatch(
            /Bridge_1\.jpg.*,missing\r\n/,
        )
    })

    it('is split into self-contained parts above 4 GB', async () => {
        const { fileSystem, readArchive, runExport } = await setUpExport()
        jest.spyOn(fileSystem, 'getFileSize').mockReturnValue(2_000_000_001)

        const { paths } = await runExport('zip')

        const parts = await Promise.all(paths.map(readArchive))
        expect(paths.map((path) => basename(path))).toEqual([
            'Week 2 (1).zip',
            'Week 2 (2).zip',
        ])
        expect(parts.map(Object.keys)).toEqual([
            [FIRST_PATH, 'index.csv', 'SHA256SUMS'],
            [SECOND_PATH, 'index.csv', 'SHA256SUMS'],
        ])
    })

    it('is refused if it would leave no space for a capture', async () => {
        const { fileSystem, runExport } = await setUpExport()
        fileSystem.disk.availableBytes = 50_000_001

        await expect(runExport('zip')).rejects.toThrow(InsufficientStorageError)
    })

    it('reports progress after each photo', async () => {
        const { controls, runExport } = await setUpExport()

        await runExport('zip')

        expect(controls.progressReports).toEqual([
            { completedCount: 1, totalCount: 2 },
            { completedCount: 2, totalCount: 2 },
        ])
    })

    it('leaves no partial file after an abort', async () => {
        const { controls, fileSystem, runExport } = await setUpExport()
        jest.spyOn(controls, 'onProgress').mockImplementation(() => {
            controls.controller.abort(new Error('Canceled'))
        })

        await expect(runExport('zip')).rejects.toThrow('Canceled')
        // The task deletes its output after the rejection.
        await yieldToEventLoop()

        expect(fileSystem.listAllPaths().join()).not.toContain('.zip')
    })
})
