import {
    backUpLibrary,
    corruptFiles,
    createLibrary,
    restoreLibrary,
    restoreOnNewDevice,
} from '../../../test/actions/backupActions'
import {
    captureAndRender,
    listPhotos,
    listStampedPaths,
    startPipeline,
} from '../../../test/actions/pipelineActions'
import { buildPhoto } from '../../../test/builders/photos'
import { buildReport } from '../../../test/builders/reports'
import { createTestDependencies } from '../../../test/harness/createTestDependencies'
import { resumeRendering } from '../recovery/resumeRendering'

describe('a damaged backup', () => {
    it('restores the intact photos and names the others', async () => {
        const library = await createLibrary(1)
        const { id } = await captureAndRender(library)
        const { tree } = await backUpLibrary(library)
        corruptFiles(tree, new RegExp(`Site/2.jpg|originals/${id}`))

        expect((await restoreOnNewDevice(tree)).result).toEqual({
            photoCount: 1,
            failedNames: ['Site/2.jpg'],
        })
    })

    it('stamps a photo again from its intact original', async () => {
        const { tree } = await backUpLibrary(await createLibrary(1))
        corruptFiles(tree, /Site\/1.jpg/)

        const { device } = await restoreOnNewDevice(tree)
        await resumeRendering(device.dependencies)

        expect(listStampedPaths(device)).toEqual(['Photos/Site/1.jpg'])
    })

    it('keeps the stamped photo when its original is damaged', async () => {
        const { tree } = await backUpLibrary(await createLibrary(1))
        corruptFiles(tree, /originals/)

        const { device } = await restoreOnNewDevice(tree)

        expect(listPhotos(device)).toMatchObject([
            { fileName: '1', originalPath: null },
        ])
    })

    it('continues after a file that cannot be read', async () => {
        const { tree } = await backUpLibrary(await createLibrary(2))
        const device = await startPipeline()
        const { fileSystem } = device.services
        const { copyExternalFile } = fileSystem
        jest.spyOn(fileSystem, 'copyExternalFile').mockImplementation(
            (uri, path) =>
                fileSystem.readUri(uri).includes('picture 1')
                    ? Promise.reject(new Error('I/O error'))
                    : copyExternalFile(uri, path),
        )

        expect(await restoreLibrary(device, tree)).toEqual({
            photoCount: 1,
            failedNames: ['Site/1.jpg'],
        })
    })

    it('reads the second copy of a damaged manifest', async () => {
        const { tree } = await backUpLibrary(await createLibrary(1))
        corruptFiles(tree, /manifest-1-/)

        expect((await restoreOnNewDevice(tree)).result).toEqual({
            photoCount: 1,
            failedNames: [],
        })
    })

    it('names the photos of a batch whose manifests are both damaged', async () => {
        const { tree } = await backUpLibrary(await createLibrary(1))
        corruptFiles(tree, /000002\/manifest/)

        expect((await restoreOnNewDevice(tree)).result).toEqual({
            photoCount: 0,
            failedNames: ['Site/1.jpg'],
        })
    })
})

describe('a path outside its directory', () => {
    it.each([
        { directoryName: '..' },
        { fileName: '../../outside' },
        { originalPath: 'Reports/outside.jpg' },
        { mapImagePath: 'Reports/outside.png' },
        { logoPath: '.internal/logos/../../../outside.png' },
    ])('refuses a photo with %o', async (overrides) => {
        const { tree } = await backUpLibrary(
            await createTestDependencies({ photos: [buildPhoto(overrides)] }),
        )

        const { device } = await restoreOnNewDevice(tree)

        expect(device.services.fileSystem.listAllPaths()).toEqual([])
    })

    it('refuses a report', async () => {
        const library = await createLibrary(0)
        await library.dependencies.reportStore.saveReport(
            buildReport({
                pdfPaths: ['Reports/report-1/../../../outside.pdf'],
            }),
        )
        const { tree } = await backUpLibrary(library)

        expect((await restoreOnNewDevice(tree)).result?.failedNames).toEqual([
            'Site inspection',
        ])
    })
})
