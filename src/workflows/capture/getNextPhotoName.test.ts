import {
    captureAndRender,
    listStampedPaths,
    restartPipeline,
    startPipeline,
} from '../../../test/actions/pipelineActions'
import { buildPhoto } from '../../../test/builders/photos'
import { createTestDependencies } from '../../../test/harness/createTestDependencies'
import type { Settings } from '../../domain/settings'
import { deletePhotos } from '../library/deletePhotos'
import { purgePhotos } from '../library/purgePhotos'
import { previewNextFilePath } from './previewNextFilePath'

const SEQUENCE_SETTINGS: Partial<Settings> = {
    directoryRule: 'project',
    projectName: 'Bridge',
    fileNamePattern: '{project}_{seq}',
}
const FIXED_NAME_SETTINGS = { ...SEQUENCE_SETTINGS, fileNamePattern: 'pier' }

describe('sequence numbers', () => {
    it('count from 1 per directory', async () => {
        const pipeline = await startPipeline({ settings: SEQUENCE_SETTINGS })

        for (const projectName of ['Bridge', 'constructor', 'Bridge']) {
            await pipeline.dependencies.settingsStore.updateState({
                projectName,
            })
            await captureAndRender(pipeline)
        }

        expect(listStampedPaths(pipeline)).toEqual([
            'Photos/Bridge/Bridge_1.jpg',
            'Photos/Bridge/Bridge_2.jpg',
            'Photos/constructor/constructor_1.jpg',
        ])
    })

    it('are not reused after a purge and a restart', async () => {
        const firstRun = await startPipeline({ settings: SEQUENCE_SETTINGS })
        const { id } = await captureAndRender(firstRun)
        await deletePhotos(firstRun.dependencies, [id])
        await purgePhotos(firstRun.dependencies, [id])

        const photo = await captureAndRender(await restartPipeline(firstRun))

        expect(photo.fileName).toBe('Bridge_2')
    })

    it('are not consumed by a preview of unsaved settings', async () => {
        const { dependencies } = await startPipeline()
        const settings = {
            ...dependencies.settingsStore.getState(),
            ...SEQUENCE_SETTINGS,
        }

        previewNextFilePath(dependencies, settings)

        expect(previewNextFilePath(dependencies, settings)).toBe(
            'Bridge/Bridge_1.jpg',
        )
    })
})

describe('name collisions', () => {
    it('append consecutive suffixes to concurrent captures', async () => {
        const pipeline = await startPipeline({ settings: FIXED_NAME_SETTINGS })

        const photos = await Promise.all(
            Array.from({ length: 7 }, () => captureAndRender(pipeline)),
        )

        expect(photos.map(({ fileName }) => fileName).join(' ')).toBe(
            'pier pier_1 pier_2 pier_3 pier_4 pier_5 pier_6',
        )
    })

    it.each([
        ['differs only in case', { fileName: 'PIER' }],
        ['is in the recycle bin', { deletedAt: new Date().toISOString() }],
    ])('include a photo that %s', async (_, overrides) => {
        const photos = [
            buildPhoto({
                directoryName: 'Bridge',
                fileName: 'pier',
                ...overrides,
            }),
        ]
        const pipeline = await startPipeline({
            settings: FIXED_NAME_SETTINGS,
            photos,
        })

        expect((await captureAndRender(pipeline)).fileName).toBe('pier_1')
    })

    it.each(['pier', 'PIER'])(
        'include the file %s.jpg of a shard that has not loaded',
        async (fileName) => {
            const { services } = await createTestDependencies({
                settings: FIXED_NAME_SETTINGS,
                photos: [
                    buildPhoto({ directoryName: 'Bridge', fileName }),
                    ...Array.from({ length: 200 }, () => buildPhoto()),
                ],
            })

            const photo = await captureAndRender(
                await createTestDependencies({ services }),
            )

            expect(photo.fileName).toBe('pier_1')
        },
    )
})
