import { createHash } from 'node:crypto'
import {
    captureAndRender,
    getStoredPhoto,
    listStampedPaths,
    readStampedImage,
    setFix,
    startCapture,
    startPipeline,
    watchRenderJobs,
} from '../../../test/actions/pipelineActions'
import { buildPhoto } from '../../../test/builders/photos'
import { NO_PROVIDERS } from '../../../test/fakes/createFakeServices'
import { addFakeImage } from '../../../test/fakes/fakeImageResizer'
import { decodeFakeJpeg, encodeFakeJpeg } from '../../../test/fakes/fakeJpeg'
import { createTestDependencies } from '../../../test/harness/createTestDependencies'
import { readPhotoMetadata } from '../../domain/exif'
import { getStampedPath, getThumbnailPath } from '../../domain/storagePaths'
import { createDependencies } from '../dependencies'
import { editPhotoNote } from '../library/editPhotoNote'
import { loadAppState } from '../startup'
import { renderPhoto } from './renderPhoto'

describe('the stamped file', () => {
    it.each([
        [
            { width: 4032, height: 3024 },
            { width: 4032, height: 3024 },
        ],
        [
            { width: 6048, height: 8064 },
            { width: 3072, height: 4096 },
        ],
    ])('of a %j picture has the size %j', async (pictureSize, expectedSize) => {
        const pipeline = await startPipeline()
        pipeline.services.camera.stateStore.setState(pictureSize)

        const { id } = await captureAndRender(pipeline)

        expect(await readStampedImage(pipeline, id)).toMatchObject(expectedSize)
    })

    it('is drawn from a downscaled copy of a 48 MP original', async () => {
        const pipeline = await startPipeline()
        const { camera, fileSystem } = pipeline.services
        camera.stateStore.setState({ width: 6048, height: 8064 })
        const decodedHeights: number[] = []
        watchRenderJobs(pipeline, ({ photo }) => {
            decodedHeights.push(
                decodeFakeJpeg(fileSystem.readUri(photo.originalPath ?? ''))
                    .height,
            )
        })

        await captureAndRender(pipeline)

        expect(decodedHeights).toEqual([4096])
    })

    it('is retried at 2048 px when the full size fails', async () => {
        const pipeline = await startPipeline()
        const stopFailing = watchRenderJobs(pipeline, (job) => {
            stopFailing()
            job.reject(new Error('Simulated memory exhaustion'))
        })

        const { id } = await captureAndRender(pipeline)

        expect(await readStampedImage(pipeline, id)).toMatchObject({
            width: 1536,
            height: 2048,
        })
    })

    it.each([
        [1, true],
        [2, false],
    ])(
        'with a width error of %d px has the render result %s',
        async (errorPixels, isRendered) => {
            const pipeline = await startPipeline()
            watchRenderJobs(pipeline, ({ size, resolve }) => {
                const image = {
                    ...size,
                    width: size.width + errorPixels,
                    content: 'capture',
                }
                resolve(addFakeImage(pipeline.services.fileSystem, image).uri)
            })
            const capture = await startCapture(pipeline)

            await capture.completeCapture(null)

            expect(await capture.waitForRender()).toBe(isRendered)
        },
    )

    it.each([
        [1, 4032],
        [2, 2048],
    ])(
        'after %d kills during its render is %d px high',
        async (killCount, height) => {
            const { services } = await createTestDependencies({
                photos: [buildPhoto({ id: 'pier', renderedRevision: 0 })],
            })
            for (let index = 0; index < killCount; index += 1) {
                // Without a render host the job never settles.
                const dependencies = createDependencies(services)
                await loadAppState(dependencies)
                void renderPhoto(dependencies, 'pier')
                await new Promise(dependencies.renderJobStore.subscribe)
            }

            const pipeline = await startPipeline({ services })

            expect(await readStampedImage(pipeline, 'pier')).toMatchObject({
                height,
            })
        },
    )

    it('is drawn without a logo whose file is missing', async () => {
        const pipeline = await createTestDependencies({
            photos: [
                buildPhoto({
                    id: 'pier',
                    revision: 2,
                    logoPath: 'missing.png',
                }),
            ],
        })
        const onJob = jest.fn()
        watchRenderJobs(pipeline, onJob)

        await renderPhoto(pipeline.dependencies, 'pier')

        expect(onJob.mock.calls).toMatchObject([
            [{ photo: { logoPath: null } }],
        ])
    })

    it('has a 1200 px thumbnail', async () => {
        const pipeline = await startPipeline()

        const photo = await captureAndRender(pipeline)

        const bytes = await pipeline.services.fileSystem.readBytes(
            getThumbnailPath(photo),
        )
        expect(decodeFakeJpeg(bytes)).toMatchObject({
            width: 900,
            height: 1200,
        })
    })

    it('carries the derived MSL altitude in its EXIF', async () => {
        const pipeline = await startPipeline()
        setFix(pipeline, {
            lat: 50.6329,
            lon: 3.0665,
            altitudeM: 66.7,
            altitudeDatum: 'hae',
        })

        const photo = await captureAndRender(pipeline)

        const bytes = await pipeline.services.fileSystem.readBytes(
            getStampedPath(photo),
        )
        expect(readPhotoMetadata(bytes).altitudeM).toBeCloseTo(22.0, 1)
    })

    it('shows a note that was edited during the render', async () => {
        const pipeline = await startPipeline({ overrides: NO_PROVIDERS })
        const edits: Promise<void>[] = []
        const stopEditing = watchRenderJobs(pipeline, ({ photo }) => {
            stopEditing()
            edits.push(editPhotoNote(pipeline.dependencies, photo.id, 'Pump 4'))
        })

        const { id } = await captureAndRender(pipeline, 'Pump 3')
        await Promise.all(edits)

        expect((await readStampedImage(pipeline, id)).content).toBe(
            'picture 1 | stamp: Pump 4',
        )
    })

    it('never overwrites a file that appeared under its name after the shutter', async () => {
        const pipeline = await startPipeline({
            settings: { directoryRule: 'project', fileNamePattern: 'pier' },
        })
        const capture = await startCapture(pipeline)
        await pipeline.services.fileSystem.writeFile(
            'Photos/Unsorted/pier.jpg',
            'other photo',
        )

        await capture.completeCapture(null)
        await capture.waitForRender()

        expect(new Set(listStampedPaths(pipeline))).toEqual(
            new Set(['Photos/Unsorted/pier.jpg', 'Photos/Unsorted/pier_1.jpg']),
        )
    })
})

describe('hashes', () => {
    it('include the SHA-256 of the camera output', async () => {
        const picture = encodeFakeJpeg({
            width: 3024,
            height: 4032,
            content: 'picture 1',
        })

        const photo = await captureAndRender(await startPipeline())

        expect(photo.originalSha256).toBe(
            createHash('sha256').update(picture).digest('hex'),
        )
    })

    it('include the SHA-256 of each stamped version', async () => {
        const pipeline = await startPipeline()
        const { hashFile } = pipeline.services.fileSystem
        const photo = await captureAndRender(pipeline)
        const firstSha256 = await hashFile(getStampedPath(photo))

        await editPhotoNote(pipeline.dependencies, photo.id, 'Pump 4')

        expect(getStoredPhoto(pipeline, photo.id).versions).toEqual([
            { revision: 1, sha256: firstSha256 },
            { revision: 2, sha256: await hashFile(getStampedPath(photo)) },
        ])
    })
})
