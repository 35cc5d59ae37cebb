import {
    getStoredPhoto,
    listStampedPaths,
    startPipeline,
} from '../../../test/actions/pipelineActions'
import { buildPhoto } from '../../../test/builders/photos'
import { createAbortingControls } from '../../../test/harness/createTaskControls'
import type { Photo } from '../../domain/photo'
import { movePhotosToProject } from './movePhotosToProject'

function buildBridgePhoto(overrides?: Partial<Photo>) {
    return buildPhoto({
        id: 'pier',
        directoryName: 'Bridge',
        projectName: 'Bridge',
        stampedProjectName: 'Bridge',
        ...overrides,
    })
}

describe('movePhotosToProject', () => {
    it.each([
        ['Bridge', 'Tower: east', 'Photos/Tower east/pier.jpg'],
        ['Bridge', null, 'Photos/Unsorted/pier.jpg'],
        ['Bridge', 'BRIDGE', 'Photos/Bridge/pier.jpg'],
        ['2027-01-08', 'Tower', 'Photos/2027-01-08/pier.jpg'],
        ['Audits', 'Tower', 'Photos/Audits/pier.jpg'],
    ])(
        'from directory %s to project %s gives %s',
        async (directoryName, projectName, expectedPath) => {
            const pipeline = await startPipeline({
                photos: [buildBridgePhoto({ directoryName })],
            })

            await movePhotosToProject(
                pipeline.dependencies,
                ['pier'],
                projectName,
            )

            expect(listStampedPaths(pipeline)).toEqual([expectedPath])
        },
    )

    it.each(['Bridge', '2027-01-08'])(
        'from directory %s changes the project but not the stamp',
        async (directoryName) => {
            const pipeline = await startPipeline({
                photos: [buildBridgePhoto({ directoryName })],
            })

            await movePhotosToProject(pipeline.dependencies, ['pier'], 'Tower')

            expect(getStoredPhoto(pipeline, 'pier')).toMatchObject({
                projectName: 'Tower',
                stampedProjectName: 'Bridge',
                revision: 1,
            })
        },
    )

    it('stops between photos after an abort', async () => {
        const pipeline = await startPipeline({
            photos: [buildBridgePhoto(), buildBridgePhoto({ id: 'deck' })],
        })

        await movePhotosToProject(
            pipeline.dependencies,
            ['pier', 'deck'],
            'Tower',
            createAbortingControls(),
        )

        expect(listStampedPaths(pipeline)).toEqual([
            'Photos/Bridge/deck.jpg',
            'Photos/Tower/pier.jpg',
        ])
    })

    it('appends a suffix when the name is used in the destination', async () => {
        const existing = buildPhoto({
            directoryName: 'Tower',
            fileName: 'Pier',
        })
        const pipeline = await startPipeline({
            photos: [buildBridgePhoto(), existing],
        })

        await movePhotosToProject(pipeline.dependencies, ['pier'], 'Tower')

        expect(listStampedPaths(pipeline)).toContain('Photos/Tower/pier_1.jpg')
    })
})
