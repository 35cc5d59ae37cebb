import { buildPhoto } from '../../test/builders'
import { createTestDependencies } from '../../test/createTestDependencies'
import { decodeFakeJpeg } from '../../test/fakes/fakeJpeg'
import type { Photo } from '../domain/photo'
import { shareOriginalPhoto, shareStampedPhoto } from './sharePhoto'

async function createSharingFixture(overrides: Partial<Photo> = {}) {
    const photo = buildPhoto({ id: 'pump', fileName: 'Bridge_1', ...overrides })
    const { dependencies, services } = await createTestDependencies({
        photos: [photo],
    })
    const sharedFiles: { name: string | undefined; content: string }[] = []
    jest.spyOn(services.fileSharer, 'shareFile').mockImplementation(
        async (path) => {
            const { content } = decodeFakeJpeg(
                await services.fileSystem.readBytes(path),
            )
            sharedFiles.push({ name: path.split('/').at(-1), content })
        },
    )
    return { dependencies, sharedFiles }
}

describe('shareStampedPhoto', () => {
    it('shares the stamped file', async () => {
        const { dependencies, sharedFiles } = await createSharingFixture()

        await shareStampedPhoto(dependencies, 'pump')

        expect(sharedFiles).toEqual([
            { name: 'Bridge_1.jpg', content: 'stamped pump' },
        ])
    })

    it.each([
        { revision: 1, renderedRevision: 0 },
        { revision: 2, renderedRevision: 1 },
    ])(
        'rejects revision $revision with renderedRevision $renderedRevision',
        async (revisions) => {
            const { dependencies } = await createSharingFixture(revisions)

            await expect(
                shareStampedPhoto(dependencies, 'pump'),
            ).rejects.toThrow('has no stamped file for its current revision')
        },
    )
})

describe('shareOriginalPhoto', () => {
    it('shares the original under the file name on each call', async () => {
        const { dependencies, sharedFiles } = await createSharingFixture()

        await shareOriginalPhoto(dependencies, 'pump')
        await shareOriginalPhoto(dependencies, 'pump')

        const expected = {
            name: 'Bridge_1_original.jpg',
            content: 'original pump',
        }
        expect(sharedFiles).toEqual([expected, expected])
    })

    it('rejects a photo without an original', async () => {
        const { dependencies } = await createSharingFixture({
            originalPath: null,
        })

        await expect(shareOriginalPhoto(dependencies, 'pump')).rejects.toThrow(
            'has no originalPath',
        )
    })
})
