import {
    backUpLibrary,
    createLibrary,
    restoreLibrary,
    restoreOnNewDevice,
} from '../../../test/actions/backupActions'
import {
    ARROW_MARKUP,
    captureAndRender,
    captureOffline,
    listPhotos,
    listStampedPaths,
    startPipeline,
    type Pipeline,
} from '../../../test/actions/pipelineActions'
import { buildPhoto } from '../../../test/builders/photos'
import { buildReport } from '../../../test/builders/reports'
import { createDirectoryTree } from '../../../test/fakes/fakeExternalDirectory'
import { createTestDependencies } from '../../../test/harness/createTestDependencies'
import { deletePhotos } from '../library/deletePhotos'
import { saveMarkup } from '../library/saveMarkup'
import { addSavedNote } from '../notes/savedNotes'
import { runStartupMaintenance } from '../startup'
import { yieldToEventLoop } from '../timers'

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

it('does not reapply a note that was cleared after the first restore', async () => {
    const library = await createLibrary(1)
    await library.dependencies.settingsStore.updateState({
        permanentNote: 'Site A',
    })
    const { tree } = await backUpLibrary(library)
    const { device } = await restoreOnNewDevice(tree)
    await device.dependencies.settingsStore.updateState({ permanentNote: '' })

    await restoreLibrary(device, tree)

    expect((await captureAndRender(device)).permanentNote).toBe('')
})

it('keeps a restored photo whose recycle bin period had expired', async () => {
    const photos = [buildPhoto({ deletedAt: '2020-01-01T00:00:00.000Z' })]
    const { tree } = await backUpLibrary(
        await createTestDependencies({ photos }),
    )
    const { device } = await restoreOnNewDevice(tree)

    await runStartupMaintenance(device.dependencies)

    expect(listPhotos(device)).toHaveLength(1)
})

it('adds no duplicate while records are being recovered from sidecars', async () => {
    const library = await createLibrary(4)
    const { tree } = await backUpLibrary(library)
    const { services } = library
    services.keyValueStorage.values.clear()
    const { readText } = services.fileSystem
    jest.spyOn(services.fileSystem, 'readText').mockImplementation(
        async (path) => {
            if (path.startsWith('.internal/records/')) {
                await yieldToEventLoop()
            }
            return readText(path)
        },
    )
    const device = await createTestDependencies({ services })

    await Promise.all([
        runStartupMaintenance(device.dependencies),
        restoreLibrary(device, tree),
    ])

    expect(listStampedPaths(device)).toHaveLength(4)
})
