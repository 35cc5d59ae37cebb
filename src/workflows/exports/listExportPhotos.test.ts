import { buildPhoto } from '../../../test/builders/photos'
import { createTestDependencies } from '../../../test/harness/createTestDependencies'
import { getStampedPath, getThumbnailPath } from '../../domain/storagePaths'
import { listExportPhotos } from './listExportPhotos'

const { signal } = new AbortController()

describe('listExportPhotos', () => {
    it('numbers photos by report date, with undated imports last', async () => {
        const photos = [
            buildPhoto({ source: 'imported' }),
            buildPhoto(),
            buildPhoto({ source: 'imported', assignedDate: '2026-03-03' }),
        ]
        const { dependencies } = await createTestDependencies({ photos })

        expect(
            await listExportPhotos(dependencies, photos, signal),
        ).toMatchObject([
            { number: 1, date: '2026-03-03' },
            { number: 2, date: '2027-01-08' },
            { number: 3, date: null },
        ])
    })

    it('recreates a missing thumbnail from the stamped file', async () => {
        const photo = buildPhoto()
        const { dependencies } = await createTestDependencies({
            photos: [photo],
        })
        dependencies.fileSystem.deleteFile(getThumbnailPath(photo))

        const [listed] = await listExportPhotos(dependencies, [photo], signal)

        expect(listed?.thumbnailByteCount).toBeGreaterThan(0)
    })

    it('creates no thumbnail from a changed file', async () => {
        const photo = buildPhoto()
        const { dependencies } = await createTestDependencies({
            photos: [photo],
        })
        dependencies.fileSystem.deleteFile(getThumbnailPath(photo))
        await dependencies.fileSystem.writeFile(
            getStampedPath(photo),
            'changed',
        )

        const [listed] = await listExportPhotos(dependencies, [photo], signal)

        expect(listed?.thumbnailByteCount).toBe(0)
    })
})
