import { buildPhoto, TEST_TIMESTAMP } from '../../../test/builders/photos'
import { createTestDependencies } from '../../../test/harness/createTestDependencies'
import type { Photo } from '../../domain/photo'
import { getOriginalPath, getStampedPath } from '../../domain/storagePaths'
import { editPhotoNote } from '../library/editPhotoNote'
import { verifyPhotoHash } from './verifyPhotoHash'

async function setUpLibrary(overrides?: Partial<Photo>) {
    const photo = buildPhoto({ id: 'target', ...overrides })
    const newerPhotos = Array.from({ length: 450 }, () => buildPhoto())
    const { services } = await createTestDependencies({
        photos: [photo, ...newerPhotos],
    })
    // After a restart, the oldest shard is not loaded yet.
    const { dependencies } = await createTestDependencies({ services })
    const { fileSystem } = services
    return {
        dependencies,
        fileSystem,
        stampedBytes: await fileSystem.readBytes(getStampedPath(photo)),
        verifyBytes: (bytes: Uint8Array) =>
            verifyPhotoHash(dependencies, fileSystem.addExternalFile(bytes)),
    }
}

describe('verifyPhotoHash', () => {
    it('matches a copy of the current stamped file', async () => {
        const { stampedBytes, verifyBytes } = await setUpLibrary()

        const { match } = await verifyBytes(stampedBytes)

        expect(match).toMatchObject({
            photo: { id: 'target' },
            savedFile: { kind: 'current', versionNumber: 1 },
        })
    })

    it('matches a copy that predates a note edit as an earlier version', async () => {
        const { dependencies, stampedBytes, verifyBytes } = await setUpLibrary()
        await editPhotoNote(dependencies, 'target', 'Pump 3')

        const { match } = await verifyBytes(stampedBytes)

        expect(match?.savedFile).toMatchObject({
            kind: 'earlier',
            versionNumber: 1,
        })
    })

    it('matches a copy of the original', async () => {
        const { fileSystem, verifyBytes } = await setUpLibrary()

        const { match } = await verifyBytes(
            await fileSystem.readBytes(getOriginalPath('target')),
        )

        expect(match?.savedFile.kind).toBe('original')
    })

    it('matches a photo in the recycle bin', async () => {
        const { stampedBytes, verifyBytes } = await setUpLibrary({
            deletedAt: TEST_TIMESTAMP,
        })

        expect((await verifyBytes(stampedBytes)).match?.photo.id).toBe('target')
    })

    it('matches nothing if one byte differs', async () => {
        const { stampedBytes, verifyBytes } = await setUpLibrary()
        stampedBytes[0] = 0

        expect((await verifyBytes(stampedBytes)).match).toBeNull()
    })

    it('hashes an empty file', async () => {
        const { verifyBytes } = await setUpLibrary()

        const { sha256 } = await verifyBytes(new Uint8Array())

        expect(sha256).toBe(
            'e3b0c44298fc1c149afbf4c8996fb92427ae41e4649b934ca495991b7852b855',
        )
    })

    it('keeps no copy of the file', async () => {
        const { fileSystem, stampedBytes, verifyBytes } = await setUpLibrary()

        await verifyBytes(stampedBytes)

        expect(fileSystem.listFileNames('.internal/temporary')).toEqual([])
    })
})
