import { buildPickedPhoto } from '../../../test/builders/reports'
import {
    createAbortingControls,
    createTaskControls,
} from '../../../test/harness/createTaskControls'
import { createTestDependencies } from '../../../test/harness/createTestDependencies'
import { getAllPhotos } from '../../domain/photoLibrary'
import { TEMPORARY_DIRECTORY } from '../../domain/storagePaths'
import { getActiveDraft } from './editReportDraft'
import { ImportCountError, importPhotos } from './importPhotos'
import { recoverPickedPhotos } from './pickReportPhotos'
import { startReportDraft } from './startReportDraft'

async function createDraftContext() {
    const context = await createTestDependencies({
        settings: { projectName: 'Bridge' },
    })
    await startReportDraft(context.dependencies)
    return {
        ...context,
        pickedPhoto: buildPickedPhoto(context.services, 'orientation_1.jpg'),
    }
}

describe('importPhotos', () => {
    it('stores an unstamped record with the EXIF time and position', async () => {
        const { dependencies, pickedPhoto } = await createDraftContext()

        await importPhotos(dependencies, [pickedPhoto], createTaskControls())

        const [photo] = getAllPhotos(dependencies.photoStore.getState())
        expect(photo).toMatchObject({
            source: 'imported',
            status: 'stamped',
            fileName: 'orientation_1',
            projectName: 'Bridge',
            capturedAt: '2024-02-21T02:30:15.000Z',
            assignedDate: null,
        })
        expect(photo?.location?.lat).toBeCloseTo(-23.7455, 7)
    })

    it('names each refused file and imports the rest', async () => {
        const { dependencies, services, pickedPhoto } =
            await createDraftContext()
        const pickedPhotos = [
            buildPickedPhoto(services, 'unreadable.jpg'),
            { ...pickedPhoto, name: 'raw.dng', byteCount: 50_000_001 },
            {
                ...pickedPhoto,
                name: 'panorama.jpg',
                width: 20_000,
                height: 6000,
            },
            pickedPhoto,
        ]

        const { failures } = await importPhotos(
            dependencies,
            pickedPhotos,
            createTaskControls(),
        )

        expect(failures).toEqual([
            { fileName: 'unreadable.jpg', cause: 'unreadable' },
            { fileName: 'raw.dng', cause: 'tooManyBytes' },
            { fileName: 'panorama.jpg', cause: 'tooManyPixels' },
        ])
        expect(getActiveDraft(dependencies).importedPhotoIds).toHaveLength(1)
    })

    it('reports a write failure and continues', async () => {
        const { dependencies, services, pickedPhoto } =
            await createDraftContext()
        jest.spyOn(
            services.fileSystem,
            'moveExternalFile',
        ).mockRejectedValueOnce(new Error('ENOSPC'))

        const result = await importPhotos(
            dependencies,
            [pickedPhoto, pickedPhoto],
            createTaskControls(),
        )

        expect(result).toEqual({
            importedCount: 1,
            failures: [{ fileName: 'orientation_1.jpg', cause: 'writeFailed' }],
        })
    })

    it('leaves no temporary file', async () => {
        const { dependencies, services, pickedPhoto } =
            await createDraftContext()

        await importPhotos(
            dependencies,
            [pickedPhoto, buildPickedPhoto(services, 'unreadable.jpg')],
            createTaskControls(),
        )

        expect(services.fileSystem.listFileNames(TEMPORARY_DIRECTORY)).toEqual(
            [],
        )
    })

    it('keeps the photos imported before an abort', async () => {
        const { dependencies, pickedPhoto } = await createDraftContext()

        await importPhotos(
            dependencies,
            [pickedPhoto, pickedPhoto],
            createAbortingControls(),
        )

        expect(getActiveDraft(dependencies).importedPhotoIds).toHaveLength(1)
    })

    it('rejects more than 200 files', async () => {
        const { dependencies, pickedPhoto } = await createDraftContext()
        const pickedPhotos = Array.from({ length: 201 }, () => pickedPhoto)

        await expect(
            importPhotos(dependencies, pickedPhotos, createTaskControls()),
        ).rejects.toThrow(ImportCountError)
    })
})

describe('recoverPickedPhotos', () => {
    it('ignores a pending result that no report import requested', async () => {
        const { dependencies, services, pickedPhoto } =
            await createDraftContext()
        services.photoPicker.selection.pendingPhotos = [pickedPhoto]

        expect(await recoverPickedPhotos(dependencies)).toEqual([])
    })
})
