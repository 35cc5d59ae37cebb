import { basename } from 'node:path'
import { buildPhoto } from '../../../test/builders/photos'
import { decodeFakeJpeg } from '../../../test/fakes/fakeJpeg'
import { createTestDependencies } from '../../../test/harness/createTestDependencies'
import type { Photo } from '../../domain/photo'
import { shareOriginalPhoto, shareStampedPhoto } from './sharePhoto'

async function createSharingFixture(overrides: Partial<Photo> = {}) {
    const photo = buildPhoto({ id: 'pump', fileName: 'Bridge_1', ...overrides })
    const { dependencies, services } = await createTestDependencies({
        photos: [photo],
    })
    const listSharedFiles = () =>
        services.fileSharer.sharedFiles.map(({ path, bytes }) => ({
            name: basename(path),
            content: decodeFakeJpeg(bytes).content,
        }))
    return { dependencies, listSharedFiles }
}

describe('shareStampedPhoto', () => {
    it('shares the stamped file', async () => {
        const { dependencies, listSharedFiles } = await createSharingFixture()

        await shareStampedPhoto(dependencies, 'pump')

        expect(listSharedFiles()).toEqual([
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
        const { dependencies, listSharedFiles } = await createSharingFixture()

        await shareOriginalPhoto(dependencies, 'pump')
        await shareOriginalPhoto(dependencies, 'pump')

        const expected = {
            name: 'Bridge_1_original.jpg',
            content: 'original pump',
        }
        expect(listSharedFiles()).toEqual([expected, expected])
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
