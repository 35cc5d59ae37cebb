import {
    captureAndRender,
    restartPipeline,
    startPipeline,
} from '../../test/actions/pipelineActions'
import { loadAppState } from './startup'

it('keeps the temporary files of a running workflow when the app remounts', async () => {
    const { dependencies } = await startPipeline()
    await dependencies.fileSystem.writeFile(
        '.internal/temporary/export.zip',
        'partial',
    )

    await loadAppState(dependencies)

    expect(
        dependencies.fileSystem.hasFile('.internal/temporary/export.zip'),
    ).toBe(true)
})

it('recreates the projects of photos recovered after an erased database', async () => {
    const pipeline = await startPipeline({
        settings: { projectName: 'Bridge' },
    })
    await captureAndRender(pipeline)
    pipeline.services.keyValueStorage.values.clear()

    const { dependencies } = await restartPipeline(pipeline)

    expect(dependencies.projectStore.getState().projects).toEqual([
        { name: 'Bridge', isArchived: false },
    ])
})
