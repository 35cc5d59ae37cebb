import {
    backUpLibrary,
    corruptFiles,
    createLibrary,
    restoreLibrary,
    restoreOnNewDevice,
} from '../../../test/backupActions'
import { buildPhoto } from '../../../test/builders'
import { createTestDependencies } from '../../../test/createTestDependencies'
import { createDirectoryTree } from '../../../test/fakes/fakeExternalDirectory'
import {
    ARROW_MARKUP,
    captureAndRender,
    captureOffline,
    listPhotos,
    listStampedPaths,
    startPipeline,
    type Pipeline,
} from '../../../test/pipelineActions'
import { buildReport } from '../../../test/reportFixtures'
import { deletePhotos } from '../library/deletePhotos'
import { saveMarkup } from '../library/saveMarkup'
import { addSavedNote } from '../savedNotes'
import { resumeRendering } from '../startup'

async function createLibraryWithEveryDataType() {
    const library = await createLibrary(0)
    const { dependencies } = library
    await dependencies.fileSystem.writeFile('.internal/logos/logo.png', 'logo')
    await dependencies.companyStore.updateState({
        companyName: 'Acme',
        logoPath: '.internal/logos/logo.png',
    })
    await dependencies.settingsStore.updateState({
        coordFormat: 'mgrs',
        showLogo: true,
    })
    await dependencies.projectStore.updateState({
        projects: [{ name: 'विहीर', isArchived: true }],
    })
    await addSavedNote(dependencies, 'Pump 3')
    await dependencies.fileSystem.writeFile('Reports/report-1/Site.pdf', 'pdf')
    await dependencies.reportStore.saveReport(
        buildReport({ pdfPaths: ['Reports/report-1/Site.pdf'] }),
    )
    await saveMarkup(
        dependencies,
        (await captureAndRender(library)).id,
        ARROW_MARKUP,
    )
    await deletePhotos(dependencies, [(await captureAndRender(library)).id])
    await captureOffline(library)
    return library
}

async function readLibraryState(library: Pipeline) {
    const { dependencies, services } = library
    const paths = services.fileSystem
        .listAllPaths()
        .filter((path) => !/^\.internal\/(records|temporary)\//.test(path))
    return {
        files: await Promise.all(
            paths.map(async (path) => [
                path,
                await services.fileSystem.hashFile(path),
            ]),
        ),
        photos: listPhotos(library).sort((first, second) =>
            first.id.localeCompare(second.id),
        ),
        settings: dependencies.settingsStore.getState(),
        company: dependencies.companyStore.getState(),
        notes: dependencies.noteStore.getState(),
        projects: dependencies.projectStore.getState(),
        reports: await dependencies.reportStore.loadReports(),
    }
}

it('restores identical files, records, notes, projects, reports and settings', async () => {
    const library = await createLibraryWithEveryDataType()
    const { tree } = await backUpLibrary(library)

    const { device } = await restoreOnNewDevice(tree)

    expect(await readLibraryState(device)).toEqual(
        await readLibraryState(library),
    )
})

it('adds nothing when run twice', async () => {
    const { tree } = await backUpLibrary(await createLibraryWithEveryDataType())
    const { device } = await restoreOnNewDevice(tree)
    const expectedState = await readLibraryState(device)

    await restoreLibrary(device, tree)

    expect(await readLibraryState(device)).toEqual(expectedState)
})

it('keeps a setting that the user changed on the device', async () => {
    const { tree } = await backUpLibrary(await createLibraryWithEveryDataType())
    const device = await startPipeline({ settings: { coordFormat: 'dms' } })

    await restoreLibrary(device, tree)

    expect(device.dependencies.settingsStore.getState().coordFormat).toBe('dms')
})

it('renames a restored photo whose name is in use', async () => {
    const { tree } = await backUpLibrary(await createLibrary(1))
    const device = await createLibrary(1)

    await restoreLibrary(device, tree)

    expect(listStampedPaths(device)).toEqual([
        'Photos/Site/1_1.jpg',
        'Photos/Site/1.jpg',
    ])
})

it('continues the sequence numbers of the restored photos', async () => {
    const { tree } = await backUpLibrary(await createLibrary(2))
    const { device } = await restoreOnNewDevice(tree)

    expect((await captureAndRender(device)).fileName).toBe('3')
})

it('restores the missing file of an existing photo', async () => {
    const library = await createLibrary(1)
    const { tree } = await backUpLibrary(library)
    library.services.fileSystem.deleteFile('Photos/Site/1.jpg')

    await restoreLibrary(library, tree)

    expect(listStampedPaths(library)).toEqual(['Photos/Site/1.jpg'])
})

it('accepts the backup directory itself', async () => {
    const { tree } = await backUpLibrary(await createLibrary(1))

    const { result } = await restoreOnNewDevice(
        tree.directories.get('Trigpoint backup') ?? createDirectoryTree(),
    )

    expect(result?.photoCount).toBe(1)
})

it('resolves with null for a directory without a backup', async () => {
    expect((await restoreOnNewDevice(createDirectoryTree())).result).toBeNull()
})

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
