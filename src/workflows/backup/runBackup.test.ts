import {
    backUpLibrary,
    createLibrary,
    flattenTree,
    restoreOnNewDevice,
} from '../../../test/actions/backupActions'
import {
    captureAndRender,
    readStampedImage,
} from '../../../test/actions/pipelineActions'
import {
    createDirectoryTree,
    type DirectoryTree,
} from '../../../test/fakes/fakeExternalDirectory'
import { createAbortingControls } from '../../../test/harness/createTaskControls'
import { editPhotoNote } from '../library/editPhotoNote'

function countFiles(tree: DirectoryTree, pattern: RegExp) {
    return [...flattenTree(tree).keys()].filter((path) => pattern.test(path))
        .length
}

it('stores stamped photos under their own directory and name', async () => {
    const { tree } = await backUpLibrary(await createLibrary(1))

    expect([...flattenTree(tree).keys()]).toContain(
        'Trigpoint backup/batch-000002/Photos/Site/1.jpg',
    )
})

it('writes nothing when nothing has changed', async () => {
    const library = await createLibrary(2)
    const { tree } = await backUpLibrary(library)
    const expectedFiles = flattenTree(tree)

    await backUpLibrary(library, tree)

    expect(flattenTree(tree)).toEqual(expectedFiles)
})

it('does not copy the original again after a note edit', async () => {
    const library = await createLibrary(0)
    const { id } = await captureAndRender(library)
    const { tree } = await backUpLibrary(library)
    await editPhotoNote(library.dependencies, id, 'Edited')

    await backUpLibrary(library, tree)

    expect(countFiles(tree, /originals/)).toBe(1)
})

it('leaves the files of the previous backup unchanged', async () => {
    const library = await createLibrary(0)
    const { id } = await captureAndRender(library)
    const { tree } = await backUpLibrary(library)
    const previousFiles = [...flattenTree(tree)]
    await editPhotoNote(library.dependencies, id, 'Edited')

    await backUpLibrary(library, tree)

    expect([...flattenTree(tree)]).toEqual(
        expect.arrayContaining(previousFiles),
    )
})

it('supersedes the earlier version of an edited photo', async () => {
    const library = await createLibrary(0)
    const { id } = await captureAndRender(library)
    const { tree } = await backUpLibrary(library)
    await editPhotoNote(library.dependencies, id, 'Edited')
    await backUpLibrary(library, tree)

    const { device } = await restoreOnNewDevice(tree)

    expect((await readStampedImage(device, id)).content).toContain('Edited')
})

it('resumes after an abort without copying a photo twice', async () => {
    const library = await createLibrary(3)
    const tree = createDirectoryTree()

    await backUpLibrary(library, tree, createAbortingControls()).catch(
        () => undefined,
    )
    const countAfterAbort = countFiles(tree, /Photos/)

    await backUpLibrary(library, tree)

    expect([countAfterAbort, countFiles(tree, /Photos/)]).toEqual([1, 3])
})

it('completes after a failed copy', async () => {
    const library = await createLibrary(2)
    const tree = createDirectoryTree()
    const { fileSystem } = library.services
    const { readBytes } = fileSystem
    const fault = jest
        .spyOn(fileSystem, 'readBytes')
        .mockImplementation((path) =>
            path === 'Photos/Site/1.jpg'
                ? Promise.reject(new Error('Disk full'))
                : readBytes(path),
        )
    await expect(backUpLibrary(library, tree)).rejects.toThrow('Disk full')
    fault.mockRestore()

    await backUpLibrary(library, tree)

    expect((await restoreOnNewDevice(tree)).result).toEqual({
        photoCount: 2,
        failedNames: [],
    })
})

it('splits a large library into batches', async () => {
    const { tree } = await backUpLibrary(await createLibrary(51))

    expect([
        countFiles(tree, /000002\/Photos/),
        countFiles(tree, /000003\/Photos/),
    ]).toEqual([50, 1])
})

it('names a photo whose file is missing on the device', async () => {
    const library = await createLibrary(2)
    library.services.fileSystem.deleteFile('Photos/Site/2.jpg')

    const { result } = await backUpLibrary(library)

    expect(result).toEqual({ photoCount: 1, failedNames: ['Site/2.jpg'] })
})

it('keeps the photos of a backup that an empty installation backs up into', async () => {
    const { tree } = await backUpLibrary(await createLibrary(1))

    await backUpLibrary(await createLibrary(0), tree)

    expect((await restoreOnNewDevice(tree)).result?.photoCount).toBe(1)
})

it('keeps a later edit that another device backed up', async () => {
    const oldDevice = await createLibrary(0)
    const { id } = await captureAndRender(oldDevice)
    const { tree } = await backUpLibrary(oldDevice)
    const { device: newDevice } = await restoreOnNewDevice(tree)
    await editPhotoNote(newDevice.dependencies, id, 'Edited')
    await backUpLibrary(newDevice, tree)

    await backUpLibrary(oldDevice, tree)

    const { device } = await restoreOnNewDevice(tree)
    expect(device.dependencies.photoStore.getPhoto(id)?.dynamicNote).toBe(
        'Edited',
    )
})
